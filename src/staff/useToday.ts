import type { LocalDate } from '../api';
import { useNow } from '../components/useNow';
import { toBerlinDate } from '../i18n/berlinTime';

/** Returns the current Berlin date, which changes at midnight on a screen that stays open. */
export function useToday(): LocalDate {
  return toBerlinDate(useNow());
}
