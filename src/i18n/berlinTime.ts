import type { Moment, MomentInput } from 'moment';
import moment from 'moment-timezone/moment-timezone';
import 'moment/locale/de';
import { packedZone } from './generatedTimeZone.json';

moment.tz.add(packedZone);

/** Converts an instant to Berlin time. A string without an offset is read as Berlin time. */
export function toBerlinTime(input: MomentInput): Moment {
  return moment.tz(input, 'Europe/Berlin');
}

/** Returns the Berlin calendar date of an instant, as YYYY-MM-DD. */
export function toBerlinDate(input: MomentInput): string {
  return toBerlinTime(input).format('YYYY-MM-DD');
}

/** Counts Berlin calendar days: 0 on the date of `nowMs`, 1 on the next date. */
export function countDaysFromNow(input: MomentInput, nowMs: number): number {
  return toBerlinTime(input)
    .startOf('day')
    .diff(toBerlinTime(nowMs).startOf('day'), 'days');
}
