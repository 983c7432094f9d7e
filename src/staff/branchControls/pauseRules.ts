import type { Branch, Instant } from '../../api';
import { toBerlinTime } from '../../i18n/berlinTime';

/** Minutes, or the rest of the day. */
export const pauseDurations = [30, 60, 'restOfDay'] as const;
export type PauseDuration = (typeof pauseDurations)[number];

/** The rest of the day ends at midnight, or at closing time if the branch is open past midnight. */
export function calculatePauseEnd(
  duration: PauseDuration,
  { closesAt }: Pick<Branch, 'closesAt'>,
  nowMs = Date.now(),
): Instant {
  const now = toBerlinTime(nowMs).startOf('minute');
  if (duration !== 'restOfDay') {
    return now.add(duration, 'minutes').toISOString();
  }
  const midnight = now.add(1, 'day').startOf('day');
  return closesAt && midnight.isBefore(closesAt)
    ? closesAt
    : midnight.toISOString();
}
