import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Artwork } from '../../components/Artwork';
import { BrandGradient } from '../../components/BrandGradient';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  colors,
  productIllustrations,
  radii,
  spacing,
  stateIllustrations,
} from '../../theme';
import { shopCategories, type ShopCategory } from '../branchFilter';

const circleHeightFraction = 0.08;
const maxCircleSize = 58;
const fadeDistance = 56;

const illustrations = {
  all: stateIllustrations['paper-bag'],
  bakery: productIllustrations.pretzel,
  butcher: productIllustrations.salami,
  snacks: productIllustrations['ham-roll'],
};

interface ShopCategoriesProps {
  value: ShopCategory;
  onChange: (category: ShopCategory) => void;
  scrollOffset: SharedValue<number>;
}

/** Continues the header's gradient, and fades as it scrolls under it. */
export function ShopCategories({
  value,
  onChange,
  scrollOffset,
}: ShopCategoriesProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const circleSize = Math.min(
    Math.round(height * circleHeightFraction),
    maxCircleSize,
  );
  // Cancels the overscroll of a pull, which would separate this from the header.
  const overscrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(scrollOffset.get(), 0) }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [0, fadeDistance],
      [1, 0],
      Extrapolation.CLAMP,
    ),
  }));
  return (
    <Animated.View style={overscrollStyle}>
      <BrandGradient style={styles.background}>
        <Animated.View role="radiogroup" style={[styles.row, fadeStyle]}>
          {shopCategories.map(category => (
            <Touchable
              key={category}
              role="radio"
              aria-checked={category === value}
              onPress={() => onChange(category)}
              style={styles.category}
            >
              <View
                style={[
                  styles.circle,
                  { width: circleSize, height: circleSize },
                  category === value && styles.selectedCircle,
                ]}
              >
                <Artwork
                  source={illustrations[category]}
                  style={styles.artwork}
                />
              </View>
              <Text
                variant="captionStrong"
                color="textInverse"
                maxFontSizeMultiplier={1.25}
              >
                {t(`shops.category.${category}`)}
              </Text>
            </Touchable>
          ))}
        </Animated.View>
      </BrandGradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  background: {
    paddingTop: radii.sheet,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  category: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.overlayLight,
  },
  selectedCircle: { backgroundColor: colors.surface },
  artwork: { flex: 1 },
});
