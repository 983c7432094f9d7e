import { i18n } from '../../i18n';
import { formatMinutesUntil } from './orderText';

beforeAll(() => i18n.changeLanguage('en'));

it.each([
  ['2027-03-27T09:03:00Z', 'in 3 min'],
  ['2027-03-27T09:00:00Z', 'now'],
  ['2027-03-27T08:48:00Z', '12 min ago'],
  ['2027-03-27T10:01:00Z', undefined],
])('formats the due time %s at 09:00:20 as %s', (dueAt, expected) => {
  expect(formatMinutesUntil(dueAt, Date.parse('2027-03-27T09:00:20Z'))).toBe(
    expected,
  );
});
