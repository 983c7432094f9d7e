import type { HoursOverride, LocalDate, OpeningRanges } from '../../api';
import { toBerlinDate, toBerlinTime } from '../../i18n/berlinTime';

/** The `maxItems` of `hoursOverrides` in the API. */
export const maxOverrideCount = 100;

/** Consecutive dates whose overrides have the same ranges, such as annual leave. */
export interface OverridePeriod {
  firstDate: LocalDate;
  lastDate: LocalDate;
  dates: LocalDate[];
  ranges: OpeningRanges;
}

interface OverrideChange {
  removedDates?: LocalDate[];
  addedOverrides?: HoursOverride[];
}

function getPreviousDate(date: LocalDate): LocalDate {
  return toBerlinDate(toBerlinTime(date).subtract(1, 'day'));
}

/** Merges the overrides from `today` on into periods, in date order. */
export function listUpcomingPeriods(
  overrides: HoursOverride[],
  today: LocalDate,
): OverridePeriod[] {
  const upcomingOverrides = overrides
    .filter(({ date }) => date >= today)
    .sort((first, second) => first.date.localeCompare(second.date));
  const periods: OverridePeriod[] = [];
  for (const { date, ranges } of upcomingOverrides) {
    const period = periods.at(-1);
    if (
      period?.lastDate === getPreviousDate(date) &&
      period.ranges.join() === ranges.join()
    ) {
      period.lastDate = date;
      period.dates.push(date);
    } else {
      periods.push({ firstDate: date, lastDate: date, dates: [date], ranges });
    }
  }
  return periods;
}

/** Also drops past overrides. Yesterday's stays, because its range can continue after midnight. */
export function applyOverrideChange(
  overrides: HoursOverride[],
  { removedDates = [], addedOverrides = [] }: OverrideChange,
  today: LocalDate,
): HoursOverride[] {
  const yesterday = getPreviousDate(today);
  const replacedDates = [
    ...removedDates,
    ...addedOverrides.map(({ date }) => date),
  ];
  return [
    ...overrides.filter(
      ({ date }) => date >= yesterday && !replacedDates.includes(date),
    ),
    ...addedOverrides,
  ];
}
