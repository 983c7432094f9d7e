import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMailSettlementMutation, type Month } from '../../../api';
import { Button } from '../../../components/Button';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useDisclosure } from '../../../components/useDisclosure';
import { ContactSheet } from '../../../profile/components/ContactSheet';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/slices/sessionSlice';

export function MailSettlementButton({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation();
  const email = useAppSelector(selectProfile)?.email;
  const contactSheet = useDisclosure();
  const [mailSettlement, { isLoading }] = useMailSettlementMutation();

  async function sendMail(): Promise<void> {
    const { error } = await mailSettlement({
      settlementMailRequest: { month },
    });
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t('settlement.mailed'));
    }
  }

  return (
    <>
      <Button
        label={t('settlement.mail')}
        icon="mail-outline"
        isBusy={isLoading}
        onPress={email ? sendMail : contactSheet.open}
      />
      <ContactSheet
        isOpen={contactSheet.isOpen}
        onClose={contactSheet.close}
        onSaved={sendMail}
      />
    </>
  );
}
