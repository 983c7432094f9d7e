import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Button } from '../../../components/Button';
import { showErrorToast } from '../../../components/Toast';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useAppDispatch } from '../../../store/hooks';
import {
  needsConfirmation,
  type OrderCardHandlers,
  type StepAction,
} from '../orderActions';
import { changeOrderStatus } from '../orderThunks';
import { useHasNewStatus } from '../useHasNewStatus';

interface NextStepButtonProps {
  order: StaffOrder;
  action: StepAction;
  handlers: OrderCardHandlers;
  style: StyleProp<ViewStyle>;
}

/** It is briefly disabled after a status change, so that a tap meant for the previous step takes none. */
export function NextStepButton({
  order,
  action,
  handlers,
  style,
}: NextStepButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const hasNewStatus = useHasNewStatus(order);
  // An id and not a boolean, because the list recycles this component for other orders.
  const [pendingOrderId, setPendingOrderId] = useState<string>();

  async function sendAction(): Promise<void> {
    setPendingOrderId(order.id);
    const { error } = await dispatch(changeOrderStatus(order.id, action));
    setPendingOrderId(undefined);
    if (error) {
      showErrorToast(error);
    }
  }

  async function takeStep(): Promise<void> {
    if (handlers.isDoubleTap()) {
      return;
    }
    if (action === 'collect') {
      navigation.navigate('Handover', {
        branchId: order.branchId,
        orderId: order.id,
      });
    } else if (
      action !== 'accept' &&
      needsConfirmation({ order, action }, Date.now())
    ) {
      handlers.onConfirmChange({ order, action });
    } else {
      await sendAction();
    }
  }

  return (
    <Button
      label={
        hasNewStatus
          ? t(`common.orderStatus.${order.status}`)
          : t(`queue.action.${action}`)
      }
      icon={hasNewStatus ? 'checkmark' : undefined}
      variant={
        action === 'collect' || action === 'deliver' ? 'success' : 'primary'
      }
      isBusy={pendingOrderId === order.id}
      disabled={hasNewStatus}
      onPress={takeStep}
      style={style}
    />
  );
}
