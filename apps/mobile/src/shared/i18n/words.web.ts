// A browser fetches only the language that it shows.
import type { Language } from '@kesedar/core/text';

export const BUNDLED_WORDS = {};

export const fetchWords = (language: Language) =>
  language === 'tr' ? import('./locales/tr') : import('./locales/en');
