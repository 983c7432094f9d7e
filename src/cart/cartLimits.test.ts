import { buildCartLine } from '../../dev/fakeApi/fixtures/checkout';
import { findExceededLimit } from './cartLimits';

const fullCart = Array.from({ length: 30 }, (_, index) =>
  buildCartLine({ note: String(index) }),
);

it('accepts 30 lines', () => {
  expect(findExceededLimit(fullCart)).toBeUndefined();
});

it('rejects a 31st line', () => {
  expect(findExceededLimit([...fullCart, buildCartLine()])).toBe('lineCount');
});

it('accepts more units of a line in a full cart', () => {
  expect(findExceededLimit([...fullCart, fullCart[0]])).toBeUndefined();
});

it('rejects equal lines that add up to 100 units', () => {
  expect(
    findExceededLimit([buildCartLine({ qty: 99 }), buildCartLine({ qty: 1 })]),
  ).toBe('quantity');
});
