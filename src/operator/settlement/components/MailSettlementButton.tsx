import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMailSettlementMutation, type Month } from '../../../api';
import { Button } from '../../../components/Button';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/slices/sessionSlice';

export function MailSettlementButton({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation();
  const email = useAppSelector(selectProfile)?.email;
  const [mailSettlement, { isLoading }] = useMailSettlementMutation();

  async function sendMail(): Promise<void> {
    if (!email) {
      showToast(t('settlement.emailMissing'), 'danger');
      return;
    }
    const { error } = await mailSettlement({
      settlementMailRequest: { month },
    });
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t('settlement.mailed', { email }));
    }
  }

  return (
    <Button
      label={t('settlement.mail')}
      icon="mail-outline"
      isBusy={isLoading}
      onPress={sendMail}
    />
  );
}
