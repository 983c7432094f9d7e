import { parseInteger, parsePrice } from './parseInput';

it.each([
  ['2,4', 240],
  ['2.40', 240],
  [' 1,15 € ', 115],
  ['3', 300],
  ['3,-', 300],
  [',55', 55],
  ['EUR 4.20', 420],
])('parses the price "%s" as %d cents', (text, cents) => {
  expect(parsePrice(text)).toEqual({ cents });
});

it.each([
  [' 750 ', 750],
  ['1.000', 1000],
  ['1 000', 1000],
  ['1,5', NaN],
  ['0,750', NaN],
])('parses the integer "%s" as %d', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});
