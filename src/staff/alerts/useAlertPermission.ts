import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { PermissionStatus } from '../../services/types';

/** Requests the notification permission, and reads it again after each return from Settings. */
export function useAlertPermission(): PermissionStatus {
  const { notifications, crashReports } = useServices();
  const [permission, setPermission] =
    useState<PermissionStatus>('undetermined');

  useEffect(() => {
    notifications
      .getPermission()
      .then(status =>
        status === 'undetermined' ? notifications.requestPermission() : status,
      )
      .then(setPermission, crashReports.recordError);

    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        notifications
          .getPermission()
          .then(setPermission, crashReports.recordError);
      }
    });
    return () => subscription.remove();
  }, [notifications, crashReports]);

  return permission;
}
