import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { validateName, validatePhone, validatePostcode } from './validators';

type AddressFieldProps<Values extends FieldValues> = Omit<
  FormTextFieldProps<Values>,
  'label' | 'validate'
>;

export function StreetField<Values extends FieldValues>(
  props: AddressFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('addresses.street')}
      validate={validateName}
      autoCapitalize="words"
      {...props}
    />
  );
}

export function PostcodeField<Values extends FieldValues>(
  props: AddressFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('addresses.postcode')}
      validate={validatePostcode}
      inputMode="numeric"
      {...props}
    />
  );
}

export function CityField<Values extends FieldValues>(
  props: AddressFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('addresses.city')}
      validate={validateName}
      autoCapitalize="words"
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(
  props: AddressFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('addresses.phone')}
      validate={validatePhone}
      inputMode="tel"
      {...props}
    />
  );
}
