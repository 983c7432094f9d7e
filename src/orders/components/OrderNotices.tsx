import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../api';
import { Notice } from '../../components/Notice';
import { callPhoneNumber } from '../../components/openLink';
import { useFormatters } from '../../i18n/formatters';
import { isAbortedStatus } from '../orderState';

const explainedCauses = [
  'customer_cancelled',
  'rejected',
  'not_accepted',
  'operator_refund',
  'provider_refund',
  'not_collected',
] as const;

/** Explains a refund, a cancellation or a late acceptance. */
export function OrderNotices({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isAborted = isAbortedStatus(order.status);
  const hasMissingUnits = order.lines.some(line => line.refundedQty > 0);
  return (
    <>
      {isAborted && <AbortNotice order={order} />}
      {order.isRefundPending && (
        <Notice
          tone="info"
          icon="hourglass"
          message={t('orders.notice.refundPending')}
        />
      )}
      {order.isAcceptanceLate && !order.isRefundPending && (
        <Notice
          tone="warning"
          message={t('orders.notice.acceptanceLate')}
          action={{
            label: t('orders.notice.callShop'),
            onPress: () => callPhoneNumber(order.branch.phone),
          }}
        />
      )}
      {!isAborted && order.refundedCents > 0 && (
        <Notice
          tone="info"
          message={t(
            hasMissingUnits
              ? 'orders.notice.missingUnits'
              : 'orders.notice.partialRefund',
            { amount: formatPrice(order.refundedCents) },
          )}
        />
      )}
    </>
  );
}

function AbortNotice({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const event = order.events.find(({ status }) => status === order.status);
  const cause = explainedCauses.find(candidate => candidate === event?.cause);
  if (!cause) {
    return null;
  }
  const sentences = [
    t(`orders.cause.${cause}`),
    event?.reason && t('orders.notice.reason', { reason: event.reason }),
  ].filter(Boolean);
  return (
    <Notice
      tone={cause === 'customer_cancelled' ? 'success' : 'warning'}
      icon="information-circle"
      message={sentences.join('\n')}
    />
  );
}
