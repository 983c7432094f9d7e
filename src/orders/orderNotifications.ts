import type { Language, Order, ServerEvent } from '../api';
import { i18n } from '../i18n';
import { formattersByLanguage } from '../i18n/formatters';
import type { LocalNotification } from '../services/types';

/** Returns undefined for an event without a new status, and for a draft, which has no `orderNumber`. */
export function buildStatusNotification(
  { type, orderId, orderNumber, status, dueAt }: ServerEvent,
  language: Language,
): LocalNotification | undefined {
  if (
    type !== 'order_changed' ||
    !orderId ||
    !orderNumber ||
    !status ||
    status === 'draft'
  ) {
    return undefined;
  }
  const t = i18n.getFixedT(language);
  return {
    id: `order-status-${orderId}`,
    channel: 'order_status',
    orderId,
    title: t('orders.notification.title', {
      number: orderNumber,
      status: t(`common.orderStatus.${status}`),
    }),
    body: t(`orders.notification.body.${status}`, {
      time: formattersByLanguage[language].formatDayAndTime(dueAt),
    }),
  };
}

export function getReminderId(orderId: string): string {
  return `order-reminder-${orderId}`;
}

/** Leaves out the pickup code, because a locked phone shows the text. */
export function buildReminder(
  order: Order,
  language: Language,
): LocalNotification {
  const t = i18n.getFixedT(language);
  return {
    id: getReminderId(order.id),
    channel: 'order_status',
    orderId: order.id,
    title: t(`orders.reminder.title.${order.mode}`),
    body: t('orders.reminder.body', {
      number: order.orderNumber,
      name: order.branch.name,
      time: formattersByLanguage[language].formatTime(order.dueAt),
    }),
  };
}
