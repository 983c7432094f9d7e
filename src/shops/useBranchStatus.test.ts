import { renderHook } from '@testing-library/react-native';
import { branch } from '../../dev/fakeApi/fixtures/catalog';
import { i18n } from '../i18n';
import { useBranchStatus } from './useBranchStatus';

beforeAll(async () => {
  await i18n.changeLanguage('en');
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse('2027-03-09T13:30:00+01:00'));
});

function getStatus(overrides) {
  return renderHook(() => useBranchStatus({ ...branch, ...overrides })).result
    .current;
}

it.each([
  ['Open until 18:00', { closesAt: '2027-03-09T17:00:00Z' }],
  ['Open around the clock', {}],
  ['Orders paused until 14:00', { pausedUntil: '2027-03-09T13:00:00Z' }],
  [
    'Closed · opens 15:00',
    { isOpen: false, nextOpeningAt: '2027-03-09T14:00:00Z' },
  ],
  [
    'Closed · opens tomorrow, 06:00',
    { isOpen: false, nextOpeningAt: '2027-03-10T05:00:00Z' },
  ],
  ['Closed', { isOpen: false }],
])('labels a branch "%s"', (expected, overrides) => {
  expect(getStatus(overrides).label).toBe(expected);
});

it('names the preparation time of an open branch', () => {
  expect(getStatus({}).pickupHint).toMatch(/ready\sin\s15\smin/);
});

it('names no preparation time that ends at closing time', () => {
  expect(getStatus({ closesAt: '2027-03-09T12:45:00Z' }).pickupHint).toMatch(
    /order\sfor\slater/,
  );
});
