import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { colors, radii, spacing } from '../theme';

const variants = {
  light: { fill: 'surface', text: 'primaryText' },
  filled: { fill: 'primaryFill', text: 'textInverse' },
} as const;

interface CountBadgeProps {
  count: number;
  /** Appends a plus sign. */
  isLowerBound?: boolean;
  variant: keyof typeof variants;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the label of its button states the count. */
export function CountBadge({
  count,
  isLowerBound,
  variant,
  style,
}: CountBadgeProps): ReactNode {
  const { fill, text } = variants[variant];
  return (
    <View
      aria-hidden
      style={[countBadgeStyles.badge, { backgroundColor: colors[fill] }, style]}
    >
      <Text
        variant="captionStrong"
        color={text}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {isLowerBound ? `${count}+` : count}
      </Text>
    </View>
  );
}

export const countBadgeStyles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', top: -2, right: -2 },
});
