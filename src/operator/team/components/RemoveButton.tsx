import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { MutationResult } from '../../../components/form/types';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useDisclosure } from '../../../components/useDisclosure';
import { minTouchSize } from '../../../theme';

interface RemoveButtonProps {
  label: string;
  confirmMessage: string;
  confirmLabel: string;
  successMessage: string;
  onRemove: () => Promise<MutationResult>;
}

/** Takes away a member's or an invitation's access, after a confirmation. */
export function RemoveButton({
  label,
  confirmMessage,
  confirmLabel,
  successMessage,
  onRemove,
}: RemoveButtonProps): ReactNode {
  const dialog = useDisclosure();
  const [isRemoving, setIsRemoving] = useState(false);

  async function confirmRemoval(): Promise<void> {
    // The row unmounts once it is removed, so its dialog closes before the request.
    dialog.close();
    setIsRemoving(true);
    const { error } = await onRemove();
    setIsRemoving(false);
    if (error) {
      showErrorToast(error);
    } else {
      showToast(successMessage);
    }
  }

  return (
    <>
      {isRemoving ? (
        <Spinner style={styles.spinner} />
      ) : (
        <IconButton
          icon="trash-outline"
          variant="subtle"
          label={label}
          onPress={dialog.open}
        />
      )}
      <ConfirmDialog
        isOpen={dialog.isOpen}
        icon="person-remove-outline"
        title={`${label}?`}
        message={confirmMessage}
        confirmLabel={confirmLabel}
        isDestructive
        onConfirm={confirmRemoval}
        onCancel={dialog.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: minTouchSize },
});
