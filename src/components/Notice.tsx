import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  colors,
  minTouchSize,
  radii,
  spacing,
  tones,
  type Tone,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const toneIcons: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** Below this width, the action moves to its own line. */
const minMessageWidth = 180;

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A message that stays on the screen, with an optional one-tap fix. */
export function Notice({
  message,
  tone,
  icon = toneIcons[tone],
  action,
}: NoticeProps): ReactNode {
  const { text, fill } = tones[tone];
  const flexBasis = minMessageWidth * useWindowDimensions().fontScale;
  return (
    <Row
      wrap
      justify="flex-end"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Row gap="sm" style={[styles.message, { flexBasis }]}>
        <Icon name={icon} size={18} color={text} />
        <Text
          fill
          variant="bodyStrong"
          color={text}
          role={tone === 'danger' ? 'alert' : undefined}
        >
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" color={text} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: minTouchSize,
    minWidth: minTouchSize,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
