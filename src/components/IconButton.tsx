import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, minTouchSize, radii, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  plain: { fill: 'transparent', icon: 'text' },
  subtle: { fill: 'transparent', icon: 'textSecondary' },
  muted: { fill: 'surfaceMuted', icon: 'text' },
  tint: { fill: 'primaryTint', icon: 'primaryFill' },
  onHeader: { fill: 'overlayLight', icon: 'textInverse' },
  onImage: { fill: 'scrim', icon: 'textInverse' },
} as const satisfies Record<string, { fill: ColorName; icon: ColorName }>;

export type IconButtonVariant = keyof typeof variants;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
  style,
}: IconButtonProps): ReactNode {
  const variantColors = variants[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View
        style={[styles.circle, { backgroundColor: colors[variantColors.fill] }]}
      >
        <Icon name={icon} size={22} color={variantColors.icon} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: minTouchSize, height: minTouchSize, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.35 },
});
