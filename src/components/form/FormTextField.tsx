import { useRef, type ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '../TextField';
import { FocusTarget } from './FormContent';
import type { Validator } from './validators';

export interface FormTextFieldProps<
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
  const inputRef = useRef<TextInput>(null);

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
    <FocusTarget ref={ref} inputRef={inputRef}>
      <TextField
        ref={inputRef}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        {...nextFieldProps}
        {...props}
      />
    </FocusTarget>
  );
}
