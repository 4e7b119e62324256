import type { Language } from '@kesedar/core/text';
import { createContext, use } from 'react';
import { dateFormats } from './dates';
import { numberFormats } from './numbers';

export const createFormat = (language: Language, hidden: boolean) => ({
  language,
  hidden,
  ...numberFormats(language, hidden),
  ...dateFormats(language),
});

export type Format = ReturnType<typeof createFormat>;

export const FormatContext = createContext(createFormat('en', false));

export const useFormat = () => use(FormatContext);
