import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getErrorCode,
  getErrorDetails,
  useCheckVoucherMutation,
  useMarkVoucherUsedMutation,
} from '../../../api';
import { showErrorToast } from '../../../components/Toast';
import { useAttemptIds } from '../useAttemptIds';
import { CodeForm } from './CodeForm';
import { CodePrompt } from './CodePrompt';
import { VoucherResult } from './VoucherResult';

export function VoucherHandover({ branchId }: { branchId: string }): ReactNode {
  const { t } = useTranslation();
  const [checkVoucher, checkState] = useCheckVoucherMutation();
  const [markVoucherUsed, markState] = useMarkVoucherUsedMutation();
  const { getAttemptId, finishAttempt } = useAttemptIds();
  // The error carries the voucher when another device has used it since the check.
  const voucher =
    markState.data ??
    getErrorDetails(markState.error).voucher ??
    checkState.data;

  async function confirmUse(code: string): Promise<void> {
    const { error } = await markVoucherUsed({
      voucherUse: { code, branchId, attemptId: getAttemptId(code) },
    });
    if (!error) {
      finishAttempt(code);
    } else if (getErrorCode(error) !== 'voucher_already_used') {
      showErrorToast(error);
    }
  }

  function resetRequests(): void {
    checkState.reset();
    markState.reset();
  }

  return (
    <CodeForm
      label={t('handover.voucher.label')}
      prompt={
        <CodePrompt
          illustrationKey="gift-box"
          title={t('handover.voucher.prompt')}
          message={t('handover.voucher.hint')}
        />
      }
      isBusy={checkState.isLoading || markState.isLoading}
      error={checkState.error}
      result={
        voucher && (
          <VoucherResult voucher={voucher} isJustUsed={markState.isSuccess} />
        )
      }
      confirmation={
        voucher?.status === 'issued'
          ? {
              label: t('handover.voucher.markUsed'),
              onPress: () => confirmUse(voucher.code),
            }
          : undefined
      }
      onSubmit={code => checkVoucher({ codeEntry: { code } })}
      onReset={resetRequests}
    />
  );
}
