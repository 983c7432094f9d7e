import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetOrderHistoryQuery } from '../../../api';
import { Button } from '../../../components/Button';
import { DockedBar } from '../../../components/DockedBar';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useDisclosure } from '../../../components/useDisclosure';
import type { ScreenProps } from '../../../types/navigation';
import { EventsCard } from '../components/EventsCard';
import { IncidentNotice } from '../components/IncidentNotice';
import { OrderHistorySkeleton } from '../components/OrderHistorySkeleton';
import { OrderOverviewCard } from '../components/OrderOverviewCard';
import { OrderTotalsCard } from '../components/OrderTotalsCard';
import { RefundSheet } from '../components/RefundSheet';
import { TransactionsCard } from '../components/TransactionsCard';
import { pollingOptions } from '../pollingOptions';
import { useIncidents } from '../useIncidents';

export function OrderHistoryScreen({
  route,
}: ScreenProps<'OrderHistory'>): ReactNode {
  const { t } = useTranslation();
  const historyQuery = useGetOrderHistoryQuery(
    { id: route.params.orderId },
    pollingOptions,
  );
  const { incidents, refetch: refetchIncidents } = useIncidents();
  const refundSheet = useDisclosure();
  return (
    <Screen>
      <ScreenHeader title={t('support.orderTitle')} />
      <QueryContent query={historyQuery} skeleton={<OrderHistorySkeleton />}>
        {history => (
          <>
            <ScrollContent
              onRefresh={() =>
                Promise.all([historyQuery.refetch(), refetchIncidents()])
              }
            >
              <IncidentNotice history={history} incidents={incidents} />
              <OrderOverviewCard history={history} />
              <OrderTotalsCard order={history.order} />
              {history.events.length > 0 && (
                <EventsCard events={history.events} />
              )}
              <TransactionsCard history={history} />
            </ScrollContent>
            {history.order.allowedActions.includes('refund') && (
              <DockedBar>
                <Button
                  label={t('support.refund.title')}
                  icon="arrow-undo-outline"
                  variant="tint"
                  onPress={refundSheet.open}
                />
              </DockedBar>
            )}
            <RefundSheet order={history.order} sheet={refundSheet} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
