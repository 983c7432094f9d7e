import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation, type Profile } from '../../api';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { showErrorToast } from '../../components/Toast';
import { Toggle } from '../../components/Toggle';
import { useNotificationPermission } from '../../services/useNotificationPermission';

export function NotificationsRow({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission, openSettings } =
    useNotificationPermission();
  const [updateProfile, { isLoading, originalArgs }] =
    useUpdateProfileMutation();
  const pendingValue = isLoading
    ? originalArgs?.profilePatch.pushEnabled
    : undefined;
  const isEnabled = pendingValue ?? profile.pushEnabled;

  async function changeSetting(pushEnabled: boolean): Promise<void> {
    const { error } = await updateProfile({ profilePatch: { pushEnabled } });
    if (error) {
      showErrorToast(error);
    } else if (pushEnabled) {
      await requestPermission();
    }
  }

  return (
    <>
      <ListRow
        icon="notifications-outline"
        title={t('profile.notifications.title')}
        trailing={
          <Toggle
            label={t('profile.notifications.title')}
            value={isEnabled}
            onChange={changeSetting}
          />
        }
      />
      {isEnabled && permission === 'denied' && (
        <Column padding="md">
          <Notice
            tone="warning"
            message={t('profile.notifications.denied')}
            action={{
              label: t('profile.notifications.openSettings'),
              onPress: openSettings,
            }}
          />
        </Column>
      )}
    </>
  );
}
