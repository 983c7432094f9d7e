import {
  branch,
  components,
  items,
} from '../../../dev/fakeApi/fixtures/catalog';
import { buildCartLine } from '../../../dev/fakeApi/fixtures/checkout';
import {
  cartSlice,
  fulfillmentChanged,
  lineReplaced,
  linesAdded,
  problemsReceived,
  quantityChanged,
  selectCartItemsCents,
} from './cartSlice';
import { attemptDiscarded, attemptPaid } from './paymentSlice';
import { sessionEnded } from './sessionSlice';

const pretzels = buildCartLine({ qty: 2 });
const rolls = buildCartLine({ item: items.roll, qty: 4 });
const paidPretzels = attemptPaid({
  orderId: 'order-1',
  quantitiesByLineKey: { [pretzels.key]: 2 },
  isChecking: true,
});

function reduceCart(lines, ...actions) {
  return [linesAdded({ branch, lines }), ...actions].reduce(
    cartSlice.reducer,
    undefined,
  );
}

it('merges equal lines', () => {
  expect(reduceCart([pretzels, pretzels]).lines).toMatchObject([{ qty: 4 }]);
});

it('keeps lines with different notes apart', () => {
  expect(
    reduceCart([pretzels, { ...pretzels, note: 'dark' }]).lines,
  ).toHaveLength(2);
});

it('merges snacks whatever the order of their components', () => {
  const { ham, gouda } = components;
  const cart = reduceCart([
    buildCartLine({ item: items.snack, components: [ham, gouda] }),
    buildCartLine({ item: items.snack, components: [gouda, ham] }),
  ]);

  expect(cart.lines).toHaveLength(1);
});

it('charges each snack for its base item and every component', () => {
  const snacks = buildCartLine({
    item: items.snack,
    components: [components.gouda, components.wheatRoll],
    qty: 2,
  });

  expect(selectCartItemsCents({ cart: reduceCart([snacks]) })).toBe(540);
});

it('discards the lines and the due time of another branch', () => {
  const otherBranch = { id: 'branch-2', name: 'Eichenhof' };
  const cart = reduceCart(
    [pretzels],
    fulfillmentChanged({ mode: 'delivery', dueAt: '2027-07-06T05:30:00Z' }),
    linesAdded({ branch: otherBranch, lines: [rolls] }),
  );

  expect(cart).toEqual({
    branch: otherBranch,
    lines: [rolls],
    fulfillment: { mode: 'pickup' },
  });
});

it('removes a line at quantity 0', () => {
  expect(
    reduceCart(
      [pretzels, rolls],
      quantityChanged({ key: pretzels.key, qty: 0 }),
    ).lines,
  ).toEqual([rolls]);
});

it('keeps the index of an edited line', () => {
  const cart = reduceCart(
    [pretzels, rolls],
    lineReplaced({ key: pretzels.key, line: { ...pretzels, note: 'dark' } }),
  );

  expect(cart.lines.map(({ note }) => note)).toEqual(['dark', '']);
});

it('clears a problem that the next quote no longer lists', () => {
  const cart = reduceCart(
    [pretzels],
    problemsReceived([{ code: 'item_sold_out', lineIndex: 0 }]),
    problemsReceived([]),
  );

  expect(cart.lines).toEqual([pretzels]);
});

it('removes only the units that were paid', () => {
  const cart = reduceCart([{ ...pretzels, qty: 3 }, rolls], paidPretzels);

  expect(cart.lines).toEqual([{ ...pretzels, qty: 1 }, rolls]);
});

it('starts the cart after a paid order without its due time', () => {
  const cart = reduceCart(
    [pretzels],
    fulfillmentChanged({ dueAt: '2027-07-06T05:30:00Z' }),
    paidPretzels,
    linesAdded({ branch, lines: [rolls] }),
  );

  expect(cart.fulfillment).toEqual({ mode: 'pickup' });
});

it('keeps the lines after an unpaid attempt', () => {
  expect(reduceCart([pretzels], attemptDiscarded('order-1')).lines).toEqual([
    pretzels,
  ]);
});

it('keeps the lines when the session expires', () => {
  expect(reduceCart([pretzels], sessionEnded('expired')).lines).toEqual([
    pretzels,
  ]);
});

it('removes the lines on sign-out', () => {
  expect(reduceCart([pretzels], sessionEnded('signed_out')).lines).toEqual([]);
});
