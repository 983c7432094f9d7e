import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBranchOrdersInfiniteQuery } from '../../../api';
import { BackButton } from '../../../components/BackButton';
import { EmptyState } from '../../../components/EmptyState';
import { GradientHeader } from '../../../components/GradientHeader';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { usePagination } from '../../../components/usePagination';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { OrderCardList } from '../components/OrderCardList';
import { OrderCardSkeleton } from '../components/OrderCardSkeleton';

export function QueueSearchScreen({
  route,
}: ScreenProps<'QueueSearch'>): ReactNode {
  const { t } = useTranslation();
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim());
  const query = useBranchOrdersInfiniteQuery({
    id: route.params.branchId,
    search,
  });
  // `data` would keep showing the previous search's orders after this search has failed.
  const ordersQuery = { ...query, data: query.currentData };
  const { entries, listProps } = usePagination(ordersQuery);
  const refreshAction = { label: t('common.refresh'), onPress: query.refetch };
  const showAllAction = {
    label: t('common.showAll'),
    onPress: () => setTypedSearch(''),
  };

  return (
    <Screen>
      <GradientHeader
        title={t('queue.search.title')}
        leading={<BackButton variant="onHeader" />}
        style={styles.header}
      >
        <SearchField
          autoFocus
          placeholder={t('queue.search.placeholder')}
          value={typedSearch}
          onChangeText={setTypedSearch}
        />
      </GradientHeader>
      <QueryContent query={ordersQuery} skeleton={<OrderCardSkeleton />}>
        {() => (
          <OrderCardList
            {...listProps}
            orders={entries}
            onRefresh={ordersQuery.refetch}
            emptyState={
              <EmptyState
                illustration="receipt"
                title={t('queue.search.emptyTitle')}
                message={t('queue.search.emptyMessage')}
                action={search === '' ? refreshAction : showAllAction}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
});
