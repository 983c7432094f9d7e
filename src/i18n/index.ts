import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../api/generated';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}

const defaultLanguage: Language = 'de';
const resources = { de: { translation: de }, en: { translation: en } };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: defaultLanguage,
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export function chooseLanguage(deviceLanguages: string[]): Language {
  return (
    deviceLanguages.find(
      (language): language is Language => language in resources,
    ) ?? defaultLanguage
  );
}
