import { i18n } from '../../i18n';
import { validateName, validatePhone, validatePrice } from './validators';

beforeAll(() => i18n.changeLanguage('en'));

it.each([
  ['2,405', 'A price has at most two decimal places.'],
  ['-1', 'Enter a price such as 2.40.'],
  ['2 40', 'Enter a price such as 2.40.'],
  ['1000', 'At most €999.99.'],
])('rejects the price "%s" with its reason', (text, expected) => {
  expect(validatePrice(text)).toBe(expected);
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
