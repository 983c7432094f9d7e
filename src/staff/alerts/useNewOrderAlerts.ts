import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffOrder } from '../../api';
import { showToast } from '../../components/Toast';
import { useFormatters } from '../../i18n/formatters';
import { useServices } from '../../services/ServicesContext';
import { countRemainingUnits } from '../queue/queueRules';

export const alertRepeatIntervalMs = 20_000;

/** Android drops notifications that an app posts faster than five a second. */
export const maxSimultaneousAlerts = 5;

function getAlertId(orderId: string): string {
  return `new-order-${orderId}`;
}

/** Notifies once for each of `unansweredOrders`, and repeats the sound while any is left. */
export function useNewOrderAlerts(unansweredOrders: StaffOrder[]): void {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { notifications, crashReports } = useServices();
  const knownOrderIdsRef = useRef<string[]>([]);
  const hasUnansweredOrders = unansweredOrders.length > 0;

  async function showToastIfDenied(message: string): Promise<void> {
    if ((await notifications.getPermission()) === 'denied') {
      showToast(message, 'info');
    }
  }

  function showAlert(order: StaffOrder, title: string): void {
    const body = [
      t(`common.orderMode.${order.mode}`),
      formatDayAndTime(order.dueAt),
      t('common.itemCount', { count: countRemainingUnits(order) }),
    ].join(' · ');
    notifications
      .showNotification({
        id: getAlertId(order.id),
        channel: 'new_order',
        orderId: order.id,
        title,
        body,
      })
      .catch(crashReports.recordError);
    showToastIfDenied(title).catch(crashReports.recordError);
  }

  const syncAlerts = useEffectEvent((orders: StaffOrder[]) => {
    const knownIds = knownOrderIdsRef.current;
    const currentIds = orders.map(order => order.id);
    knownOrderIdsRef.current = currentIds;

    for (const id of knownIds.filter(
      knownId => !currentIds.includes(knownId),
    )) {
      notifications
        .cancelNotification(getAlertId(id))
        .catch(crashReports.recordError);
    }
    const newOrders = orders.filter(order => !knownIds.includes(order.id));
    for (const order of newOrders.slice(0, maxSimultaneousAlerts)) {
      showAlert(
        order,
        t('queue.alerts.newOrder', { number: order.orderNumber }),
      );
    }
  });

  const repeatAlert = useEffectEvent(() => {
    const [earliestOrder] = unansweredOrders;
    if (earliestOrder) {
      showAlert(
        earliestOrder,
        t('queue.alerts.reminder', { count: unansweredOrders.length }),
      );
    }
  });

  useEffect(() => syncAlerts(unansweredOrders), [unansweredOrders]);

  useEffect(() => () => syncAlerts([]), []);

  useEffect(() => {
    if (!hasUnansweredOrders) {
      return;
    }
    const interval = setInterval(() => repeatAlert(), alertRepeatIntervalMs);
    return () => clearInterval(interval);
  }, [hasUnansweredOrders]);
}
