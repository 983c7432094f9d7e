import Config from 'react-native-config';
import { getLocales } from 'react-native-localize';
import type { AppConfig } from '../types';

export function readAppConfig(): AppConfig {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set. Add it to .env and rebuild the app.');
  }
  return {
    apiUrl: Config.API_URL.replace(/\/+$/, ''),
    deviceLanguages: getLocales().map(locale => locale.languageCode),
  };
}
