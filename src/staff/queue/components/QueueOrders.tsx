import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useAlertPress } from '../../alerts/useAlertPress';
import { useToday } from '../../../menu/useToday';
import { groupOrders, queueFilters, type QueueFilter } from '../queueRules';
import { useQueue } from '../useQueue';
import { OrderCardList } from './OrderCardList';
import { OrderCardSkeleton } from './OrderCardSkeleton';

export function QueueOrders({ branchId }: { branchId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queueQuery = useQueue(branchId);
  const today = useToday();
  const [selectedFilter, setSelectedFilter] = useState<QueueFilter>('today');
  const groups = useMemo(
    () => groupOrders(queueQuery.data ?? [], today),
    [queueQuery.data, today],
  );
  const hasNewFilter = groups.new.length > 0 || selectedFilter === 'new';
  const filters = queueFilters.filter(
    filter => filter !== 'new' || hasNewFilter,
  );
  const emptyAction =
    selectedFilter === 'today'
      ? {
          label: t('queue.empty.showFinished'),
          onPress: () => navigation.navigate('QueueSearch', { branchId }),
        }
      : {
          label: t('queue.empty.showToday'),
          onPress: () => setSelectedFilter('today'),
        };

  useAlertPress(() => setSelectedFilter('new'));

  return (
    <QueryContent query={queueQuery} skeleton={<OrderCardSkeleton />}>
      {() => (
        <>
          <ChipBar>
            {filters.map(filter => (
              <Chip
                key={filter}
                role="radio"
                label={`${t(`queue.filter.${filter}`)} · ${groups[filter].length}`}
                icon={filter === 'new' ? 'notifications' : undefined}
                isSelected={filter === selectedFilter}
                onPress={() => setSelectedFilter(filter)}
              />
            ))}
          </ChipBar>
          <OrderCardList
            key={selectedFilter}
            orders={groups[selectedFilter]}
            onRefresh={queueQuery.refetch}
            emptyState={
              <EmptyState
                illustration="paper-bag-empty"
                title={t(`queue.empty.${selectedFilter}`)}
                message={t('queue.empty.message')}
                action={{ ...emptyAction, variant: 'link' }}
              />
            }
          />
        </>
      )}
    </QueryContent>
  );
}
