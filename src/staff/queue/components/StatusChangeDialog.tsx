import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffOrder } from '../../../api';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { showErrorToast } from '../../../components/Toast';
import type { Disclosure } from '../../../components/useDisclosure';
import { useFormatters } from '../../../i18n/formatters';
import { useAppDispatch } from '../../../store/hooks';
import { actionIcons } from '../actionIcons';
import type { StatusChange } from '../orderActions';
import { formatCustomerName, getActionTextKey } from '../orderText';
import { changeOrderStatus } from '../orderThunks';

interface StatusChangeDialogProps {
  disclosure: Disclosure<StatusChange>;
  onChanged: (order: StaffOrder) => void;
}

/** Applies a status change after a confirmation. */
export function StatusChangeDialog({
  disclosure,
  onChanged,
}: StatusChangeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  if (!disclosure.value) {
    return null;
  }
  const { order, action } = disclosure.value;
  const textKey =
    `queue.confirmation.${getActionTextKey(order, action)}` as const;

  async function applyAction(): Promise<void> {
    setIsBusy(true);
    const { data, error } = await dispatch(changeOrderStatus(order.id, action));
    setIsBusy(false);
    disclosure.close();
    if (data) {
      onChanged(data);
    } else {
      showErrorToast(error);
    }
  }

  return (
    <ConfirmDialog
      isOpen={disclosure.isOpen}
      icon={actionIcons[action]}
      title={t(`${textKey}.title`, { number: order.orderNumber })}
      message={t(`${textKey}.message`, {
        name: formatCustomerName(order),
        time: formatDayAndTime(order.dueAt),
      })}
      confirmLabel={t(`${textKey}.confirm`)}
      isDestructive={action === 'not_collected'}
      isBusy={isBusy}
      onConfirm={applyAction}
      onCancel={disclosure.close}
    />
  );
}
