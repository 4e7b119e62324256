import type { Language } from '@kesedar/core/text';
import type { FlatNamespace, KeyPrefix, TFunction } from 'i18next';
import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { i18n } from './instance';

const spokenNow = (): Language => (i18n.language === 'tr' ? 'tr' : 'en');
const Spoken = createContext(spokenNow());

function onLanguageChange(notify: () => void) {
  i18n.on('languageChanged', notify);
  return () => i18n.off('languageChanged', notify);
}

export function LanguageProvider({ children }: { children: ReactNode }) {
  return <Spoken value={useSyncExternalStore(onLanguageChange, spokenNow)}>{children}</Spoken>;
}

export const useLanguage = () => use(Spoken);

const translators = new Map<string, unknown>();

/** Shares one `t` among all rows. The hook of react-i18next copies the whole instance for each. */
export function useTranslation<
  const Spaces extends FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]] = 'common',
  const Prefix extends KeyPrefix<Spaces> = undefined,
>(spaces = 'common' as Spaces, { keyPrefix }: { keyPrefix?: Prefix } = {}) {
  const language = useLanguage();
  const key = `${language} ${String(spaces)} ${String(keyPrefix)}`;
  if (!translators.has(key))
    translators.set(key, i18n.getFixedT(language, spaces, keyPrefix as never));
  return { t: translators.get(key) as TFunction<Spaces, Prefix> };
}
