import type { HoursOverride, LocalDate } from '../../api';
import { toBerlinDate, toBerlinTime } from '../../i18n/berlinTime';

/** The `maxItems` of `hoursOverrides` in the API. */
export const maxOverrideCount = 100;

interface OverrideChange {
  removedDate?: LocalDate;
  addedOverrides?: HoursOverride[];
}

/** Also drops past overrides. Yesterday's stays, because its range can continue after midnight. */
export function applyOverrideChange(
  overrides: HoursOverride[],
  { removedDate, addedOverrides = [] }: OverrideChange,
  today: LocalDate,
): HoursOverride[] {
  const yesterday = toBerlinDate(toBerlinTime(today).subtract(1, 'day'));
  const replacedDates = [
    removedDate,
    ...addedOverrides.map(({ date }) => date),
  ];
  return [
    ...overrides.filter(
      ({ date }) => date >= yesterday && !replacedDates.includes(date),
    ),
    ...addedOverrides,
  ];
}
