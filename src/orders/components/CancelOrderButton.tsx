import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  api,
  getErrorCode,
  useCancelOrderMutation,
  type Order,
} from '../../api';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { getErrorText } from '../../components/errorText';
import { Notice } from '../../components/Notice';
import { showErrorToast } from '../../components/Toast';
import { useDisclosure } from '../../components/useDisclosure';
import { useFormatters } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';

/** Shows its button only while the server allows the customer to cancel. */
export function CancelOrderButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const dialog = useDisclosure();
  const [sendCancellation, { error, isLoading }] = useCancelOrderMutation();
  const canCancel = order.allowedActions.includes('cancel');

  async function cancelOrder(): Promise<void> {
    const result = await sendCancellation({ id: order.id });
    dialog.close();
    if (result.data) {
      await dispatch(
        api.util.upsertQueryData('getOrder', { id: order.id }, result.data),
      );
    } else if (getErrorCode(result.error) !== 'refund_failed') {
      showErrorToast(result.error);
    }
  }

  return (
    <>
      {canCancel && getErrorCode(error) === 'refund_failed' && (
        <Notice tone="danger" message={getErrorText(error)} />
      )}
      {canCancel && (
        <Button
          label={t('orders.cancel.label')}
          variant="dangerLink"
          disabled={isOffline}
          onPress={dialog.open}
        />
      )}
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen}
        isBusy={isLoading}
        icon="arrow-undo-outline"
        title={t('orders.cancel.title')}
        message={t('orders.cancel.message', {
          amount: formatPrice(order.totalCents - order.refundedCents),
        })}
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        onConfirm={cancelOrder}
        onCancel={dialog.close}
      />
    </>
  );
}
