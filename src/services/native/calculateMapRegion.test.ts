import { calculateMapRegion } from './calculateMapRegion';

it('contains all positions with padding', () => {
  const actual = calculateMapRegion([
    { lat: 50, lng: 6 },
    { lat: 52, lng: 7 },
  ]);

  expect(actual).toEqual({
    latitude: 51,
    longitude: 6.5,
    latitudeDelta: 3,
    longitudeDelta: 1.5,
  });
});

it('limits the zoom for a single position', () => {
  expect(calculateMapRegion([{ lat: 50, lng: 6 }])).toMatchObject({
    latitudeDelta: 0.01,
    longitudeDelta: 0.01,
  });
});

it('centers on Germany without positions', () => {
  expect(calculateMapRegion([])).toMatchObject({
    latitude: 51.2,
    longitude: 10.4,
  });
});
