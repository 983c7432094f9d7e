import type { LocalDate } from '../../api';
import { toBerlinDate, toBerlinTime } from '../../i18n/berlinTime';

export const daysPerWeek = 7;

/** Returns the weeks that touch the month of `date`, each from Monday to Sunday. */
export function listCalendarWeeks(date: LocalDate): LocalDate[][] {
  const monthStart = toBerlinTime(date).startOf('month');
  const firstMonday = monthStart.clone().startOf('isoWeek');
  const dayCount = monthStart.isoWeekday() - 1 + monthStart.daysInMonth();
  return Array.from(
    { length: Math.ceil(dayCount / daysPerWeek) },
    (_week, weekIndex) =>
      Array.from({ length: daysPerWeek }, (_day, dayIndex) =>
        toBerlinDate(
          firstMonday.clone().add({ weeks: weekIndex, days: dayIndex }),
        ),
      ),
  );
}
