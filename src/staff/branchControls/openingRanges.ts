import type {
  ClockTime,
  OpeningHours,
  OpeningRange,
  OpeningRanges,
} from '../../api';
import { i18n } from '../../i18n';

export type ScheduleDay = keyof OpeningHours;

export const scheduleDays: ScheduleDay[] = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
  'holiday',
];

/** An opening range as it was typed. */
export interface RangeInput {
  open: string;
  close: string;
}

export type RangeProblems = Partial<
  Record<keyof RangeInput, 'time' | 'overlap'>
>;

const midnight = '00:00';

/** Reads a time such as "6", "630", "6.30", "06:30" or "6 Uhr". "24:00" becomes "00:00". */
export function parseClockTime(text: string): ClockTime | undefined {
  const [, hours, minutes = '00'] =
    /^(\d{1,2}?)(?:\s*[.,:h]?\s*(\d{2}))?\s*(?:uhr|h)?$/i.exec(text.trim()) ??
    [];
  if (hours === undefined || Number(minutes) > 59) {
    return undefined;
  }
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  if (time === '24:00') {
    return midnight;
  }
  return Number(hours) < 24 ? time : undefined;
}

function parseRange(input: RangeInput): [ClockTime, ClockTime] | undefined {
  const open = parseClockTime(input.open);
  const close = parseClockTime(input.close);
  return open && close ? [open, close] : undefined;
}

/** Reports whether the range continues after midnight. */
export function isOvernightRange(input: RangeInput): boolean {
  const [open = midnight, close = midnight] = parseRange(input) ?? [];
  return close <= open && close !== midnight;
}

/** Ignores the part of a range after midnight, which lies on another date than `time`. */
function containsTime(input: RangeInput, time: ClockTime): boolean {
  const range = parseRange(input);
  if (!range) {
    return false;
  }
  const [open, close] = range;
  return open <= time && (time < close || close <= open);
}

/** Returns the problems of each range, at that range's index. */
export function findRangeProblems(inputs: RangeInput[]): RangeProblems[] {
  return inputs.map((input, index) => {
    const problems: RangeProblems = {};
    const open = parseClockTime(input.open);
    const otherInputs = inputs.filter((_, otherIndex) => otherIndex !== index);
    if (!open) {
      problems.open = 'time';
    } else if (otherInputs.some(other => containsTime(other, open))) {
      problems.open = 'overlap';
    }
    if (!parseClockTime(input.close)) {
      problems.close = 'time';
    }
    return problems;
  });
}

export function areRangesValid(inputs: RangeInput[]): boolean {
  return findRangeProblems(inputs).every(({ open, close }) => !open && !close);
}

/** Converts inputs that `areRangesValid` has accepted, and sorts them by opening time. */
export function toOpeningRanges(inputs: RangeInput[]): OpeningRanges {
  return inputs
    .map(parseRange)
    .filter(range => range !== undefined)
    .sort(([firstOpen], [secondOpen]) => firstOpen.localeCompare(secondOpen));
}

export function toRangeInputs(ranges: OpeningRanges = []): RangeInput[] {
  return ranges.map(([open = '', close = '']) => ({ open, close }));
}

export function formatOpeningRange([open, close]: OpeningRange): string {
  return open === midnight && close === midnight
    ? i18n.t('branchControls.hours.allDay')
    : `${open}–${close}`;
}

export function setRangesOfDays(
  hours: OpeningHours,
  days: ScheduleDay[],
  ranges: OpeningRanges,
): OpeningHours {
  return { ...hours, ...Object.fromEntries(days.map(day => [day, ranges])) };
}
