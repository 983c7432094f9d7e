import type {
  Incident,
  OrderEvent,
  OrderStatus,
  OrderSummary,
} from '../../api';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';

type SupportOrder = Pick<
  OrderSummary,
  'orderNumber' | 'customerName' | 'status'
>;

/** An order that was never paid has no number. */
export function formatSupportTitle({
  orderNumber,
  customerName,
}: SupportOrder): string {
  const name = customerName || i18n.t('queue.card.deletedCustomer');
  return orderNumber
    ? `${i18n.t('common.orderNumber', { number: orderNumber })} · ${name}`
    : name;
}

/** The label of `cancelled` is "Not handed over", which is wrong for a draft that expired. */
export function getDisplayStatus({
  orderNumber,
  status,
}: SupportOrder): OrderStatus {
  return status === 'cancelled' && !orderNumber ? 'draft' : status;
}

export function getIncidentTone({ kind }: Incident): Tone {
  return kind === 'refund_failed' ? 'danger' : 'warning';
}

export function formatEventTitle({ status, cause }: OrderEvent): string {
  if (cause) {
    return i18n.t(`support.causes.${cause}`);
  }
  return i18n.t(
    status === 'draft'
      ? 'support.orderCreated'
      : `common.orderStatus.${status}`,
  );
}
