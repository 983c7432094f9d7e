import { formattersByLanguage } from './formatters';

const { de, en } = formattersByLanguage;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T22:30:00Z') }));
afterEach(() => jest.useRealTimers());

it('formats prices in the language', () => {
  expect([de.formatPrice(779), en.formatPrice(779)]).toEqual([
    '7,79\u00a0€',
    '€7.79',
  ]);
});

it('writes a negative price with a minus sign, not a hyphen', () => {
  expect(en.formatPrice(-779)).toBe('\u2212€7.79');
});

it.each([
  ['2027-07-06T05:30:00Z', '07:30'],
  ['2027-03-28T05:00:00Z', '07:00'],
  ['2040-07-06T05:30:00Z', '07:30'],
])('shows %s as %s in Berlin on a phone in London', (instant, expected) => {
  expect(en.formatTime(instant)).toBe(expected);
});

it.each([
  ['2027-01-09T22:45:00Z', 'heute'],
  ['2027-01-09T23:15:00Z', 'morgen'],
  ['2027-01-07T11:00:00Z', 'Do., 7. Jan.'],
  ['2026-12-24', 'Do., 24. Dez. 2026'],
])('names the Berlin day of %s "%s"', (input, expected) => {
  expect(de.formatDay(input)).toBe(expected);
});
