import { calculateColumnCount, calculateStackLayout } from './layout';

it('raises each layer by 0.17 of its width', () => {
  expect(calculateStackLayout(3, 200).rise).toBeCloseTo(34);
});

it('fits 12 layers into the height', () => {
  const { baseOffset, rise, layerHeight } = calculateStackLayout(12, 200);

  expect(baseOffset + 11 * rise + layerHeight).toBeCloseTo(200);
});

it.each([
  ['Ei', 3],
  ['Gouda aus Holland', 3],
  ['Laugenbrötchen', 2],
  ['Sonnenblumenkernbrötchen', 1],
])('lays out "%s" in %d columns', (name, expected) => {
  expect(calculateColumnCount([{ name }], 358, 8)).toBe(expected);
});
