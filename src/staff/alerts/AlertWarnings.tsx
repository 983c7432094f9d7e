import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { useQueue } from '../queue/useQueue';
import { selectStaffBranchId } from '../selectStaffBranchId';
import { selectConnectionStatus } from './selectConnectionStatus';
import { useAlertPermission } from './useAlertPermission';

/** Names each reason why a new order could go unnoticed. */
export function AlertWarnings({ branchId }: { branchId: string }): ReactNode {
  const { t } = useTranslation();
  const isDisconnected =
    useAppSelector(selectConnectionStatus) === 'disconnected';
  const receivesAlerts = useAppSelector(selectStaffBranchId) !== undefined;
  const queueQuery = useQueue(branchId);
  const isQueueStale = Boolean(queueQuery.data && queueQuery.error);
  return (
    <>
      {isDisconnected && (
        <Warning tone="danger" message={t('queue.alerts.connectionLost')} />
      )}
      {!isDisconnected && isQueueStale && (
        <Warning
          tone="danger"
          message={t('queue.alerts.queueStale')}
          action={{ label: t('common.refresh'), onPress: queueQuery.refetch }}
        />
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
