import { useNow } from '../components/useNow';
import { toBerlinDate } from '../i18n/berlinTime';

/** Returns the Berlin date, in the format of `soldOutDate`. */
export function useToday(): string {
  return toBerlinDate(useNow());
}
