import type { AppThunk, RootState } from '../store/createStore';
import {
  quantityChanged,
  selectCartLines,
  type CartLine,
} from '../store/slices/cartSlice';

function findItemLines(state: RootState, itemId: string): CartLine[] {
  return selectCartLines(state).filter(line => line.item.id === itemId);
}

/** Sums the item's lines, which differ in their notes. */
export function selectItemQuantity(state: RootState, itemId: string): number {
  return findItemLines(state, itemId).reduce((sum, { qty }) => sum + qty, 0);
}

/** Prefers the line without a note, so that a typed note is removed last. */
export function removeItemUnit(itemId: string): AppThunk {
  return (dispatch, getState) => {
    const lines = findItemLines(getState(), itemId);
    const line = lines.find(({ note }) => note === '') ?? lines.at(-1);
    if (line) {
      dispatch(quantityChanged({ key: line.key, qty: line.qty - 1 }));
    }
  };
}
