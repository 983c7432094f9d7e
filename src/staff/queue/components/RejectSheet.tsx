import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  limits,
  useRejectOrderMutation,
  type RefundRequest,
  type StaffOrder,
} from '../../../api';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { getErrorText } from '../../../components/errorText';
import { FormTextField } from '../../../components/form/FormTextField';
import { createLengthValidator } from '../../../components/form/validators';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../i18n/formatters';
import { useAppDispatch } from '../../../store/hooks';
import { reportRefund } from '../orderThunks';
import type { OrderDisclosure } from '../useOrderDisclosure';

const validateReason = createLengthValidator(limits.Reason);

export function RejectSheet({
  disclosure,
}: {
  disclosure: OrderDisclosure;
}): ReactNode {
  const { t } = useTranslation();
  const { isOpen, close, value: order } = disclosure;
  return (
    order && (
      <Sheet
        isOpen={isOpen}
        onClose={close}
        title={t('queue.reject.title', { number: order.orderNumber })}
      >
        <RejectForm key={order.id} order={order} onRejected={close} />
      </Sheet>
    )
  );
}

function RejectForm({
  order,
  onRejected,
}: {
  order: StaffOrder;
  onRejected: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const dispatch = useAppDispatch();
  const [rejectOrder, { error, isLoading }] = useRejectOrderMutation();
  const form = useForm<RefundRequest>({ defaultValues: { reason: '' } });
  const typedReason = useWatch({ control: form.control, name: 'reason' });
  const presetReasons = Object.values(
    t('queue.reject.presets', { returnObjects: true }),
  );

  async function submitReason({ reason }: RefundRequest): Promise<void> {
    const { data } = await rejectOrder({
      id: order.id,
      refundRequest: { reason: reason.trim() },
    });
    if (data) {
      onRejected();
      dispatch(
        reportRefund(
          data,
          t('queue.reject.done', { number: order.orderNumber }),
        ),
      );
    }
  }

  return (
    <>
      <ChipGroup>
        {presetReasons.map(reason => (
          <Chip
            key={reason}
            role="radio"
            label={reason}
            isSelected={reason === typedReason}
            onPress={() =>
              form.setValue('reason', reason, { shouldValidate: true })
            }
          />
        ))}
      </ChipGroup>
      <FormTextField
        form={form}
        name="reason"
        label={t('queue.reject.reason')}
        hint={t('queue.reject.reasonHint')}
        validate={validateReason}
        enterKeyHint="done"
      />
      {error && <Notice tone="danger" message={getErrorText(error)} />}
      <Button
        label={t('queue.reject.confirm', {
          amount: formatPrice(order.totalCents - order.refundedCents),
        })}
        variant="danger"
        isBusy={isLoading}
        onPress={form.handleSubmit(submitReason)}
      />
    </>
  );
}
