import type { Language } from '@kesedar/core/text';
import type { Resource } from 'i18next';
import * as en from './locales/en';
import * as tr from './locales/tr';

export const BUNDLED_WORDS: Resource = { en: { ...en }, tr: { ...tr } };

export const fetchWords = async (language: Language) => ({ en, tr })[language];
