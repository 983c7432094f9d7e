import { i18n } from '../../i18n';
import { parseInteger, parsePrice } from './parseInput';
import { validateName, validatePhone, validatePrice } from './validators';

beforeAll(() => i18n.changeLanguage('en'));

it.each([
  ['2,4', 240],
  ['2.40', 240],
  [' 1,15 € ', 115],
  ['3', 300],
  ['3,-', 300],
  [',55', 55],
  ['EUR 4.20', 420],
])('reads the price "%s" as %d cents', (text, cents) => {
  expect(parsePrice(text)).toEqual({ cents });
});

it.each([
  ['2,405', 'A price has at most two decimal places.'],
  ['-1', 'Enter a price such as 2.40.'],
  ['2 40', 'Enter a price such as 2.40.'],
  ['1000', 'At most €999.99.'],
])('refuses the price "%s" with its reason', (text, expected) => {
  expect(validatePrice(text)).toBe(expected);
});

it.each([
  [' 750 ', 750],
  ['1.000', 1000],
  ['1 000', 1000],
  ['1,5', NaN],
  ['0,750', NaN],
])('reads the whole number "%s" as %d', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

it.each(['0211 123456', '+49 (0)211/12 34-56', '(0211) 123456'])(
  'accepts the phone number "%s"',
  text => {
    expect(validatePhone(text)).toBeUndefined();
  },
);

it('counts an emoji as one character', () => {
  expect(validateName('🥨'.repeat(80))).toBeUndefined();
});
