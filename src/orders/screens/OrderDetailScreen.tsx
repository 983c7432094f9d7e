import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import type { Order } from '../../api';
import { BackButton } from '../../components/BackButton';
import { BrandGradient } from '../../components/BrandGradient';
import { GradientHeader } from '../../components/GradientHeader';
import { Column } from '../../components/Layout';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import type { RefreshHandler } from '../../components/useRefreshControl';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import { colors, minTouchSize, spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { CancelOrderButton } from '../components/CancelOrderButton';
import { OrderBranchCard } from '../components/OrderBranchCard';
import { OrderDetailSkeleton } from '../components/OrderDetailSkeleton';
import { heroOverlap, OrderHero } from '../components/OrderHero';
import { OrderNotices } from '../components/OrderNotices';
import { OrdersSignInPrompt } from '../components/OrdersSignInPrompt';
import { OrderStatusCard } from '../components/OrderStatusCard';
import { OrderSummary } from '../components/OrderSummary';
import { ReorderButton } from '../components/ReorderButton';
import { isAwaitingHandover } from '../orderState';
import { useOrderDetail } from '../useOrderDetail';

export function OrderDetailScreen({
  route,
}: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const query = useOrderDetail(route.params.orderId);
  const orderNumber = query.data?.orderNumber;
  const hasHero = isSignedIn && (query.data !== undefined || !query.error);
  return (
    <Screen>
      <GradientHeader
        leading={<BackButton variant="onHeader" />}
        title={
          <Text
            variant="label"
            role="heading"
            color="textInverse"
            align="center"
            style={styles.title}
          >
            {orderNumber
              ? t('orders.detail.numberedTitle', { number: orderNumber })
              : t('orders.detail.title')}
          </Text>
        }
        style={hasHero && styles.joinedHeader}
      />
      {isSignedIn ? (
        <QueryContent query={query} skeleton={<OrderDetailSkeleton />}>
          {order => (
            <OrderContent
              key={order.id}
              order={order}
              onRefresh={query.refetch}
            />
          )}
        </QueryContent>
      ) : (
        <OrdersSignInPrompt />
      )}
    </Screen>
  );
}

function OrderContent({
  order,
  onRefresh,
}: {
  order: Order;
  onRefresh: RefreshHandler;
}): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const cancelButton = <CancelOrderButton order={order} />;

  // A new status appears at the top, which a small phone has scrolled away to reach Cancel.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [order.status, order.isFullRefundPending]);

  return (
    <Column fill>
      <BrandGradient style={styles.overscrollFill} />
      <ScrollContent
        ref={scrollViewRef}
        onRefresh={onRefresh}
        contentContainerStyle={styles.content}
      >
        <OrderHero order={order} />
        <Column gap="md" style={styles.cards}>
          <OrderStatusCard order={order} />
          <OrderNotices order={order} />
          {order.isAcceptanceLate && cancelButton}
          <OrderBranchCard order={order} />
          <OrderSummary order={order} />
          {!order.isAcceptanceLate && cancelButton}
          {!isAwaitingHandover(order) && (
            <ReorderButton order={order} label={t('orders.reorder.label')} />
          )}
        </Column>
      </ScrollContent>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: minTouchSize + spacing.sm },
  joinedHeader: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  // On iOS a pull moves the content down, which would open a gap in the gradient.
  overscrollFill: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: '45%',
  },
  content: {
    gap: 0,
    paddingTop: 0,
    paddingHorizontal: 0,
    backgroundColor: colors.background,
  },
  cards: { marginTop: -heroOverlap, paddingHorizontal: spacing.lg },
});
