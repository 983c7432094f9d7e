import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

interface ListRowProps {
  title: string;
  /** A string is set as secondary text. */
  subtitle?: ReactNode;
  /** The current setting, shown before the chevron. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A control of its own, shown in place of the chevron. */
  trailing?: ReactNode;
  isDimmed?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDimmed,
  onPress,
}: ListRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const content = (
    <Row gap="md" style={styles.content}>
      {icon && !isTextLarge ? <IconCircle icon={icon} /> : leading}
      <Column fill gap="xxs">
        <Text variant="label" color={isDimmed ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text color="textSecondary">{subtitle}</Text>
        ) : (
          subtitle
        )}
        {value !== undefined && isTextLarge && (
          <Text color="textSecondary">{value}</Text>
        )}
      </Column>
      {value !== undefined && !isTextLarge && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {onPress && !trailing && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </Row>
  );
  return (
    <Row gap="sm" style={styles.row}>
      <Column fill>
        {onPress ? (
          <Touchable onPress={() => onPress()}>{content}</Touchable>
        ) : (
          content
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  content: { minHeight: 58, paddingVertical: 9 },
  value: { maxWidth: '40%', marginRight: -spacing.xs },
});
