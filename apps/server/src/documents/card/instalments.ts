// How banks mark an instalment, and the other notes on a row that hold numbers which are not its amount.
import type { CardRow } from '@kesedar/core/document';
import { memoize } from 'es-toolkit';
import { MONEY, type Habits } from '../issuers/habits';
import { UNIT } from '../layout/figures';
import { cellAt, type Cell } from '../layout/lines';
import { pattern } from '../layout/phrases';

const PRICED = pattern()`(?:${UNIT}\.? ?)?${MONEY}(?: ?${UNIT})?`;
const PAIR = /(?<![\d/]|\d[.,])(\d\d?) ?\/ ?(\d\d?)(?![\d/]|[.,]\d\d)/;
const TAKSIT = /taks[il1 ]?[td][il]?(?![a-z])/;
const OF_PURCHASE = /[il]? ?s? ?lem[il ]?n/;

/** 2. Taksit, 3.Tk */
const NTH = pattern()`(?<!\d|\d[.,])(\d\d?) ?\. ?(?:${TAKSIT}|tk\b|(?=i?ade\b))`;
/** 6 Taksit, beside a part that is marked apart */
const COUNT = /(?<![\d.,/]|kalan:? )(\d\d?) taksit(?:li|)\b(?! kal)/;
const LAST = pattern()`\bson ${TAKSIT}`;
/** 6 taksitin 2. taksiti, 2 of 6 */
const PAIR_IN_WORDS =
  /(?<![\d.,])(\d\d?) (?:taksi[td](?:in|ten)|of) (\d\d?)(?:\. ?taksi[td]i|'?s?[iu]\b|\b)/;
/** 2/6 taksidi, Taksit 2 / 6, (2/6), 2.Taksit/6 */
const WORDED_PAIR = pattern()`${PAIR_IN_WORDS}|${PAIR} ?\.? ?${TAKSIT}|(?:${TAKSIT}:?|${OF_PURCHASE}) ?${PAIR}(?! ?\.? ?taks)|\(${PAIR}\)|(?<![\d/.,])(\d\d?) ?\. ?${TAKSIT} ?\/ ?(\d\d?)(?![\d.,])`;
/** A pair beside the amount. Shops that never close are called 7/24. */
const BARE_PAIR = pattern()`(?<=${PRICED} |\d try )${PAIR}(?:,0)?|(?!7\/24)${PAIR}(?:,0)?(?= -? ?(?:${PRICED}|[\d,]+ (?:tl|try)))`;
/** A pair that ends a description or stands padded before its town, unless it is a house number. */
export const CLOSING_PAIR = pattern(
  'g'
)`(?<!\bno?[ .:]*)(?!7\/24)${PAIR}(?: *$|(?<=0\d\/\d\d)(?= [a-z]+ tr *$))`;
/** Within a description, this may be a part as well as a date. */
export const PADDED_PAIR = /(?<![\d/.])0[1-9]\/[01]\d(?![\d/.])/;
/** 216 taksidi, where the slash was misread */
const GARBLED = pattern()`(?<![^ (])(?!${MONEY})\S{0,3}\d\S{0,2} ?${TAKSIT}`;
/** In the instalment column, or in one for the part and one for the count: 2-6, 2 6, 6'da 2. */
const LOOSE_PAIR = /^(\d\d?)(?: ?[- ] ?|'?[dt][ae]n? )(\d\d?)(?![\d.,])/;
/** In the instalment column: 216, or a count beside an amount in a manner that is not known. */
const UNREAD_MARK = pattern()`^(?![01]$)[a-z]?\d[\dil]{0,4}$|^(?![01] )\d\d? (?:ay|taksit)|^\D{0,9}[1-9]\d?(?![.,]\d)\D{1,20}(?:[2-9]|\d\d)\D{0,12}$|${MONEY} ?[x/] ?[1-9]|[1-9] ?[x/] ?${MONEY}`;

/** A tax or a bill that falls due in parts numbers them itself: MTV 1. Taksit Tahsilatı. */
const DUE =
  /\b(?:mtv|gib|vergi|v\.d|sgk|bag-?kur|kyk|harc(?:i|)\b|belediye|emlak|fatura|aidat|police|prim(?:i|)\b)/;
const PART_OF_DUE = pattern()`(?<=${DUE}[a-z .-]{0,30}(?:20\d\d[ /-]|))\d\d? ?\. ?${TAKSIT}`;
/** A bank puts its own mark after the merchant's words, and not among them. */
const MERCHANT_GOES_ON = /^ (?!try|anapara|faiz|kalan|toplam|tutar|bsmv|kkdf)[a-z]{3}/;

const PURCHASE_TOTAL = pattern()`${PRICED}(?:'? ?l[il]?k(?: ?${OF_PURCHASE})?| ?${OF_PURCHASE})`;
const NAMED_AMOUNT = pattern()`(?:(?:i?s?lem tutari?|usd kars?i?li?g?i?) ?:?|(?:toplam|fz|vr\/fn|kur|oran|ilave) ?:) ?${PRICED}`;
const BRACKETED = /\([^()]*\d[.,][\d-][^()]*\)/;

const unnamed = ({ source }: RegExp) => source.replace(/\(\?<[a-z]+>/g, '(?:');

const marksOf = memoize(({ partMarks = [] }: Habits) => {
  const amounts = [BRACKETED, PURCHASE_TOTAL, NAMED_AMOUNT];
  const marks = [...amounts, ...partMarks, WORDED_PAIR, NTH, LAST, BARE_PAIR];
  return pattern('g')`${marks.map(unnamed).join('|')}`;
});

/** Blanks what a pattern matches, leaving everything else where it was. */
export function blank(cell: Cell, marks: RegExp): Cell {
  if (cell.folded.search(marks) < 0) return cell;
  let { text } = cell;
  const folded = cell.folded.replace(marks, (mark, ...details: unknown[]) => {
    const start = details.find((detail) => typeof detail === 'number') ?? 0;
    const spaces = ' '.repeat(mark.length);
    text = text.slice(0, start) + spaces + text.slice(start + mark.length);
    return spaces;
  });
  return cellAt(cell, text, folded);
}

/** Every mark but one has a number and something more, which most cells have not. */
export const withoutMarks = (cell: Cell, habits: Habits) =>
  blank(cell, /^(?:\D*|[-+]?[\d.,]+)$/.test(cell.text) ? LAST : marksOf(habits));

const numbersOf = (mark: RegExp, folded: string) =>
  mark.exec(folded)?.slice(1).filter(Boolean).map(Number);

export interface Instalment extends Pick<CardRow, 'part' | 'parts'> {
  /** Marked as an instalment, but not as which part of how many. */
  incomplete?: boolean;
}

interface RowText {
  whole: string;
  /** The instalment cell: empty without such a column, undefined where cells cannot be told apart. */
  column?: string;
  /** The pair that ends the description, where it can be a part. */
  closingPair?: string;
  /** A bare number under "Kalan Taksit". */
  partsLeft?: string;
  /** The table has a column for instalments, and this row leaves it empty. */
  isSinglePayment?: boolean;
}

function markedPart(
  { whole, column, closingPair = '', partsLeft }: RowText,
  { partMarks = [] }: Habits
): Instalment {
  const own: Partial<Record<string, string>> = Object.assign(
    {},
    ...partMarks.map((mark) => mark.exec(whole)?.groups)
  );
  const pair =
    numbersOf(WORDED_PAIR, whole) ??
    (column === undefined
      ? numbersOf(BARE_PAIR, whole)
      : (numbersOf(PAIR, column) ?? numbersOf(LOOSE_PAIR, column))) ??
    numbersOf(PAIR, closingPair) ??
    (own.part && own.parts ? [own.part, own.parts].map(Number) : undefined);
  const left = LAST.test(whole) ? 0 : Number(own.left ?? partsLeft);

  // Some banks print the count first, and the part is never the larger.
  const part = pair ? Math.min(...pair) : Number(own.part) || numbersOf(NTH, whole)?.[0];
  if (!part) {
    const isMarked =
      pair?.some((number) => number > 1) ||
      own.parts ||
      left ||
      GARBLED.test(whole) ||
      UNREAD_MARK.test(column ?? '');
    return isMarked ? { incomplete: true } : {};
  }
  const parts = pair
    ? Math.max(...pair)
    : Number(own.parts) || part + left || (numbersOf(COUNT, whole)?.[0] ?? 0);
  if (part === 1 && parts === 1) return {};
  return parts >= part && parts < 100 ? { part, parts } : { part, incomplete: true };
}

export function instalmentOf(text: RowText, habits: Habits): Instalment {
  const marked = markedPart(text, habits);
  const own = marked.part ? PART_OF_DUE.exec(text.whole) : null;
  if (!own) return marked;
  const after = text.whole.slice(own.index + own[0].length);
  if (!text.isSinglePayment && !MERCHANT_GOES_ON.test(after)) return marked;
  const rest = markedPart({ ...text, whole: text.whole.slice(0, own.index) + after }, habits);
  // A count that is left with no part shows that the mark was the card's after all.
  return rest.part || !(rest.incomplete || marked.parts) ? rest : marked;
}
