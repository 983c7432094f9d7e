import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './ServicesContext';
import type { PermissionStatus } from './types';

interface NotificationPermission {
  /** Undefined until it has been read. */
  permission?: PermissionStatus;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
}

/** Reads the permission again when the app returns, since it is changed in the phone's settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const [permission, setPermission] = useState<PermissionStatus>();

  useEffect(() => {
    function readPermission(): void {
      void notifications.getPermission().then(setPermission);
    }
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifications]);

  const requestPermission = useCallback(
    async () => setPermission(await notifications.requestPermission()),
    [notifications],
  );

  return {
    permission,
    requestPermission,
    openSettings: notifications.openSettings,
  };
}
