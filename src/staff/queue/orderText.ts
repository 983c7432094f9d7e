import type { OrderAction, OrderLine, StaffOrder } from '../../api';
import { i18n } from '../../i18n';

const minuteMs = 60_000;
const maxRelativeMinutes = 60;

export function formatOrderNumber({ orderNumber }: StaffOrder): string {
  return i18n.t('common.orderNumber', { number: orderNumber });
}

export function formatCustomerName({ customerName }: StaffOrder): string {
  return customerName || i18n.t('queue.card.deletedCustomer');
}

export function formatComponentNames({ components }: OrderLine): string {
  return components.map(component => component.name).join(', ');
}

/** Returns a text such as "in 3 min", or undefined when `dueAt` is more than an hour away. */
export function formatMinutesUntil(
  dueAt: string,
  nowMs: number,
): string | undefined {
  const minutes = Math.ceil((Date.parse(dueAt) - nowMs) / minuteMs);
  const count = Math.abs(minutes);
  if (count > maxRelativeMinutes) {
    return undefined;
  }
  if (count === 0) {
    return i18n.t('queue.card.dueNow');
  }
  return i18n.t(minutes > 0 ? 'queue.card.dueIn' : 'queue.card.dueSince', {
    count,
  });
}

export function formatOrderTitle(order: StaffOrder): string {
  return `${formatOrderNumber(order)} · ${formatCustomerName(order)}`;
}

/** The API has one action for an order that nobody received, which a delivery words differently. */
export function getActionTextKey<Action extends OrderAction>(
  { mode }: StaffOrder,
  action: Action,
): Action | 'not_delivered' {
  return action === 'not_collected' && mode === 'delivery'
    ? 'not_delivered'
    : action;
}
