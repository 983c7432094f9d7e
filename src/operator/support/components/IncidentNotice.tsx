import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffOrder } from '../../../api';
import { Notice } from '../../../components/Notice';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { getIncidentTone } from '../supportText';
import { useIncidents } from '../useIncidents';

/** Names the next step for an order with an incident or a pending refund. */
export function IncidentNotice({ order }: { order: StaffOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const incident = useIncidents().find(entry => entry.order.id === order.id);

  if (!incident) {
    return (
      order.isRefundPending && (
        <Notice tone="warning" message={t('errors.refund_pending')} />
      )
    );
  }

  const queueAction = {
    label: t('support.openQueue'),
    onPress: () => navigation.navigate('Queue', { branchId: order.branchId }),
  };
  return (
    <Notice
      tone={getIncidentTone(incident)}
      message={t(`support.incidentHints.${incident.kind}`)}
      action={incident.kind === 'order_open' ? queueAction : undefined}
    />
  );
}
