import type {
  LocalDate,
  ProductionEntry,
  ProductionList,
  StaffOrder,
} from '../../api';
import { toBerlinDate, toBerlinTime } from '../../i18n/berlinTime';

const sections = ['items', 'components'] as const;

type ProductionListRow =
  | { type: 'header'; section: (typeof sections)[number] }
  | {
      type: 'entry';
      entry: ProductionEntry;
      isFirst: boolean;
      isLast: boolean;
    };

/** Returns `today`, the next date, and each later date on which one of `orders` is due. */
export function listProductionDates(
  orders: StaffOrder[],
  today: LocalDate,
): LocalDate[] {
  const tomorrow = toBerlinDate(toBerlinTime(today).add(1, 'day'));
  const laterDates = orders
    .map(order => toBerlinDate(order.dueAt))
    .filter(date => date > tomorrow);
  return [today, tomorrow, ...new Set(laterDates)];
}

export function buildProductionRows(list: ProductionList): ProductionListRow[] {
  return sections
    .filter(section => list[section].length > 0)
    .flatMap((section): ProductionListRow[] => [
      { type: 'header', section },
      ...list[section].map((entry, index, entries): ProductionListRow => ({
        type: 'entry',
        entry,
        isFirst: index === 0,
        isLast: index === entries.length - 1,
      })),
    ]);
}
