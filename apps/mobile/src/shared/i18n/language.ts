import type { Language } from '@kesedar/core/text';
import { useLocales, type Locale } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18n, preferredLanguage } from './instance';
import { fetchWords } from './words';

export const languageFor = (choice: Language | 'system', locales: readonly Locale[]) =>
  choice === 'system' ? preferredLanguage(locales) : choice;

export async function applyLanguage(language: Language) {
  if (!i18n.hasResourceBundle(language, 'common')) {
    for (const [namespace, words] of Object.entries(await fetchWords(language)))
      i18n.addResourceBundle(language, namespace, words, false, false, { skipCopy: true });
  }
  if (i18n.language !== language) await i18n.changeLanguage(language);
}

export function useAppliedLanguage(
  choice: Language | 'system',
  onFailure: (error: unknown) => void
) {
  const language = languageFor(choice, useLocales());
  useLayoutEffect(() => void applyLanguage(language).catch(onFailure), [language, onFailure]);
}
