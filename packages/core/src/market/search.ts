import { sortBy } from 'es-toolkit';
import type { Instrument } from '../api';
import { foldText } from '../text';

/**
 * Folds a catalogue once and returns its search. The exact code comes first, then codes that start
 * with the query, then names whose words do, then any other match. Ties keep the catalogue's order.
 */
export function instrumentSearch<Entry extends Instrument & { englishName?: string }>(
  catalogue: readonly Entry[]
) {
  const index = catalogue.map((entry) => ({
    entry,
    code: foldText(entry.symbol),
    text: foldText(` ${entry.symbol} ${entry.name} ${entry.englishName ?? ''}`),
  }));
  return (query: string) => {
    const typed = foldText(query).trim();
    const words = typed.split(/\s+/);
    const rankOf = (code: string, text: string) => {
      if (code.startsWith(typed)) return code === typed ? 0 : 1;
      return words.every((word) => text.includes(` ${word}`)) ? 2 : 3;
    };
    const matches = index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ entry, code, text }, place) => ({ entry, rank: rankOf(code, text), place }));
    return sortBy(matches, ['rank', 'place']).map(({ entry }) => entry);
  };
}
