import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import type { FormFieldProps } from './types';

export function FormToggleField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FormFieldProps<Values, boolean>): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  return (
    <Row gap="md">
      <Column fill gap="xxs">
        <Text variant="label">{label}</Text>
        {hint !== undefined && <Text color="textSecondary">{hint}</Text>}
      </Column>
      <Toggle label={label} value={value} onChange={onChange} />
    </Row>
  );
}
