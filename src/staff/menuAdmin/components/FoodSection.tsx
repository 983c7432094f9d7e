import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { enumValues } from '../../../api';
import { FormSection } from '../../../components/form/FormSection';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { capitalizeFirstLetter } from '../../../i18n/formatters';
import type { FoodValues } from '../foodValues';
import { DeclarationField } from './DeclarationField';

/** The food information of an item or component. It needs a `FormProvider`. */
export function FoodSection({
  description,
}: {
  description: string;
}): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<FoodValues>();
  return (
    <FormSection title={t('menuAdmin.food.title')} description={description}>
      <DeclarationField
        name="allergens"
        options={enumValues.Allergen.map(value => ({
          value,
          label: t(`food.allergen.${value}`),
        }))}
      />
      <DeclarationField
        name="additives"
        options={enumValues.Additive.map(value => ({
          value,
          label: t(`food.additive.${value}`),
        }))}
      />
      <FormSelectField
        form={form}
        name="diet"
        label={t('menuAdmin.food.diet')}
        options={enumValues.Diet.map(value => ({
          value,
          label: capitalizeFirstLetter(t(`food.diet.${value}`)),
        }))}
      />
    </FormSection>
  );
}
