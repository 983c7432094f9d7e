import type { FieldOption } from './types';

export function toFieldOptions(
  records: { id: string; name: string }[] = [],
): FieldOption<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

/** Returns the id to preselect when `records` has exactly one entry. */
export function getOnlyId(records: { id: string }[] = []): string | undefined {
  return records.length === 1 ? records[0]?.id : undefined;
}
