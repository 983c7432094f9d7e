import { useState } from 'react';
import type { LocalDate } from '../../api';
import type { QueueFilter } from './queueRules';

/**
 * Holds the selected filter. It returns to `today` when the date changes, and from `new` when the
 * last order is answered, so that an unattended device never hides the orders that are due next.
 */
export function useQueueFilter(
  today: LocalDate,
  isEveryOrderAnswered: boolean,
): [QueueFilter, (filter: QueueFilter) => void] {
  const [selection, setSelection] = useState<{
    filter: QueueFilter;
    date: LocalDate;
  }>();
  if (selection?.filter === 'new' && isEveryOrderAnswered) {
    setSelection(undefined);
  }
  return [
    selection?.date === today ? selection.filter : 'today',
    filter => setSelection({ filter, date: today }),
  ];
}
