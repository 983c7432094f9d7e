import { useEffect, useRef } from 'react';
import type { Language, Order } from '../api';
import { useLanguage } from '../i18n/formatters';
import { useServices } from '../services/ServicesContext';
import type { NotificationService } from '../services/types';
import { useOpenOrders } from '../store/cachedQueries';
import { useAppSelector } from '../store/hooks';
import { selectIsPushEnabled } from '../store/slices/sessionSlice';
import { useServerEvents } from '../store/useServerEvents';
import {
  buildReminder,
  buildStatusNotification,
  getReminderId,
} from './orderNotifications';
import { isAwaitingHandover } from './orderState';

async function updateReminders(
  notifications: NotificationService,
  previousOrders: Order[],
  orders: Order[],
  language: Language,
): Promise<void> {
  for (const { id } of previousOrders) {
    if (!orders.some(order => order.id === id)) {
      await notifications.cancelNotification(getReminderId(id));
    }
  }
  // The first paid order is the first moment at which the permission has a visible purpose.
  if (
    orders.length > 0 &&
    (await notifications.getPermission()) === 'undetermined'
  ) {
    await notifications.requestPermission();
  }
  for (const order of orders) {
    const dueAtMs = Date.parse(order.dueAt);
    if (dueAtMs > Date.now()) {
      await notifications.scheduleNotification(
        buildReminder(order, language),
        dueAtMs,
      );
    }
  }
}

/** Announces each status change, and keeps one reminder scheduled for each order that awaits its handover. */
export function useOrderNotifications(): void {
  const { notifications, crashReports } = useServices();
  const language = useLanguage();
  const isEnabled = useAppSelector(selectIsPushEnabled);
  // At start this is the persisted list, so an order that ended meanwhile loses its reminder too.
  const openOrders = useOpenOrders().data?.data;
  const remindedOrdersRef = useRef<Order[]>([]);
  const lastUpdateRef = useRef(Promise.resolve());

  useServerEvents((event, shouldNotify) => {
    const notification = buildStatusNotification(event, language);
    if (notification && shouldNotify) {
      notifications
        .showNotification(notification)
        .catch(crashReports.recordError);
    }
  });

  // No cleanup function: the reminders must outlive the app.
  useEffect(() => {
    const previousOrders = remindedOrdersRef.current;
    const orders = isEnabled
      ? (openOrders ?? []).filter(isAwaitingHandover)
      : [];
    remindedOrdersRef.current = orders;
    // Updates run in sequence, so that a cancellation cannot overtake the scheduling.
    lastUpdateRef.current = lastUpdateRef.current
      .then(() =>
        updateReminders(notifications, previousOrders, orders, language),
      )
      .catch(crashReports.recordError);
  }, [openOrders, isEnabled, language, notifications, crashReports]);
}
