import Geolocation from '@react-native-community/geolocation';
import type { Coordinates, LocationService } from '../types';

// On iOS this includes the time that the permission dialog is open.
const positionTimeoutMs = 20_000;
const maxPositionAgeMs = 5 * 60_000;

function getPosition(): Promise<Coordinates | null> {
  return new Promise(resolve => {
    // getCurrentPosition requests the permission itself.
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      {
        enableHighAccuracy: false,
        timeout: positionTimeoutMs,
        maximumAge: maxPositionAgeMs,
      },
    );
  });
}

export const locationService: LocationService = { getPosition };
