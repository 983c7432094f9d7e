import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toast';
import type { OrderDisclosure } from '../useOrderDisclosure';
import { StatusChangeDialog } from './StatusChangeDialog';

export function NotCollectedDialog({
  disclosure,
}: {
  disclosure: OrderDisclosure;
}): ReactNode {
  const { t } = useTranslation();
  if (!disclosure.value) {
    return null;
  }
  const { id, orderNumber: number } = disclosure.value;
  return (
    <StatusChangeDialog
      isOpen={disclosure.isOpen}
      orderId={id}
      action="not_collected"
      icon="time-outline"
      title={t('queue.notCollected.title', { number })}
      message={t('queue.notCollected.message')}
      confirmLabel={t('queue.notCollected.confirm')}
      isDestructive
      onClose={disclosure.close}
      onChanged={() => showToast(t('queue.notCollected.done', { number }))}
    />
  );
}
