import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useToday } from '../../../menu/useToday';
import { useAlertPress } from '../../alerts/useAlertPress';
import { groupOrders } from '../queueRules';
import { useQueue } from '../useQueue';
import { useQueueFilter } from '../useQueueFilter';
import { OrderCardList } from './OrderCardList';
import { OrderCardSkeleton } from './OrderCardSkeleton';
import { QueueFilterBar } from './QueueFilterBar';

export function QueueOrders({ branchId }: { branchId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queueQuery = useQueue(branchId);
  const today = useToday();
  const groups = useMemo(
    () => groupOrders(queueQuery.data ?? [], today),
    [queueQuery.data, today],
  );
  const hasNewOrders = groups.new.length > 0;
  const [selectedFilter, setSelectedFilter] = useQueueFilter(
    today,
    queueQuery.data !== undefined && !hasNewOrders,
  );

  function getEmptyAction(): ButtonProps {
    if (hasNewOrders) {
      return {
        label: t('queue.empty.showNew'),
        onPress: () => setSelectedFilter('new'),
      };
    }
    if (selectedFilter === 'today') {
      return {
        label: t('queue.empty.showFinished'),
        variant: 'link',
        onPress: () => navigation.navigate('QueueSearch', { branchId }),
      };
    }
    return {
      label: t('queue.empty.showToday'),
      variant: 'link',
      onPress: () => setSelectedFilter('today'),
    };
  }

  useAlertPress(() => setSelectedFilter('new'));

  return (
    <QueryContent query={queueQuery} skeleton={<OrderCardSkeleton />}>
      {() => (
        <>
          <QueueFilterBar
            groups={groups}
            value={selectedFilter}
            onChange={setSelectedFilter}
          />
          <OrderCardList
            listKey={selectedFilter}
            orders={groups[selectedFilter]}
            onRefresh={queueQuery.refetch}
            emptyState={
              selectedFilter !== 'new' && (
                <EmptyState
                  illustration="paper-bag-empty"
                  title={t(`queue.empty.${selectedFilter}`)}
                  message={t('queue.empty.message')}
                  action={getEmptyAction()}
                />
              )
            }
          />
        </>
      )}
    </QueryContent>
  );
}
