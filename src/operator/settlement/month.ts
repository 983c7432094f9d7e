import type { Month } from '../../api';
import { toBerlinTime } from '../../i18n/berlinTime';

export function toMonth(input: number | Month, monthOffset = 0): Month {
  return toBerlinTime(input).add(monthOffset, 'months').format('YYYY-MM');
}
