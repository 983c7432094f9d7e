import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Order, OrderStatus } from '../../api';
import { Artwork } from '../../components/Artwork';
import { BrandGradient } from '../../components/BrandGradient';
import { Column, Row } from '../../components/Layout';
import { LiveText } from '../../components/LiveText';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import { useFormatters } from '../../i18n/formatters';
import {
  radii,
  spacing,
  stateIllustrations,
  type StateIllustrationKey,
} from '../../theme';
import { getDisplayStatus } from '../orderState';

/** The height by which the first card overlaps the gradient. */
export const heroOverlap = 52;

const narrowScreenWidth = 360;

const illustrationKeys: Partial<Record<OrderStatus, StateIllustrationKey>> = {
  draft: 'paper-bag-empty',
  paid: 'receipt',
  cancelled: 'counter-bell',
  refunded: 'paper-bag-empty',
};

function useHeroLayout(): { isNarrow: boolean; artworkSize: number } {
  const isNarrow = useWindowDimensions().width < narrowScreenWidth;
  return { isNarrow, artworkSize: isNarrow ? 96 : 116 };
}

export function OrderHero({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, formatPrice } = useFormatters();
  const { isNarrow, artworkSize } = useHeroLayout();
  const status = getDisplayStatus(order, useNow());
  return (
    <HeroBackground>
      <Row gap="sm">
        <Column fill gap="xxs" style={styles.text}>
          <LiveText
            variant={isNarrow ? 'title' : 'display'}
            role="heading"
            color="textInverse"
          >
            {t(`orders.headline.${status}`)}
          </LiveText>
          <Text color="textInverse">
            {t(`orders.subline.${status}`, {
              mode: t(`common.orderMode.${order.mode}`),
              time: formatDayAndTime(order.dueAt),
              amount: formatPrice(order.refundedCents),
            })}
          </Text>
        </Column>
        <Artwork
          source={
            stateIllustrations[illustrationKeys[order.status] ?? 'paper-bag']
          }
          style={[styles.artwork, { width: artworkSize, height: artworkSize }]}
        />
      </Row>
    </HeroBackground>
  );
}

export function HeroBackground({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const minHeight = useHeroLayout().artworkSize - spacing.lg + heroOverlap;
  return (
    <BrandGradient style={[styles.hero, { minHeight }]}>
      {children}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: spacing.lg,
    paddingBottom: heroOverlap,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  text: { paddingBottom: spacing.lg },
  artwork: { alignSelf: 'flex-end', marginBottom: -spacing.lg },
});
