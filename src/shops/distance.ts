import type { Coordinates } from '../services/types';

const earthRadiusMeters = 6_371_000;
const radiansPerDegree = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  const latitudeDelta = (to.lat - from.lat) * radiansPerDegree;
  const longitudeDelta = (to.lng - from.lng) * radiansPerDegree;
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(from.lat * radiansPerDegree) *
      Math.cos(to.lat * radiansPerDegree) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * earthRadiusMeters * Math.asin(Math.sqrt(haversine));
}

/** Rounds to 50 m below a kilometre, to 100 m below 10 km, and to whole kilometres above. */
export function roundDistance(meters: number): {
  value: number;
  unit: 'm' | 'km';
} {
  const roundedMeters = Math.max(50, Math.round(meters / 50) * 50);
  if (roundedMeters < 1000) {
    return { value: roundedMeters, unit: 'm' };
  }
  const decimalCount = meters < 10_000 ? 1 : 0;
  return { value: Number((meters / 1000).toFixed(decimalCount)), unit: 'km' };
}
