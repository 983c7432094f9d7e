import type { MomentInput } from 'moment';
import { useTranslation } from 'react-i18next';
import type { Language } from '../api/generated';
import { countDaysFromNow, toBerlinTime } from './berlinTime';
import { i18n } from './index';

/** Every time is shown in Europe/Berlin, whatever the phone's zone. */
interface Formatters {
  /** "7,79 €" */
  formatPrice: (cents: number) => string;
  /** "1.250,5" */
  formatNumber: (value: number) => string;
  /** "06:45" */
  formatTime: (input: MomentInput) => string;
  /** "7. Jan.", with the year when it is not the current one. */
  formatDate: (input: MomentInput) => string;
  /** "heute", "morgen", "gestern" or "Do., 7. Jan." */
  formatDay: (input: MomentInput) => string;
  /** "heute, 06:45" */
  formatDayAndTime: (input: MomentInput) => string;
  /** "06:45" for today, and "morgen, 06:45" for another day. */
  formatShortDayAndTime: (input: MomentInput) => string;
  /** Formats with a moment pattern, such as `dddd`. */
  formatPattern: (input: MomentInput, pattern: string) => string;
}

const minusSign = '\u2212';
const datePatterns = { de: 'D. MMM', en: 'D MMM' };

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const priceFormat = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: 'EUR',
  });
  const numberFormat = new Intl.NumberFormat(language);
  const relativeDayNames = new Map([
    [-1, t('common.yesterday')],
    [0, t('common.today')],
    [1, t('common.tomorrow')],
  ]);

  function formatPattern(input: MomentInput, pattern: string): string {
    return toBerlinTime(input).locale(language).format(pattern);
  }

  function formatTime(input: MomentInput): string {
    return formatPattern(input, 'HH:mm');
  }

  function formatDate(input: MomentInput): string {
    const isCurrentYear = toBerlinTime(input).isSame(Date.now(), 'year');
    return formatPattern(
      input,
      datePatterns[language] + (isCurrentYear ? '' : ' YYYY'),
    );
  }

  function formatDay(input: MomentInput): string {
    return (
      relativeDayNames.get(countDaysFromNow(input, Date.now())) ??
      `${formatPattern(input, 'ddd')}, ${formatDate(input)}`
    );
  }

  function formatDayAndTime(input: MomentInput): string {
    return `${formatDay(input)}, ${formatTime(input)}`;
  }

  return {
    formatPrice: cents =>
      priceFormat.format(cents / 100).replace('-', minusSign),
    formatNumber: value => numberFormat.format(value),
    formatTime,
    formatDate,
    formatDay,
    formatDayAndTime,
    formatShortDayAndTime: input =>
      countDaysFromNow(input, Date.now()) === 0
        ? formatTime(input)
        : formatDayAndTime(input),
    formatPattern,
  };
}

export const formattersByLanguage: Record<Language, Formatters> = {
  de: createFormatters('de'),
  en: createFormatters('en'),
};

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormatters(): Formatters {
  return formattersByLanguage[useLanguage()];
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
