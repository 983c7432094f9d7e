import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { colors, minTouchSize, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` when exactly one chip of a set is selected. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  /** Uses the warning tone while the chip is not selected. */
  isHighlighted?: boolean;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  isHighlighted,
  onLayout,
}: ChipProps): ReactNode {
  const unselectedColor = isHighlighted ? 'warning' : 'text';
  const color = isSelected ? 'textInverse' : unselectedColor;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.target}
    >
      <Row
        style={[
          styles.chip,
          isHighlighted && styles.highlighted,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="bodyStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={styles.group}>
      {children}
    </Row>
  );
}

/** A row of chips that scrolls from edge to edge of the screen. */
export function ChipBar({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: minTouchSize,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: {
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
  selected: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
  label: { flexShrink: 1 },
  group: { columnGap: spacing.sm },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
