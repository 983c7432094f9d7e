import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  limits,
  useRefundOrderMutation,
  type RefundRequest,
  type StaffOrder,
} from '../../../api';
import { Button } from '../../../components/Button';
import { getErrorText } from '../../../components/errorText';
import { FormTextField } from '../../../components/form/FormTextField';
import { createLengthValidator } from '../../../components/form/validators';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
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
  const [refundOrder, { error, isLoading }] = useRefundOrderMutation();
  const amount = formatPrice(order.totalCents - order.refundedCents);

  async function submitRefund({ reason }: RefundRequest): Promise<void> {
    const { data } = await refundOrder({
      id: order.id,
      refundRequest: { reason: reason.trim() },
    });
    if (!data) {
      return;
    }
    sheet.close();
    if (data.isRefundPending) {
      showToast(t('support.refund.pending'), 'info');
    } else {
      showToast(t('support.refund.done', { amount }));
    }
  }

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('support.refund.title')}
      footer={
        <Button
          label={t('support.refund.confirm', { amount })}
          variant="danger"
          isBusy={isLoading}
          onPress={form.handleSubmit(submitRefund)}
        />
      }
    >
      <Text color="textSecondary">{t('support.refund.message')}</Text>
      <FormTextField
        form={form}
        name="reason"
        validate={validateReason}
        label={t('support.refund.reason')}
        hint={t('support.refund.reasonHint')}
        enterKeyHint="done"
      />
      {error && <Notice tone="danger" message={getErrorText(error)} />}
    </Sheet>
  );
}
