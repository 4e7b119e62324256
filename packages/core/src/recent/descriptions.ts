import { memoize } from 'es-toolkit';
import { spendKindOf, type CardSpend } from '../card';
import { isLater, isTypedPurchase, wordingOf } from './typed';

const SUGGESTIONS = 6;

interface PastDescription {
  wording: string;
  /** How many purchases the user typed it for. */
  typed: number;
  latest: CardSpend;
}

/** The user's own spelling goes before a bank's capitals. */
const spellsBetter = (spend: CardSpend, other: CardSpend) =>
  isTypedPurchase(spend) === isTypedPurchase(other)
    ? isLater(spend, other)
    : isTypedPurchase(spend);

/** Each purchase's description once: the most typed first, and then the latest. */
export function pastDescriptions(spends: readonly CardSpend[]) {
  const wordingOnce = memoize(wordingOf);
  const past = new Map<string, PastDescription>();
  for (const spend of spends) {
    const wording = spendKindOf(spend) === 'purchase' && wordingOnce(spend.description);
    if (!wording) continue;
    const known = past.get(wording) ?? { wording, typed: 0, latest: spend };
    if (isTypedPurchase(spend)) known.typed += 1;
    if (spellsBetter(spend, known.latest)) known.latest = spend;
    past.set(wording, known);
  }
  return [...past.values()].sort(
    (a, b) => b.typed - a.typed || (isLater(a.latest, b.latest) ? -1 : 1)
  );
}

/** Those in which each word typed begins a word. A statement's shops wait for a first letter. */
export function suggestDescriptions(past: readonly PastDescription[], text: string) {
  const starts = wordingOf(text).split(' ').filter(Boolean);
  const fits = ({ wording, typed }: PastDescription) =>
    starts.length === 0
      ? typed > 0
      : starts.every((start) => wording.startsWith(start) || wording.includes(` ${start}`));
  return past
    .filter(fits)
    .slice(0, SUGGESTIONS)
    .map(({ latest }) => latest.description);
}
