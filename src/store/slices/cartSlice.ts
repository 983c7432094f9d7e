import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { limits, type Component, type Item } from '../../api';
import { sessionEnded } from './sessionSlice';

/** A line holds copies of its menu entries, so it stays readable after they are deleted. */
export interface NewCartLine {
  item: Item;
  components: Component[];
  note: string;
  qty: number;
}

export interface CartLine extends NewCartLine {
  key: string;
}

export interface CartBranch {
  id: string;
  name: string;
}

interface CartState {
  branch: CartBranch | null;
  lines: CartLine[];
}

const initialState: CartState = { branch: null, lines: [] };

/** Lines with the same key are merged. */
export function createLineKey({
  item,
  components,
  note,
}: Omit<NewCartLine, 'qty'>): string {
  return JSON.stringify([item.id, components.map(({ id }) => id).sort(), note]);
}

export function calculateUnitCents({
  item,
  components,
}: Pick<NewCartLine, 'item' | 'components'>): number {
  return components.reduce(
    (sum, { priceCents }) => sum + priceCents,
    item.priceCents,
  );
}

function insertLine(lines: CartLine[], line: NewCartLine, index: number): void {
  const key = createLineKey(line);
  const existingLine = lines.find(candidate => candidate.key === key);
  if (existingLine) {
    existingLine.qty = Math.min(
      existingLine.qty + line.qty,
      limits.Quantity.maximum,
    );
  } else {
    lines.splice(index, 0, { ...line, key });
  }
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Discards the lines of another branch. */
    linesAdded(
      state,
      { payload }: PayloadAction<{ branch: CartBranch; lines: NewCartLine[] }>,
    ) {
      if (state.branch?.id !== payload.branch.id) {
        state.lines = [];
      }
      state.branch = { id: payload.branch.id, name: payload.branch.name };
      payload.lines.forEach(line =>
        insertLine(state.lines, line, state.lines.length),
      );
    },
    lineReplaced(
      state,
      { payload }: PayloadAction<{ key: string; line: NewCartLine }>,
    ) {
      const lineIndex = state.lines.findIndex(({ key }) => key === payload.key);
      if (lineIndex >= 0) {
        state.lines.splice(lineIndex, 1);
        insertLine(state.lines, payload.line, lineIndex);
      }
    },
    /** A `qty` of 0 removes the line. */
    quantityChanged(
      state,
      { payload }: PayloadAction<{ key: string; qty: number }>,
    ) {
      const line = state.lines.find(({ key }) => key === payload.key);
      if (line) {
        line.qty = payload.qty;
      }
      state.lines = state.lines.filter(({ qty }) => qty > 0);
    },
    cartCleared: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, { payload: reason }) =>
      reason === 'signed_out' ? initialState : state,
    );
  },
  selectors: {
    selectCartBranch: state => (state.lines.length > 0 ? state.branch : null),
    selectCartLines: state => state.lines,
    selectCartUnitCount: state =>
      state.lines.reduce((sum, { qty }) => sum + qty, 0),
    selectCartItemsCents: state =>
      state.lines.reduce(
        (sum, line) => sum + line.qty * calculateUnitCents(line),
        0,
      ),
  },
});

export const { linesAdded, lineReplaced, quantityChanged, cartCleared } =
  cartSlice.actions;
export const {
  selectCartBranch,
  selectCartLines,
  selectCartUnitCount,
  selectCartItemsCents,
} = cartSlice.selectors;
