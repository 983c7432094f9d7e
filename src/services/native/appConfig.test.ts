import Config from 'react-native-config';
import { readAppConfig } from './appConfig';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'tr', languageTag: 'tr-DE' },
    { languageCode: 'de', languageTag: 'de-DE' },
  ],
}));

it('removes the trailing slash of API_URL', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readAppConfig().apiUrl).toBe('https://api.example.com');
});

it('throws when API_URL is missing', () => {
  Config.API_URL = undefined;

  expect(readAppConfig).toThrow('API_URL is not set');
});

it('lists language codes in the order of preference', () => {
  Config.API_URL = 'https://api.example.com';

  expect(readAppConfig().deviceLanguages).toEqual(['tr', 'de']);
});
