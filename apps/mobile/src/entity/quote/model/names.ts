import { bankOf, instrumentOf, metalOf } from '@kesedar/core/market';
import type { Language } from '@kesedar/core/text';

/** A stock or fund goes by its code, and a bank's metal by the bank, with the metal under it. */
export function instrumentNames(id: string, language: Language) {
  const nameOf = (of: string) => {
    const { name, englishName = name } = instrumentOf(of);
    return language === 'tr' ? name : englishName;
  };
  return { title: nameOf(id), subtitle: bankOf(id) && nameOf(`gram-${metalOf(id)}`) };
}
