import type { Language } from '@kesedar/core/text';
import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n, preferredLanguage } from './instance';

export const useLanguage = (): Language => (useTranslation().i18n.language === 'tr' ? 'tr' : 'en');

export function useAppliedLanguage(choice: Language | 'system') {
  const locales = useLocales();
  const language = choice === 'system' ? preferredLanguage(locales) : choice;
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
