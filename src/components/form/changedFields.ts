import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Returns the request fields that were edited since the form opened. Sending the others would undo
 * changes made in the meantime, such as a colleague's new allergen or a redemption's lower stock.
 */
export function getChangedFields<
  Values extends FieldValues,
  Fields extends object,
>(
  form: UseFormReturn<Values>,
  toFields: (values: Values) => Fields,
): Partial<Fields> {
  const initialFields = toFields(form.formState.defaultValues as Values);
  const changedEntries = Object.entries(toFields(form.getValues())).filter(
    ([name, value]) =>
      JSON.stringify(value) !==
      JSON.stringify(initialFields[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
