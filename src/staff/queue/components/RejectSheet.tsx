import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits, type RefundRequest } from '../../../api';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { createLengthValidator } from '../../../components/form/validators';
import { useFormatters } from '../../../i18n/formatters';
import { useAppDispatch } from '../../../store/hooks';
import { rejectOrder } from '../orderThunks';
import type { OrderOverlayProps } from '../useOrderDisclosure';

const validateReason = createLengthValidator(limits.Reason);

export function RejectSheet({
  order,
  ...sheetProps
}: OrderOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const dispatch = useAppDispatch();
  const form = useForm<RefundRequest>({ defaultValues: { reason: '' } });
  const typedReason = useWatch({ control: form.control, name: 'reason' });
  const presetReasons = Object.values(
    t('queue.reject.presets', { returnObjects: true }),
  );
  const successMessage = t('queue.reject.done', { number: order.orderNumber });

  return (
    <FormSheet
      {...sheetProps}
      title={t('queue.reject.title', { number: order.orderNumber })}
      form={form}
      submitLabel={t('queue.reject.confirm', {
        amount: formatPrice(order.totalCents - order.refundedCents),
      })}
      submitVariant="danger"
      onSubmit={({ reason }) =>
        dispatch(rejectOrder(order.id, reason.trim(), successMessage))
      }
    >
      {() => (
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
            placeholder={t('queue.reject.reasonPlaceholder')}
            hint={t('queue.reject.reasonHint')}
            validate={validateReason}
            enterKeyHint="done"
          />
        </>
      )}
    </FormSheet>
  );
}
