import type { FieldOption } from './types';

export function toFieldOptions(
  records: { id: string; name: string }[] = [],
): FieldOption<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
