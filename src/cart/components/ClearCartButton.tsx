import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { useDisclosure } from '../../components/useDisclosure';
import { useAppDispatch } from '../../store/hooks';
import { cartCleared } from '../../store/slices/cartSlice';

export function ClearCartButton({
  disabled,
}: {
  disabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDisclosure();
  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="subtle"
        label={t('cart.clear.label')}
        disabled={disabled}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isDestructive
        isOpen={dialog.isOpen}
        icon="trash-outline"
        title={t('cart.clear.title')}
        message={t('cart.clear.message')}
        confirmLabel={t('cart.clear.confirm')}
        onConfirm={() => dispatch(cartCleared())}
        onCancel={dialog.close}
      />
    </>
  );
}
