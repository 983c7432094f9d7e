import { calculateDistanceMeters, roundDistance } from './distance';

it('measures 111.2 km for one degree of latitude', () => {
  const meters = calculateDistanceMeters(
    { lat: 51, lng: 7 },
    { lat: 52, lng: 7 },
  );

  expect(meters / 1000).toBeCloseTo(111.2, 1);
});

it('measures half of that for one degree of longitude at latitude 60', () => {
  const meters = calculateDistanceMeters(
    { lat: 60, lng: 7 },
    { lat: 60, lng: 8 },
  );

  expect(meters / 1000).toBeCloseTo(55.6, 1);
});

it.each([
  [0, 50, 'm'],
  [362, 350, 'm'],
  [980, 1, 'km'],
  [1_440, 1.4, 'km'],
  [26_400, 26, 'km'],
])('rounds %d m to %d %s', (meters, value, unit) => {
  expect(roundDistance(meters)).toEqual({ value, unit });
});
