import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../api';
import { FormSection } from '../../../components/form/FormSection';
import { FormSegmentedField } from '../../../components/form/FormSegmentedField';
import { FormTextField } from '../../../components/form/FormTextField';
import {
  createIntegerValidator,
  validateName,
} from '../../../components/form/validators';
import type { ItemValues } from '../itemValues';

const validateNetAmount = createIntegerValidator(limits.NetAmount);
const validateLeadTime = createIntegerValidator(limits.LeadTimeHours);

export function ItemDetailsSection({
  form,
}: {
  form: UseFormReturn<ItemValues>;
}): ReactNode {
  const { t } = useTranslation();
  const netUnit = useWatch({ control: form.control, name: 'netUnit' });
  return (
    <FormSection title={t('menuAdmin.item.detailsTitle')}>
      <FormTextField
        form={form}
        name="netAmount"
        isOptional
        validate={validateNetAmount}
        label={t('menuAdmin.item.netAmount')}
        hint={t('menuAdmin.item.netAmountHint')}
        inputMode="numeric"
        suffix={netUnit}
      />
      <FormSegmentedField
        form={form}
        name="netUnit"
        label={t('menuAdmin.item.netUnit')}
        options={[
          { value: 'g', label: t('menuAdmin.item.grams') },
          { value: 'ml', label: t('menuAdmin.item.millilitres') },
        ]}
      />
      <FormTextField
        form={form}
        name="countryOfOrigin"
        nextField="leadTimeHours"
        isOptional
        validate={validateName}
        label={t('menuAdmin.item.origin')}
        hint={t('menuAdmin.item.originHint')}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="leadTimeHours"
        isOptional
        validate={validateLeadTime}
        label={t('menuAdmin.item.leadTime')}
        hint={t('menuAdmin.item.leadTimeHint')}
        inputMode="numeric"
        suffix={t('menuAdmin.item.hours')}
      />
    </FormSection>
  );
}
