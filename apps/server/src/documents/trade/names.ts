// Finds a fund or stock by the name that a document prints for it.
import { foldText } from '@kesedar/core/text';

/** Words that one list prints and another leaves out. */
const OPTIONAL = /^(?:fonu?|yatirim|tl|try|a|s|as|t|o|ve)$/;

const wordsOf = (name: string) =>
  (foldText(name).match(/[a-z\d]+/g) ?? []).filter((word) => !OPTIONAL.test(word));

/**
 * A printed name may be cut short, and so may each of its words. It names an entry only when it is
 * that entry's whole name, or the beginning of no other's.
 */
export function nameFinder<Entry extends { name: string }>(entries: readonly Entry[]) {
  const known = entries.map((entry) => ({ entry, words: wordsOf(entry.name) }));
  return (name: string) => {
    const printed = wordsOf(name);
    const begun = known.filter(({ words }) =>
      printed.every((word, index) =>
        printed.length > 1 ? words[index]?.startsWith(word) : words[0] === word
      )
    );
    const whole = begun.filter(({ words }) => words.join() === printed.join());
    const [only, rival] = whole.length > 0 ? whole : begun;
    return printed.length > 0 && !rival ? only?.entry : undefined;
  };
}
