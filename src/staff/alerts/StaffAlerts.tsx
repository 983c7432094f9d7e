import { useMemo, type ReactNode } from 'react';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { isUnanswered } from '../queue/queueRules';
import { useQueue } from '../queue/useQueue';
import { selectStaffBranchId } from '../selectStaffBranchId';
import { useAlertPress } from './useAlertPress';
import { useKeepAwake } from './useKeepAwake';
import { useNewOrderAlerts } from './useNewOrderAlerts';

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
  // The queue is the source, because events sent while the socket was closed are lost.
  const { data: orders } = useQueue(branchId);
  const unansweredOrders = useMemo(
    () => orders?.filter(isUnanswered) ?? [],
    [orders],
  );

  function openQueue(): void {
    if (isCustomerView) {
      dispatch(settingsChanged({ isCustomerView: false }));
    } else {
      navigation.navigate('StaffTabs', { screen: 'QueueTab' }, { pop: true });
    }
  }

  useNewOrderAlerts(unansweredOrders);
  useAlertPress(openQueue);
  useKeepAwake();
  return null;
}
