import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  limits,
  useRefundOrderMutation,
  type RefundRequest,
  type StaffOrder,
} from '../../../api';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import type { MutationResult } from '../../../components/form/types';
import { createLengthValidator } from '../../../components/form/validators';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import type { Disclosure } from '../../../components/useDisclosure';
import { useFormatters } from '../../../i18n/formatters';

const validateReason = createLengthValidator(limits.Reason);

export function RefundSheet({
  order,
  sheet,
}: {
  order: StaffOrder;
  sheet: Disclosure;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const form = useForm<RefundRequest>({ defaultValues: { reason: '' } });
  const [refundOrder] = useRefundOrderMutation();
  const amount = formatPrice(order.totalCents - order.refundedCents);

  async function submitRefund({
    reason,
  }: RefundRequest): Promise<MutationResult> {
    const result = await refundOrder({
      id: order.id,
      refundRequest: { reason: reason.trim() },
    });
    if (result.data?.isRefundPending) {
      showToast(t('support.refund.pending'), 'info');
    } else if (result.data) {
      showToast(t('support.refund.done', { amount }));
    }
    return result;
  }

  return (
    <FormSheet
      // After a lost response, only the refetched `order` shows that the refund was made.
      isOpen={sheet.isOpen && order.allowedActions.includes('refund')}
      onClose={sheet.close}
      title={t('support.refund.title')}
      form={form}
      onSubmit={submitRefund}
      submitLabel={t('support.refund.confirm', { amount })}
      submitVariant="danger"
    >
      {() => (
        <>
          <Text color="textSecondary">{t('support.refund.message')}</Text>
          <FormTextField
            form={form}
            name="reason"
            validate={validateReason}
            label={t('support.refund.reason')}
            hint={t('support.refund.reasonHint')}
            enterKeyHint="done"
          />
        </>
      )}
    </FormSheet>
  );
}
