import type {
  FieldPathByValue,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import type { RequestError } from '../../api';

export interface FormFieldProps<Values extends FieldValues, Value> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

export interface FieldOption<Value> {
  value: Value;
  label: string;
}

export interface MutationResult {
  error?: RequestError;
}
