import type { Language } from '@kesedar/core/text';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import * as tr from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Whichever of the two the phone lists first. */
export const preferredLanguage = (locales: readonly Locale[]): Language =>
  locales.map(({ languageCode }) => languageCode).find((code) => code === 'tr' || code === 'en') ??
  'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, tr: { ...tr } },
  lng: preferredLanguage(getLocales()),
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
