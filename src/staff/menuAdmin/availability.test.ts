import { items } from '../../../dev/fakeApi/fixtures/catalog';
import { createAvailabilityPatch, getAvailability } from './availability';

const today = '2027-03-09';

describe('getAvailability', () => {
  it('reports a sell-out on its date', () => {
    expect(getAvailability({ ...items.roll, soldOutDate: today }, today)).toBe(
      'soldOutToday',
    );
  });

  it('ends a sell-out on the next date', () => {
    expect(
      getAvailability({ ...items.roll, soldOutDate: '2027-03-08' }, today),
    ).toBe('available');
  });

  it('ranks unavailable above a sell-out', () => {
    expect(
      getAvailability(
        { ...items.roll, available: false, soldOutDate: today },
        today,
      ),
    ).toBe('unavailable');
  });
});

describe('createAvailabilityPatch', () => {
  it.each([
    ['available', { available: true, soldOutDate: null }],
    ['soldOutToday', { available: true, soldOutDate: today }],
    ['unavailable', { available: false, soldOutDate: null }],
  ] as const)('sets both fields for %s', (availability, expected) => {
    expect(createAvailabilityPatch(availability, today)).toEqual(expected);
  });
});
