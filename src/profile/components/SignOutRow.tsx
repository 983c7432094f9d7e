import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../api';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useDisclosure } from '../../components/useDisclosure';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';

export function SignOutRow({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDisclosure();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut(): void {
    setIsSigningOut(true);
    void dispatch(signOut());
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('auth.signOut')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        icon="log-out-outline"
        title={t('profile.signOut.title')}
        message={t(
          role === 'staff'
            ? 'profile.signOut.staffMessage'
            : 'profile.signOut.message',
        )}
        confirmLabel={t('auth.signOut')}
        isBusy={isSigningOut}
        onConfirm={confirmSignOut}
        onCancel={dialog.close}
      />
    </>
  );
}
