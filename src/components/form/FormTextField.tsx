import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../TextField';
import type { Validator } from './validators';

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  validate: Validator;
  /** The field that the return key moves to. */
  nextField?: FieldPath<Values>;
}

/** A text field of a form. It is required unless `isOptional`; trim its value before sending it. */
export function FormTextField<Values extends FieldValues>({
  form,
  name,
  validate,
  nextField,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();

  function validateText(text: string): string | undefined {
    if (text.trim() === '') {
      return props.isOptional ? undefined : t('common.validation.required');
    }
    return validate(text.trim());
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control: form.control,
    name,
    rules: { validate: validateText },
  });

  const nextFieldProps: Partial<TextFieldProps> | undefined = nextField && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...nextFieldProps}
      {...props}
    />
  );
}
