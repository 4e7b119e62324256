// How banks mark an instalment, and the other notes on a row that hold numbers which are not its amount.
import type { CardRow } from '@kesedar/core/document';
import { UNIT } from '../layout/figures';
import type { Cell } from '../layout/lines';
import { pattern } from '../layout/phrases';

const MONEY = pattern()`(?<![\d.,])\d[\d.,]{0,14}[.,]\d\d(?!\d)`;
const PRICED = pattern()`(?:${UNIT}\.? ?)?${MONEY}(?: ?${UNIT})?`;
const PAIR = /(?<![\d/]|\d[.,])(\d\d?) ?\/ ?(\d\d?)(?![\d/]|[.,]\d\d)/;
const TAKSIT = /taks[il1 ]?[td][il]?(?![a-z])/;
const OF_PURCHASE = /[il]? ?s? ?lem[il ]?n/;

/** 500,00x6=3.000,00 */
const TIMES_COUNT = pattern()`${MONEY} ?x ?(\d\d?) ?[=-] ?${MONEY}?`;
/** 2,000.00/6-2 */
const LEFT_COUNT_PART = pattern()`${MONEY} ?\/ ?(\d\d?)-(?:(\d\d?)(?![\d,]|\.\d|\. ?t))?`;
/** 4x500.00, or 2.000,00 / 4 */
const PARTS_LEFT = pattern()`(?<![\d.,])(\d\d?) ?x ?${MONEY}|${MONEY}(?: tl)? ?\/ ?(\d\d?)(?![\d.,-])`;
/** 2. Taksit, 3.Tk */
const NTH = pattern()`(?<!\d|\d[.,])(\d\d?) ?\. ?(?:${TAKSIT}|tk\b|(?=i?ade\b))`;
const LAST = pattern()`\bson ${TAKSIT}`;
/** 2/6 taksidi, Taksit 2 / 6, (2/6) */
const WORDED_PAIR = pattern()`${PAIR} ?\.? ?${TAKSIT}|(?:${TAKSIT}:?|${OF_PURCHASE}) ?${PAIR}(?! ?\.? ?taks)|\(${PAIR}\)`;
/** A pair beside the amount. Shops that never close are called 7/24. */
const BARE_PAIR = pattern()`(?<=${PRICED} |\d try )${PAIR}(?:,0)?|(?!7\/24)${PAIR}(?:,0)?(?= -? ?(?:${PRICED}|[\d,]+ (?:tl|try)))`;
/** 216 taksidi, where the slash was misread */
const GARBLED = pattern()`(?<![^ (])(?!${MONEY})\S{0,3}\d\S{0,2} ?${TAKSIT}`;

const PURCHASE_TOTAL = pattern()`${PRICED}(?:'? ?l[il]?k(?: ?${OF_PURCHASE})?| ?${OF_PURCHASE})`;
const NAMED_AMOUNT = pattern()`(?:(?:i?s?lem tutari?|usd kars?i?li?g?i?) ?:?|(?:toplam|fz|vr\/fn|kur|oran) ?:) ?${PRICED}`;
const BRACKETED = /\([^()]*\d[.,][\d-][^()]*\)/;

const MARKS = pattern(
  'g'
)`${BRACKETED}|${PURCHASE_TOTAL}|${NAMED_AMOUNT}|${TIMES_COUNT}|${LEFT_COUNT_PART}|${PARTS_LEFT}|${WORDED_PAIR}|${NTH}|${LAST}|${BARE_PAIR}`;

/** Blanks what a pattern matches, leaving everything else where it was. */
export function blank(cell: Cell, marks: RegExp): Cell {
  let { text } = cell;
  const folded = cell.folded.replace(marks, (mark, ...details: unknown[]) => {
    const start = details.find((detail) => typeof detail === 'number') ?? 0;
    const spaces = ' '.repeat(mark.length);
    text = text.slice(0, start) + spaces + text.slice(start + mark.length);
    return spaces;
  });
  return { ...cell, text, folded };
}

export const withoutMarks = (cell: Cell) => blank(cell, MARKS);

const numbersOf = (mark: RegExp, folded: string) =>
  mark.exec(folded)?.slice(1).filter(Boolean).map(Number);

export interface Instalment extends Pick<CardRow, 'part' | 'parts'> {
  /** Marked as an instalment, but not as which part of how many. */
  incomplete?: boolean;
}

/** `column` is the row's instalment cell, or undefined where cells cannot be told apart. */
export function instalmentOf(folded: string, column: string | undefined): Instalment {
  const pair =
    numbersOf(WORDED_PAIR, folded) ??
    (column === undefined ? numbersOf(BARE_PAIR, folded) : numbersOf(PAIR, column));
  const [count, ownPart] =
    numbersOf(LEFT_COUNT_PART, folded) ?? numbersOf(TIMES_COUNT, folded) ?? [];
  const left = LAST.test(folded) ? 0 : numbersOf(PARTS_LEFT, folded)?.[0];

  // Some banks print the count first, and the part is never the larger.
  const part = pair ? Math.min(...pair) : (ownPart ?? numbersOf(NTH, folded)?.[0]);
  if (!part) {
    const isMarked =
      (count ?? left) || GARBLED.test(folded) || /^(?![01]$)\d[\dil]{0,4}$/.test(column ?? '');
    return isMarked ? { incomplete: true } : {};
  }
  const parts = pair ? Math.max(...pair) : (count ?? (left === undefined ? 0 : part + left));
  if (parts === 1) return {};
  return parts >= part && parts < 100 ? { part, parts } : { part, incomplete: true };
}
