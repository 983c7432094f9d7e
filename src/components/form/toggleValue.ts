/** Adds `value` to a selection, or removes it when it is already selected. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(selectedValue => selectedValue !== value)
    : [...values, value];
}
