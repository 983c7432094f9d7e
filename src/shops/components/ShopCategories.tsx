import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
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

export const shopCategoriesHeight = 116;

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

/** Continues the header's gradient, and scrolls away under it. */
export function ShopCategories({
  value,
  onChange,
  scrollOffset,
}: ShopCategoriesProps): ReactNode {
  const { t } = useTranslation();
  // Cancels the overscroll of a pull, which would separate this from the header.
  const overscrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(scrollOffset.get(), 0) }],
  }));
  return (
    <Animated.View style={overscrollStyle}>
      <BrandGradient role="radiogroup" style={styles.row}>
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
      </BrandGradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    height: shopCategoriesHeight,
    paddingTop: radii.sheet,
    paddingHorizontal: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  category: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 58,
    height: 58,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.overlayLight,
  },
  selectedCircle: { backgroundColor: colors.surface },
  artwork: { flex: 1 },
});
