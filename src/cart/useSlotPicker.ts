import { useState } from 'react';
import {
  useListSlotsQuery,
  type QueryState,
  type QuoteRequest,
  type Slot,
  type SlotList,
} from '../api';
import { useNow } from '../components/useNow';
import { toBerlinDate } from '../i18n/berlinTime';

interface Selection {
  date?: string;
  dueAt?: string;
}

interface SlotPicker {
  /** Keeps the previous date's response while `isStale`, so that the date tiles stay mounted. */
  query: QueryState<SlotList>;
  isStale: boolean;
  selectedDate?: string;
  /** The slot that was tapped last. It can be one that has a `reason`. */
  selectedSlot?: Slot;
  /** Undefined returns to the cart's due time. */
  setSelection: (selection: Selection | undefined) => void;
}

function listUniqueIds(ids: string[]): string[] {
  return [...new Set(ids)];
}

export function useSlotPicker(
  { branchId, mode, dueAt: cartDueAt, lines }: QuoteRequest,
  isOpen: boolean,
): SlotPicker {
  const nowMs = useNow();
  const [selection, setSelection] = useState<Selection>();
  const cartSelection: Selection =
    cartDueAt && Date.parse(cartDueAt) > nowMs
      ? { date: toBerlinDate(cartDueAt), dueAt: cartDueAt }
      : {};
  const { date, dueAt } = selection ?? cartSelection;

  const query = useListSlotsQuery(
    {
      id: branchId,
      mode,
      date,
      itemIds: listUniqueIds(lines.map(line => line.itemId)),
      componentIds: listUniqueIds(
        lines.flatMap(line => line.componentIds ?? []),
      ),
    },
    { skip: !isOpen },
  );

  return {
    query,
    isStale: isOpen && query.currentData === undefined,
    selectedDate: date ?? query.data?.date,
    selectedSlot: query.currentData?.data.find(
      slot =>
        dueAt !== undefined && Date.parse(slot.dueAt) === Date.parse(dueAt),
    ),
    setSelection: change => setSelection(change && { date, ...change }),
  };
}
