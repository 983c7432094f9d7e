import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before unsaved input is lost. */
export function DiscardDialog({
  isOpen,
  onDiscard,
  onClose,
}: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon="create-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
      onCancel={onClose}
    />
  );
}
