import type { Language } from '@kesedar/core/text';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import type * as en from './locales/en';
import { unitName } from './unit';
import { BUNDLED_WORDS } from './words';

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

void i18n.init({
  resources: BUNDLED_WORDS,
  lng: preferredLanguage(getLocales()),
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// For texts that name a currency: {{currency, unit}}.
i18n.services.formatter?.add('unit', unitName);
