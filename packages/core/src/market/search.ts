import type { Instrument } from '../api';
import { foldText } from '../text';
import { bankOf, instrumentOf, isSecurity, metalOf } from './instrument';

type Named = Instrument & { englishName?: string };

const textOf = ({ symbol, name, englishName = '' }: Named) =>
  foldText(` ${symbol} ${name} ${englishName}`);

/** A bank's metal is found only by naming the bank, or "altın" would list every bank. */
function termsOf(entry: Named) {
  if (!bankOf(entry.id)) return { code: foldText(entry.symbol), text: textOf(entry) };
  const bank = foldText(` ${entry.name} ${entry.name.replaceAll(' ', '')}`);
  return { code: '', text: bank + textOf(instrumentOf(`gram-${metalOf(entry.id)}`)), bank };
}

/**
 * Folds a catalogue once and returns its search. First come the exact code, and a currency or metal
 * named in whole words; then codes that start with the query, names whose words do, and any other
 * match. Ties keep the catalogue's order.
 */
export function instrumentSearch<Entry extends Named>(catalogue: readonly Entry[]) {
  const index = catalogue.map((entry) => ({
    entry,
    isEveryday: !isSecurity(entry.id) && !bankOf(entry.id),
    ...termsOf(entry),
  }));
  return (query: string) => {
    const typed = foldText(query).trim();
    const words = typed.split(/\s+/);
    const starts = words.map((word) => ` ${word}`);
    const rankOf = ({ code, text, isEveryday }: (typeof index)[number]) => {
      if (isEveryday && starts.every((start) => `${text} `.includes(`${start} `))) return 0;
      if (code.startsWith(typed)) return code === typed ? 0 : 1;
      return starts.every((start) => text.includes(start)) ? 2 : 3;
    };
    const ranks: [Entry[], Entry[], Entry[], Entry[]] = [[], [], [], []];
    index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .filter(({ bank }) => !bank || starts.some((start) => bank.includes(start)))
      .forEach((match) => ranks[rankOf(match)].push(match.entry));
    return ranks.reduce((better, worse) => better.concat(worse));
  };
}
