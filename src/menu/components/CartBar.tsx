import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { CountBadge } from '../../components/CountBadge';
import { DockedBar } from '../../components/DockedBar';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useFormatters } from '../../i18n/formatters';
import { useConfig } from '../../store/cachedQueries';
import { useAppSelector } from '../../store/hooks';
import {
  selectCartBranch,
  selectCartItemsCents,
  selectCartUnitCount,
} from '../../store/slices/cartSlice';
import {
  colors,
  durationsMs,
  maxBarFontScale,
  minTouchSize,
  radii,
  spacing,
} from '../../theme';

/** The `bottomClearance` of a list that lies under the bar, at the default text size. */
export const cartBarClearance = 68;
const hiddenOffset = 120;

/** Slides in when the cart gets its first line. It names the cart's branch when that is not `branchId`. */
export function CartBar({ branchId }: { branchId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const feeCents = useConfig().data?.feeCents;
  const cartBranch = useAppSelector(selectCartBranch);
  const itemsCents = useAppSelector(selectCartItemsCents);
  const offset = cartBranch ? 0 : hiddenOffset;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(offset, { duration: durationsMs.long }) },
    ],
  }));
  const feeText =
    feeCents !== undefined &&
    t('menu.cartBar.fee', { fee: formatPrice(feeCents) });
  return (
    <Animated.View style={[styles.container, slideStyle]}>
      {cartBranch && (
        <DockedBar>
          <Row gap="md">
            <Column fill>
              <Text variant="heading" maxFontSizeMultiplier={maxBarFontScale}>
                {formatPrice(itemsCents)}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={2}
                maxFontSizeMultiplier={maxBarFontScale}
              >
                {cartBranch.id === branchId
                  ? feeText
                  : t('menu.cartBar.otherBranch', { name: cartBranch.name })}
              </Text>
            </Column>
            <CartButton />
          </Row>
        </DockedBar>
      )}
    </Animated.View>
  );
}

function CartButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useAppSelector(selectCartUnitCount);
  return (
    <Touchable
      aria-label={t('menu.cartBar.open', { count })}
      onPress={() => navigation.navigate('Cart')}
      style={styles.button}
    >
      <Text
        variant="bodyStrong"
        color="textInverse"
        maxFontSizeMultiplier={maxBarFontScale}
      >
        {t('menu.cartBar.cart')}
      </Text>
      <CountBadge count={count} variant="light" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minTouchSize,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.primaryFill,
  },
});
