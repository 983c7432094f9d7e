import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, minTouchSize, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionTileProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A bordered choice that turns peach with an orange border when selected. */
export function OptionTile({
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
  style,
  children,
}: OptionTileProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      {children}
    </Touchable>
  );
}

/** The mark at the end of an `OptionTile` in a list. */
export function SelectionIcon({
  isSelected,
}: {
  isSelected: boolean;
}): ReactNode {
  return isSelected ? (
    <Icon name="checkmark-circle" size={22} color="primaryFill" />
  ) : (
    <Icon name="ellipse-outline" size={22} color="inputBorder" />
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: minTouchSize,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryTint,
  },
});
