import { foldText } from '@kesedar/core/text';
import { remembered } from './remembered';

/** Composes a regular expression from others. Only the reader's own constants are passed in. */
export const pattern =
  (flags = '') =>
  (text: TemplateStringsArray, ...parts: (RegExp | string)[]) => {
    const sources = parts.map((part) => `(?:${part instanceof RegExp ? part.source : part})`);
    // eslint-disable-next-line security/detect-non-literal-regexp
    return new RegExp(String.raw(text, ...sources), flags);
  };

const LOOK_ALIKES: Record<string, string> = { i: '[il]', l: '[li]' };

function tolerantLetter(letter: string) {
  const plain = foldText(letter);
  const mayBeLost = 'çğıiöşü'.includes(letter);
  return `(?:[ ._]{0,2}${LOOK_ALIKES[plain] ?? plain})${mayBeLost ? '?' : ''}`;
}

/** "Your", formal and familiar, and "my". The last two would make other words of short ones. */
const POSSESSIVE = /[iu ]?n[iu ]?z|(?<=borcu|tarihi|tutari|limiti|bakiye)n|(?<=[a-z]{4}[dt])[iu]m/;

/**
 * Matches any of the phrases as whole words of folded text, also where spaces or Turkish letters
 * were lost or a possessive ending was added. A phrase may hold `(a|b)` and `(a)?`, and a
 * capital marks a letter that has to be there.
 */
export function phrases(list: readonly string[], flags = '') {
  const choices = list
    .toSorted((one, other) => other.length - one.length)
    .map((phrase) =>
      phrase.replace(/[\p{L} /]/gu, (sign) =>
        sign === ' ' ? '' : sign === '/' ? '(?: ?[/,-])?' : tolerantLetter(sign)
      )
    );
  return pattern(
    flags
  )`(?=[a-z])(?:(?<![a-z])|(?<=\dtl))${choices.join('|')}${POSSESSIVE}?(?:(?![a-z])|(?=tl))`;
}

export interface Span {
  start: number;
  end: number;
}

export const spanOf = ({ index, 0: text }: RegExpExecArray): Span => ({
  start: index,
  end: index + text.length,
});

/** Like `matchAll`, which copies the expression each time. With ones this long that is slow. */
export function matchesOf(global: RegExp, text: string) {
  const matches: RegExpExecArray[] = [];
  for (let match = global.exec(text); match?.[0]; match = global.exec(text)) matches.push(match);
  global.lastIndex = 0;
  return matches;
}

export interface Term<Key> extends Span {
  key: Key;
}

export type Vocabulary<Key> = (folded: string) => Term<Key>[];

/** All but the letters that `phrases` lets be neither lost nor mistaken for another. */
const UNSURE_SIGNS = /[^abdefhjkmnpqrtv-z]+/g;
const UNSURE_IN_PHRASE = /\(\?[=!][^)]*\)|(?:\[.*?\]|\\.|[^abdefhjkmnpqrtv-z()|?^$])\??/g;

/** The phrases in their sure letters alone. It rules most texts out at a fraction of the cost. */
const outlineOf = (list: readonly string[]) =>
  pattern()`${list.map((phrase) => foldText(phrase).replace(UNSURE_IN_PHRASE, '')).join('|')}`;

/** Of two terms that overlap, the earlier and longer is meant. */
export function withoutOverlaps<Key>(found: Term<Key>[]) {
  const terms: Term<Key>[] = [];
  for (const term of found.sort((one, other) => one.start - other.start || other.end - one.end)) {
    if (term.start >= (terms.at(-1)?.end ?? 0)) terms.push(term);
  }
  return terms;
}

/** Finds known phrases from left to right. */
export function vocabulary<Key extends string>(
  entries: Record<Key, readonly string[]>
): Vocabulary<Key> {
  const matchers = Object.entries<readonly string[]>(entries).map(([key, list]) => ({
    key: key as Key,
    outline: outlineOf(list),
    matcher: phrases(list, 'g'),
  }));
  return remembered((folded) => {
    const found: Term<Key>[] = [];
    const sureLetters = folded.replace(UNSURE_SIGNS, '');
    for (const { key, outline, matcher } of matchers) {
      if (!outline.test(sureLetters)) continue;
      for (const match of matchesOf(matcher, folded)) found.push({ key, ...spanOf(match) });
    }
    return withoutOverlaps(found);
  });
}
