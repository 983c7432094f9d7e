import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import {
  api,
  type Component,
  type Item,
  type Menu,
  type OrderMode,
  type Problem,
} from '../../api';
import { attemptPaid } from './paymentSlice';
import { sessionEnded } from './sessionSlice';

/** A line holds copies of its menu entries, so it stays readable after they are deleted. */
export interface NewCartLine {
  item: Item;
  components: Component[];
  note: string;
  qty: number;
  /** The unit price that the customer last chose, present while today's price differs from it. */
  previousUnitCents?: number;
}

export interface CartLine extends NewCartLine {
  key: string;
  /** From the latest quote. It is stored so that the line stays flagged offline. */
  problem?: Problem;
}

export interface CartBranch {
  id: string;
  name: string;
}

interface Fulfillment {
  mode: OrderMode;
  /** Absent for a pickup as soon as possible. */
  dueAt?: string;
  addressId?: string;
}

interface CartState {
  branch: CartBranch | null;
  lines: CartLine[];
  fulfillment: Fulfillment;
}

const initialState: CartState = {
  branch: null,
  lines: [],
  fulfillment: { mode: 'pickup' },
};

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

export function findMenuItem(menu: Menu, itemId?: string): Item | undefined {
  return menu.categories
    .flatMap(category => category.items)
    .find(item => item.id === itemId);
}

export function findMenuComponent(
  menu: Menu,
  componentId: string,
): Component | undefined {
  return menu.componentGroups
    .flatMap(group => group.components)
    .find(component => component.id === componentId);
}

/** Sets `previousUnitCents` to `knownUnitCents`, or removes it when the line has that price. */
export function markPriceChange<Line extends NewCartLine>(
  line: Line,
  knownUnitCents: number,
): Line {
  const markedLine: Line = { ...line, previousUnitCents: knownUnitCents };
  if (calculateUnitCents(line) === knownUnitCents) {
    delete markedLine.previousUnitCents;
  }
  return markedLine;
}

function refreshLine(line: CartLine, menu: Menu): CartLine {
  return markPriceChange(
    {
      ...line,
      item: findMenuItem(menu, line.item.id) ?? line.item,
      components: line.components.map(
        component => findMenuComponent(menu, component.id) ?? component,
      ),
    },
    line.previousUnitCents ?? calculateUnitCents(line),
  );
}

function insertLine(lines: CartLine[], line: NewCartLine, index: number): void {
  const key = createLineKey(line);
  const existingLine = lines.find(candidate => candidate.key === key);
  if (existingLine) {
    existingLine.qty += line.qty;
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
      if (state.branch?.id !== payload.branch.id || state.lines.length === 0) {
        state.lines = [];
        state.fulfillment = initialState.fulfillment;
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
        const { item, components, note, qty } = payload.line;
        state.lines.splice(lineIndex, 1);
        insertLine(state.lines, { item, components, note, qty }, lineIndex);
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
    /** `payload` must come from a quote for the current lines, because it refers to them by index. */
    problemsReceived(state, { payload }: PayloadAction<Problem[]>) {
      state.lines.forEach((line, lineIndex) => {
        line.problem = payload.find(problem => problem.lineIndex === lineIndex);
      });
    },
    fulfillmentChanged(
      state,
      { payload }: PayloadAction<Partial<Fulfillment>>,
    ) {
      Object.assign(state.fulfillment, payload);
    },
    cartCleared: () => initialState,
  },
  extraReducers: builder => {
    builder
      .addCase(sessionEnded, (state, { payload: reason }) =>
        reason === 'signed_out' ? initialState : state,
      )
      // Units that were added while the payment was being checked stay in the cart.
      .addCase(attemptPaid, (state, { payload: { quantitiesByLineKey } }) => {
        for (const line of state.lines) {
          line.qty -= quantitiesByLineKey[line.key] ?? 0;
        }
        state.lines = state.lines.filter(({ qty }) => qty > 0);
      })
      .addMatcher(
        api.endpoints.getMenu.matchFulfilled,
        (state, { payload: menu }) => {
          if (menu.branchId !== state.branch?.id) {
            return;
          }
          const { lines } = current(state);
          state.lines = copyWithStructuralSharing(
            lines,
            lines.map(line => refreshLine(line, menu)),
          );
        },
      );
  },
  selectors: {
    selectCartBranch: state => (state.lines.length > 0 ? state.branch : null),
    selectCartLines: state => state.lines,
    selectFulfillment: state => state.fulfillment,
    selectCartUnitCount: state =>
      state.lines.reduce((sum, { qty }) => sum + qty, 0),
    selectCartItemsCents: state =>
      state.lines.reduce(
        (sum, line) => sum + line.qty * calculateUnitCents(line),
        0,
      ),
  },
});

export const {
  linesAdded,
  lineReplaced,
  quantityChanged,
  problemsReceived,
  fulfillmentChanged,
  cartCleared,
} = cartSlice.actions;
export const {
  selectCartBranch,
  selectCartLines,
  selectFulfillment,
  selectCartUnitCount,
  selectCartItemsCents,
} = cartSlice.selectors;
