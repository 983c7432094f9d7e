import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { showErrorToast, showToast } from '../Toast';
import { useDisclosure } from '../useDisclosure';

export interface Deletion {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  /** Resolves to the success message, or rejects with the request's error. */
  onDelete: () => Promise<string>;
}

export function DeleteButton({
  label,
  confirmTitle,
  confirmMessage,
  onDelete,
  onDeleted,
}: Deletion & { onDeleted?: () => void }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    try {
      showToast(await onDelete());
      onDeleted?.();
    } catch (error) {
      showErrorToast(error);
    }
    setIsDeleting(false);
    dialog.close();
  }

  return (
    <>
      <Button
        label={label}
        variant="dangerLink"
        size="medium"
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        icon="trash-outline"
        title={confirmTitle}
        message={confirmMessage}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={isDeleting}
        onConfirm={confirmDeletion}
        onCancel={dialog.close}
      />
    </>
  );
}
