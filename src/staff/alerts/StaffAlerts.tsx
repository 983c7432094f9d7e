import type { ReactNode } from 'react';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { useServerEvents } from '../../store/useServerEvents';
import { useQueue } from '../queue/useQueue';
import { selectStaffBranchId } from '../selectStaffBranchId';
import { useAlertPress } from './useAlertPress';
import { useHasStaffSessionExpired } from './useHasStaffSessionExpired';
import { useKeepAwake } from './useKeepAwake';
import { useNewOrderAlerts } from './useNewOrderAlerts';
import { useOutageAlert } from './useOutageAlert';
import { useUnansweredOrders } from './useUnansweredOrders';

/** Mounted beside the navigators, so that it runs on every screen. */
export function StaffAlerts(): ReactNode {
  const branchId = useAppSelector(selectStaffBranchId);
  const hasSessionExpired = useHasStaffSessionExpired();
  if (branchId !== undefined) {
    return <BranchAlerts key={branchId} branchId={branchId} />;
  }
  return hasSessionExpired && <SessionExpiryAlert />;
}

function SessionExpiryAlert(): ReactNode {
  useOutageAlert('session');
  useKeepAwake();
  return null;
}

function BranchAlerts({ branchId }: { branchId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isCustomerView = useAppSelector(state => state.settings.isCustomerView);
  const unansweredOrders = useUnansweredOrders(branchId);
  const queueQuery = useQueue(branchId);
  const isOffline = useAppSelector(selectIsOffline);

  function openQueue(): void {
    if (isCustomerView) {
      dispatch(settingsChanged({ isCustomerView: false }));
    } else {
      navigation.navigate('StaffTabs', { screen: 'QueueTab' }, { pop: true });
    }
  }

  // RTK Query delays the event's invalidation while any request is pending, such as an upload.
  useServerEvents(({ type }) => {
    if (type === 'order_received') {
      void queueQuery.refetch();
    }
  });
  useNewOrderAlerts(unansweredOrders);
  // A closed socket alone is no outage, because polling still finds new orders.
  useOutageAlert('connection', isOffline || queueQuery.error !== undefined);
  useAlertPress(openQueue);
  useKeepAwake();
  return null;
}
