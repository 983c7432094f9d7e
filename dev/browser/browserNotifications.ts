import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
  PermissionStatus,
} from '../../src/services/types';

const displayDurationMs = 5_000;
const maxTimeoutMs = 2 ** 31 - 1;

/** Shows notifications at the top of the page. Open the preview with `?notifications=denied` to deny the permission. */
export function createBrowserNotifications(): NotificationService {
  const permission: PermissionStatus =
    new URLSearchParams(location.search).get('notifications') === 'denied'
      ? 'denied'
      : 'granted';
  const pressHandlers = new Set<(target: NotificationTarget) => void>();
  const timeouts = new Map<string, number>();

  async function cancelNotification(id: string): Promise<void> {
    window.clearTimeout(timeouts.get(id));
    timeouts.delete(id);
    document.getElementById(id)?.remove();
  }

  async function showNotification(
    notification: LocalNotification,
  ): Promise<void> {
    const { id, title, body } = notification;
    await cancelNotification(id);
    if (permission !== 'granted') {
      return;
    }
    const banner = document.createElement('button');
    banner.id = id;
    banner.textContent = `${title}\n${body}`;
    banner.onclick = () => {
      banner.remove();
      pressHandlers.forEach(handler => handler(notification));
    };
    document.getElementById('notifications')?.append(banner);
    timeouts.set(
      id,
      window.setTimeout(() => banner.remove(), displayDurationMs),
    );
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    openSettings: async () => location.assign('/'),
    showNotification,
    async scheduleNotification(notification, timestampMs) {
      await cancelNotification(notification.id);
      const delayMs = Math.min(timestampMs - Date.now(), maxTimeoutMs);
      timeouts.set(
        notification.id,
        window.setTimeout(() => void showNotification(notification), delayMs),
      );
    },
    cancelNotification,
    async cancelAllNotifications() {
      await Promise.all([...timeouts.keys()].map(cancelNotification));
    },
    onPress(handler) {
      pressHandlers.add(handler);
      return () => pressHandlers.delete(handler);
    },
  };
}
