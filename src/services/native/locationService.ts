import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Coordinates, LocationService } from '../types';

// On iOS this includes the time that the permission dialog is open.
const positionTimeoutMs = 20_000;
const maxPositionAgeMs = 5 * 60_000;

/** By default, each call asks a user who allowed the approximate location for the precise one. */
async function configureAndroidPermissionRequest(): Promise<void> {
  const isGranted = await PermissionsAndroid.check(
    'android.permission.ACCESS_COARSE_LOCATION',
  );
  Geolocation.setRNConfiguration({ skipPermissionRequests: isGranted });
}

async function getPosition(): Promise<Coordinates | null> {
  if (Platform.OS === 'android') {
    await configureAndroidPermissionRequest();
  }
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
