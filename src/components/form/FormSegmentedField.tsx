import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field } from '../Field';
import { SegmentedControl } from '../SegmentedControl';
import type { FieldOption, FormFieldProps } from './types';

export function FormSegmentedField<Values extends FieldValues>({
  form,
  name,
  options,
  ...fieldProps
}: FormFieldProps<Values, string | number> & {
  options: FieldOption<string | number>[];
}): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  return (
    <Field {...fieldProps}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </Field>
  );
}
