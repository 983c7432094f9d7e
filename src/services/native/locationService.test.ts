import Geolocation from '@react-native-community/geolocation';
import { locationService } from './locationService';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
}));

it('resolves to the coordinates of the position', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 51.22, longitude: 6.78 } }),
    );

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
