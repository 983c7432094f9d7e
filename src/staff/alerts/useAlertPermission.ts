import { useEffect } from 'react';
import type { PermissionStatus } from '../../services/types';
import { useNotificationPermission } from '../../services/useNotificationPermission';

/** Returns the notification permission, and requests it if it was never requested. */
export function useAlertPermission(): PermissionStatus | undefined {
  const { permission, requestPermission } = useNotificationPermission();
  useEffect(() => {
    if (permission === 'undetermined') {
      void requestPermission();
    }
  }, [permission, requestPermission]);
  return permission;
}
