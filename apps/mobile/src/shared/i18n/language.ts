import type { Language } from '@kesedar/core/text';
import { useLocales, type Locale } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n, preferredLanguage } from './instance';

export const useLanguage = (): Language => (useTranslation().i18n.language === 'tr' ? 'tr' : 'en');

export const languageFor = (choice: Language | 'system', locales: readonly Locale[]) =>
  choice === 'system' ? preferredLanguage(locales) : choice;

export function useAppliedLanguage(choice: Language | 'system') {
  const language = languageFor(choice, useLocales());
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
