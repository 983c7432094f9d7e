import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { selectStaffBranchId } from '../selectStaffBranchId';
import { selectConnectionStatus } from './selectConnectionStatus';
import { useAlertPermission } from './useAlertPermission';

/** Names each reason why a new order could go unnoticed. */
export function AlertWarnings(): ReactNode {
  const { t } = useTranslation();
  const isDisconnected =
    useAppSelector(selectConnectionStatus) === 'disconnected';
  const receivesAlerts = useAppSelector(selectStaffBranchId) !== undefined;
  return (
    <>
      {isDisconnected && (
        <Warning tone="danger" message={t('queue.alerts.connectionLost')} />
      )}
      {receivesAlerts && <PermissionWarning />}
    </>
  );
}

function PermissionWarning(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  return (
    useAlertPermission() === 'denied' && (
      <Warning
        tone="warning"
        icon="notifications-off"
        message={t('queue.alerts.permissionDenied')}
        action={{
          label: t('queue.alerts.openSettings'),
          onPress: notifications.openSettings,
        }}
      />
    )
  );
}

function Warning(props: ComponentProps<typeof Notice>): ReactNode {
  return (
    <View style={styles.warning}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
});
