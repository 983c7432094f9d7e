import { listCalendarWeeks } from './calendarWeeks';

it.each([
  ['2027-02-10', '2027-02-01', '2027-02-28'],
  ['2027-08-31', '2027-07-26', '2027-09-05'],
  ['2027-10-01', '2027-09-27', '2027-10-31'],
])('spans the month of %s from %s to %s', (date, firstMonday, lastSunday) => {
  const dates = listCalendarWeeks(date).flat();

  expect([dates[0], dates.at(-1)]).toEqual([firstMonday, lastSunday]);
});
