import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { StaffOrder } from '../../../api';
import { Button } from '../../../components/Button';
import { showErrorToast } from '../../../components/Toast';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useAppDispatch } from '../../../store/hooks';
import { changeOrderStatus } from '../orderThunks';
import type { StepAction } from '../queueRules';

const confirmationDurationMs = 500;

interface NextStepButtonProps {
  order: StaffOrder;
  step: StepAction;
  isDoubleTap: () => boolean;
  style: StyleProp<ViewStyle>;
}

/** After a step it shows the new status briefly and is disabled, so a late second tap takes no step. */
export function NextStepButton({
  order,
  step,
  isDoubleTap,
  style,
}: NextStepButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  // Both states identify their order, because the list recycles this component for other orders.
  const [pendingOrderId, setPendingOrderId] = useState<string>();
  const [confirmedOrder, setConfirmedOrder] = useState<StaffOrder>();

  useEffect(() => {
    if (!confirmedOrder) {
      return;
    }
    const timeout = setTimeout(
      () => setConfirmedOrder(undefined),
      confirmationDurationMs,
    );
    return () => clearTimeout(timeout);
  }, [confirmedOrder]);

  async function takeStep(): Promise<void> {
    if (isDoubleTap()) {
      return;
    }
    if (step === 'collect') {
      navigation.navigate('Handover', {
        branchId: order.branchId,
        orderId: order.id,
      });
      return;
    }
    setPendingOrderId(order.id);
    const { data, error } = await dispatch(changeOrderStatus(order.id, step));
    setPendingOrderId(undefined);
    setConfirmedOrder(data);
    if (error) {
      showErrorToast(error);
    }
  }

  const isConfirmed = confirmedOrder?.id === order.id;
  return (
    <Button
      label={
        isConfirmed
          ? t(`common.orderStatus.${confirmedOrder.status}`)
          : t(`queue.action.${step}`)
      }
      icon={isConfirmed ? 'checkmark' : undefined}
      variant={step === 'collect' || step === 'deliver' ? 'success' : 'primary'}
      isBusy={pendingOrderId === order.id}
      disabled={isConfirmed}
      onPress={takeStep}
      style={style}
    />
  );
}
