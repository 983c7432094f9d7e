import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';

/** A shorter outage, such as a Wi-Fi handoff, stays silent. */
export const outageAlertDelayMs = 20_000;

/** Long enough that nobody mutes the device during an outage. */
export const outageRepeatIntervalMs = 5 * 60_000;

type Outage = 'connection' | 'session';

/** Sounds while `isActive`, because no new order can announce itself during an outage. */
export function useOutageAlert(outage: Outage, isActive = true): void {
  const { t } = useTranslation();
  const { notifications, crashReports } = useServices();
  const id = `outage-${outage}`;

  const showAlert = useEffectEvent(() => {
    notifications
      .showNotification({
        id,
        channel: 'new_order',
        title: t(`queue.alerts.outage.${outage}.title`),
        body: t(`queue.alerts.outage.${outage}.body`),
      })
      .catch(crashReports.recordError);
  });

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const timeout = setTimeout(() => showAlert(), outageAlertDelayMs);
    const interval = setInterval(() => showAlert(), outageRepeatIntervalMs);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
      notifications.cancelNotification(id).catch(crashReports.recordError);
    };
  }, [isActive, id, notifications, crashReports]);
}
