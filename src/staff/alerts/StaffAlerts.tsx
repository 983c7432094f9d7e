import type { ReactNode } from 'react';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { useServerEvents } from '../../store/useServerEvents';
import { useQueue } from '../queue/useQueue';
import { selectStaffBranchId } from '../selectStaffBranchId';
import { useAlertPress } from './useAlertPress';
import { useKeepAwake } from './useKeepAwake';
import { useNewOrderAlerts } from './useNewOrderAlerts';
import { useUnansweredOrders } from './useUnansweredOrders';

/** Mounted beside the navigators, so that it runs on every screen while a staff member is signed in. */
export function StaffAlerts(): ReactNode {
  const branchId = useAppSelector(selectStaffBranchId);
  return (
    branchId !== undefined && (
      <BranchAlerts key={branchId} branchId={branchId} />
    )
  );
}

function BranchAlerts({ branchId }: { branchId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const isCustomerView = useAppSelector(state => state.settings.isCustomerView);
  const unansweredOrders = useUnansweredOrders(branchId);
  const queueQuery = useQueue(branchId);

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
  useAlertPress(openQueue);
  useKeepAwake();
  return null;
}
