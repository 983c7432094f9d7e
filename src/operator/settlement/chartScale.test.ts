import { calculateAxisMaximum, findBarIndex } from './chartScale';

it.each([
  [0, 1000],
  [1000, 1000],
  [1001, 1200],
  [28_450, 30_000],
  [95_000, 100_000],
])('fits %i cents under an axis maximum of %i', (maxCents, expected) => {
  expect(calculateAxisMaximum(maxCents)).toBe(expected);
});

it.each([
  [-20, 0],
  [15, 1],
  [310, 30],
])('maps a touch at offset %i to bar %i', (offset, expected) => {
  expect(findBarIndex(offset, 310, 31)).toBe(expected);
});
