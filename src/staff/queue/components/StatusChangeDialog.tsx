import { useState, type ComponentProps, type ReactNode } from 'react';
import type { StaffOrder } from '../../../api';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { showErrorToast } from '../../../components/Toast';
import { useAppDispatch } from '../../../store/hooks';
import { changeOrderStatus, type StatusAction } from '../orderThunks';

interface StatusChangeDialogProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'isBusy' | 'onConfirm' | 'onCancel'
> {
  orderId: string;
  action: StatusAction;
  onClose: () => void;
  onChanged: (order: StaffOrder) => void;
}

/** Applies `action` to an order after a confirmation. */
export function StatusChangeDialog({
  orderId,
  action,
  onClose,
  onChanged,
  ...dialogProps
}: StatusChangeDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function applyAction(): Promise<void> {
    setIsBusy(true);
    const { data, error } = await dispatch(changeOrderStatus(orderId, action));
    setIsBusy(false);
    onClose();
    if (data) {
      onChanged(data);
    } else {
      showErrorToast(error);
    }
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isBusy={isBusy}
      onConfirm={applyAction}
      onCancel={onClose}
    />
  );
}
