import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../auth/components/SignInPrompt';

export function OrdersSignInPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignInPrompt
      illustration="receipt"
      title={t('orders.list.guestTitle')}
      message={t('orders.list.guestMessage')}
    />
  );
}
