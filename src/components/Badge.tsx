import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactNode {
  const { text, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="captionStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});
