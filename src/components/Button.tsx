import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  maxFontScale as defaultMaxFontScale,
  minTouchSize,
  radii,
  shadows,
  spacing,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  fill: ColorName;
  text: ColorName;
}

const variants = {
  primary: { fill: 'primaryFill', text: 'textInverse' },
  secondary: { fill: 'surfaceMuted', text: 'text' },
  tint: { fill: 'primaryTint', text: 'primaryText' },
  outline: { fill: 'surface', text: 'text' },
  success: { fill: 'success', text: 'textInverse' },
  danger: { fill: 'danger', text: 'textInverse' },
  black: { fill: 'black', text: 'textInverse' },
  link: { fill: 'transparent', text: 'primaryText' },
  dangerLink: { fill: 'transparent', text: 'danger' },
  headerPrimary: { fill: 'surface', text: 'primaryText' },
  headerSecondary: { fill: 'overlayDark', text: 'textInverse' },
} as const satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof variants;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is a screen's main button; `medium` sits inside cards and headers. */
  size?: 'large' | 'medium';
  icon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  /** Limits the growth of a label whose longest word would not fit at a large text size. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

function getDisabledColors({ fill }: ButtonColors): ButtonColors {
  return {
    fill: fill === 'transparent' ? fill : 'surfaceMuted',
    text: 'textSecondary',
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isBusy = false,
  disabled = false,
  accessibilityLabel = label,
  maxFontScale = defaultMaxFontScale,
  style,
}: ButtonProps): ReactNode {
  const { fill, text } = disabled
    ? getDisabledColors(variants[variant])
    : variants[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill] },
        variant === 'outline' && styles.outline,
        isLarge && fill === 'primaryFill' && styles.glow,
        style,
      ]}
    >
      <Row gap="sm" justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon name={icon} color={text} size={isLarge ? 20 : 18} />}
        <Text
          variant={isLarge ? 'label' : 'bodyStrong'}
          color={text}
          align="center"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={text} />}
      </Row>
      {isBusy && <Spinner color={text} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacing.xs },
  large: { minHeight: 52, paddingHorizontal: 20, borderRadius: radii.round },
  medium: {
    minHeight: minTouchSize,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  outline: { borderWidth: 1, borderColor: colors.inputBorder },
  glow: { boxShadow: shadows.glow },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
