import type { Region } from 'react-native-maps';
import type { Coordinates } from '../types';

const germanyRegion: Region = {
  latitude: 51.2,
  longitude: 10.4,
  latitudeDelta: 8,
  longitudeDelta: 10,
};
const paddingFactor = 1.5;
const minDeltaDegrees = 0.01;

function calculateSpan(degrees: number[]): { center: number; delta: number } {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return {
    center: (min + max) / 2,
    delta: Math.max((max - min) * paddingFactor, minDeltaDegrees),
  };
}

export function calculateMapRegion(positions: Coordinates[]): Region {
  if (positions.length === 0) {
    return germanyRegion;
  }
  const latitudeSpan = calculateSpan(positions.map(({ lat }) => lat));
  const longitudeSpan = calculateSpan(positions.map(({ lng }) => lng));
  return {
    latitude: latitudeSpan.center,
    longitude: longitudeSpan.center,
    latitudeDelta: latitudeSpan.delta,
    longitudeDelta: longitudeSpan.delta,
  };
}
