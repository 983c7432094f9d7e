import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePastOrdersInfiniteQuery, type Order } from '../../api';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { GradientHeader } from '../../components/GradientHeader';
import { CardGap, List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { usePagination } from '../../components/usePagination';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useOpenOrders } from '../../store/cachedQueries';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import { OrderCard } from '../components/OrderCard';
import { OrdersSignInPrompt } from '../components/OrdersSignInPrompt';

/** An order, or the title of a section. */
type ListEntry = Order | string;

function buildSection(title: string, orders: Order[]): ListEntry[] {
  return orders.length > 0 ? [title, ...orders] : [];
}

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Screen>
      <GradientHeader title={t('common.tabs.orders')} />
      {isSignedIn ? <OrderList /> : <OrdersSignInPrompt />}
    </Screen>
  );
}

function OrderList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openQuery = useOpenOrders();
  const pastQuery = usePastOrdersInfiniteQuery();
  const { entries: pastOrders, listProps } = usePagination(pastQuery);
  // An order that has just ended is in both lists until both have been refetched.
  const openOrders = (openQuery.data?.data ?? []).filter(
    order => !pastOrders.some(({ id }) => id === order.id),
  );
  const entries = [
    ...buildSection(t('orders.list.open'), openOrders),
    ...buildSection(t('orders.list.past'), pastOrders),
  ];
  const unloadedQueries = [openQuery, pastQuery].filter(
    query => query.data === undefined,
  );
  const failedQuery = unloadedQueries.find(query => query.error);

  function refetchOrders(): Promise<unknown> {
    return Promise.all([openQuery.refetch(), pastQuery.refetch()]);
  }

  if (entries.length === 0 && unloadedQueries.length > 0) {
    return failedQuery ? (
      <ErrorState query={{ ...failedQuery, refetch: refetchOrders }} />
    ) : (
      <ListSkeleton />
    );
  }
  return (
    <List
      data={entries}
      keyExtractor={entry => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={entry => typeof entry}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={item} />
        ) : (
          <OrderCard order={item} />
        )
      }
      ItemSeparatorComponent={CardGap}
      onRefresh={refetchOrders}
      onEndReached={listProps.onEndReached}
      ListFooterComponent={
        failedQuery ? (
          <View style={styles.footer}>
            <Notice
              tone="neutral"
              message={t('orders.list.incomplete')}
              action={{ label: t('common.retry'), onPress: refetchOrders }}
            />
          </View>
        ) : (
          listProps.ListFooterComponent
        )
      }
      emptyState={
        <EmptyState
          illustration="receipt"
          title={t('orders.list.emptyTitle')}
          message={t('orders.list.emptyMessage')}
          action={{
            label: t('orders.list.emptyAction'),
            onPress: () =>
              navigation.navigate('CustomerTabs', { screen: 'Shops' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
