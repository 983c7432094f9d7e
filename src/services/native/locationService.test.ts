import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { locationService } from './locationService';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 51.22, longitude: 6.78 } }),
    );
});

it('resolves to the coordinates of the position', async () => {
  expect(await locationService.getPosition()).toEqual({
    lat: 51.22,
    lng: 6.78,
  });
});

it('resolves to null when the permission is denied', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_onSuccess, onError) =>
      onError({ code: 1, message: 'Location permission was not granted.' }),
    );

  expect(await locationService.getPosition()).toBeNull();
});

it.each([
  { outcome: 'skips', isGranted: true },
  { outcome: 'makes', isGranted: false },
])(
  '$outcome the Android permission request when coarse access is $isGranted',
  async ({ isGranted }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);

    await locationService.getPosition();

    expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith({
      skipPermissionRequests: isGranted,
    });
  },
);
