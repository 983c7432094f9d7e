import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Incident, OrderHistory, StaffOrder } from '../../../api';
import { Notice } from '../../../components/Notice';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { getIncidentTone } from '../supportText';

interface IncidentNoticeProps {
  history: OrderHistory;
  /** The incidents of all orders. */
  incidents: Incident[];
}

/** `order_open` has the lowest priority, because its hint to refund is outdated once a refund is pending or has failed. */
function findMainIncident(
  order: StaffOrder,
  incidents: Incident[],
): Incident | undefined {
  const orderIncidents = incidents.filter(entry => entry.order.id === order.id);
  if (order.isRefundPending) {
    return orderIncidents.find(({ kind }) => kind === 'refund_pending');
  }
  return (
    orderIncidents.find(({ kind }) => kind !== 'order_open') ??
    orderIncidents[0]
  );
}

/** Reports whether "Refund order" would return more than the last failed refund, as for a missing item. */
function isFailedRefundPartial({ order, refunds }: OrderHistory): boolean {
  const refund = refunds.filter(({ status }) => status === 'failed').at(-1);
  return (
    refund !== undefined &&
    order.allowedActions.includes('refund') &&
    refund.amountCents < order.totalCents - order.refundedCents
  );
}

/** Names the next step for an order with an incident or a pending refund. */
export function IncidentNotice({
  history,
  incidents,
}: IncidentNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { order } = history;
  const incident = findMainIncident(order, incidents);

  if (!incident) {
    return (
      order.isRefundPending && (
        <Notice tone="warning" message={t('errors.refund_pending')} />
      )
    );
  }

  const hintKey =
    incident.kind === 'refund_failed' && isFailedRefundPartial(history)
      ? 'line_refund_failed'
      : incident.kind;
  const queueAction = {
    label: t('support.openQueue'),
    onPress: () => navigation.navigate('Queue', { branchId: order.branchId }),
  };
  return (
    <Notice
      tone={getIncidentTone(incident)}
      message={t(`support.incidentHints.${hintKey}`)}
      action={incident.kind === 'order_open' ? queueAction : undefined}
    />
  );
}
