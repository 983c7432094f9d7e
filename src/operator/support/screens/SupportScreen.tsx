import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useIncidentsInfiniteQuery,
  useOrderSummariesInfiniteQuery,
  type Incident,
  type PagedQueryState,
} from '../../../api';
import { BackButton } from '../../../components/BackButton';
import { GradientHeader } from '../../../components/GradientHeader';
import { QueryContent } from '../../../components/QueryContent';
import { ListToolbar, RecordList } from '../../../components/RecordList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { usePagination } from '../../../components/usePagination';
import { useRefetchOnFocus } from '../../useRefetchOnFocus';
import { OrderSummaryRow } from '../components/OrderSummaryRow';

type Segment = 'orders' | 'incidents';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const incidentsQuery = useIncidentsInfiniteQuery();
  const hasIncidents = Boolean(incidentsQuery.data?.pages[0]?.data.length);
  const [segment, setSegment] = useState<Segment>(
    hasIncidents ? 'incidents' : 'orders',
  );

  function selectSegment(nextSegment: Segment): void {
    setSegment(nextSegment);
    // The search does not filter incidents.
    if (nextSegment === 'incidents') {
      setSearch('');
    }
  }

  function searchOrders(text: string): void {
    setSearch(text);
    setSegment('orders');
  }

  return (
    <Screen>
      <GradientHeader
        title={t('support.title')}
        leading={<BackButton variant="onHeader" />}
      >
        <SearchField
          placeholder={t('support.search')}
          value={search}
          onChangeText={searchOrders}
        />
      </GradientHeader>
      <ListToolbar>
        <SegmentedControl
          options={[
            { value: 'orders', label: t('common.tabs.orders') },
            {
              value: 'incidents',
              label: t('support.incidents'),
              icon: hasIncidents ? 'warning' : undefined,
            },
          ]}
          value={segment}
          onChange={selectSegment}
        />
      </ListToolbar>
      {segment === 'orders' ? (
        <OrderResults
          search={debouncedSearch}
          onClearSearch={() => setSearch('')}
        />
      ) : (
        <IncidentResults
          query={incidentsQuery}
          onShowOrders={() => setSegment('orders')}
        />
      )}
    </Screen>
  );
}

function OrderResults({
  search,
  onClearSearch,
}: {
  search: string;
  onClearSearch: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useOrderSummariesInfiniteQuery({ search });
  const { entries, listProps } = usePagination(query);
  useRefetchOnFocus(query);
  return (
    <QueryContent query={{ ...query, data: query.currentData }}>
      {() => (
        <RecordList
          sections={[{ id: 'orders', entries }]}
          search={search}
          onClearSearch={onClearSearch}
          renderRow={order => <OrderSummaryRow order={order} />}
          onRefresh={query.refetch}
          emptyState={{
            illustration: 'receipt',
            title: t('support.noOrdersTitle'),
            message: t('support.noOrdersMessage'),
            action: {
              label: t('common.refresh'),
              icon: 'refresh',
              variant: 'tint',
              isBusy: query.isFetching,
              onPress: query.refetch,
            },
          }}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}

function IncidentResults({
  query,
  onShowOrders,
}: {
  query: PagedQueryState<Incident>;
  onShowOrders: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { entries: incidents, listProps } = usePagination(query);
  const entries = incidents.map(incident => ({
    id: `${incident.kind}:${incident.order.id}:${incident.since}`,
    incident,
  }));
  return (
    <QueryContent query={query}>
      {() => (
        <RecordList
          sections={[{ id: 'incidents', entries }]}
          renderRow={({ incident }) => (
            <OrderSummaryRow order={incident.order} incident={incident} />
          )}
          onRefresh={query.refetch}
          emptyState={{
            illustration: 'paper-bag',
            title: t('support.noIncidentsTitle'),
            message: t('support.noIncidentsMessage'),
            action: {
              label: t('support.showOrders'),
              variant: 'tint',
              onPress: onShowOrders,
            },
          }}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}
