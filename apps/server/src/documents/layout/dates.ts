import type { Day } from '@kesedar/core/calendar';
import type { DateOrder } from '@kesedar/core/document';
import { daySchema } from '@kesedar/core/schema';
import { matchesOf, pattern, spanOf, type Span } from './phrases';
import { remembered } from './remembered';

/** Turkish, with or without its own letters, then the short forms and English. */
const MONTHS = [
  'ocak|oca|january|jan',
  's?ubat|sub|february|feb',
  'mart|march|mar',
  'n[il ]?san|nis|april|apr',
  'may[il ]?s|may',
  'haz[il ]?ran|haz|june|jun',
  'temmuz|tem|july|jul',
  'a[g ]?ustos|agu|august|aug',
  'eyl[u ]?l|eyl|september|sept|sep',
  'ek[il ]?m|eki|october|oct',
  'kas[il ]?m|kas|november|nov',
  'aral[il ]?k|ara|december|dec',
].map((names) => pattern()`(?<![a-z])${names}(?![a-z])`);

const MONTH = MONTHS.map(({ source }) => source).join('|');
const YEAR = /(?:19|20)\d\d/;
const YEAR_FIRST = pattern()`(${YEAR})[-./] ?(\d\d?)[-./] ?(\d\d?)`;
const DAY_FIRST = pattern()`(\d\d?) ?[-./] ?(\d\d?) ?[-./](?: ?(${YEAR})|(\d\d)(?![\d,]|\.\d))`;
const NAMED = pattern()`(\d\d?)[-./ ]{0,2}(${MONTH})(?:[-./, ]{0,2}(${YEAR})(?![.,]\d)|-(\d\d)\b|[. ]([23]\d)$)?`;
const NAME_FIRST = pattern()`(${MONTH})\.? (\d\d?), (${YEAR})`;
const DATE = pattern('g')`(?<!\d|\d[.,])(?:${YEAR_FIRST}|${DAY_FIRST}|${NAMED}|${NAME_FIRST})`;

export interface PrintedDate extends Span {
  date: number;
  month: number;
  year?: number;
  /** Written in figures with the year last, so that day and month could be the other way round. */
  swappable: boolean;
}

export const findDates = remembered((folded): readonly PrintedDate[] =>
  matchesOf(DATE, /\d/.test(folded) ? folded : '').map((match) => {
    const [first = '', second = '', third] = match.slice(1).filter(Boolean);
    const [date, month = '', year] = /^\d{4}/.test(first)
      ? [third, second, first]
      : /^\d/.test(first)
        ? [first, second, third]
        : [second, first, third];
    return {
      date: Number(date),
      month: Number(month) || MONTHS.findIndex((names) => names.test(month)) + 1,
      year: year ? Number(year.padStart(4, '20')) : undefined,
      swappable: date === first && /^\d/.test(month),
      ...spanOf(match),
    };
  })
);

export const withoutDates = (folded: string) =>
  folded.replace(DATE, (date) => ' '.repeat(date.length));

export const leadingDate = (folded: string) => findDates(folded).find(({ start }) => start === 0);

/** Undefined without a year, or when no such day exists. */
export function toDay(printed: PrintedDate | undefined, order?: DateOrder): Day | undefined {
  if (!printed?.year) return undefined;
  const { year, month, date, swappable } = printed;
  const parts = order === 'monthFirst' && swappable ? [year, date, month] : [year, month, date];
  return daySchema.safeParse(parts.map((part) => String(part).padStart(2, '0')).join('-')).data;
}

const COMPACT = /^((?:19|20)\d\d)([01]\d)([0-3]\d)(?:[t ]?[\d:]{4,8}z?|)$/;
const YEARLESS = /^(\d\d?)[./](\d\d?)$/;

/** Digits that are a date only because they fill a column of dates: 20261207, or 07/12. */
export function bareDate(folded: string): PrintedDate | undefined {
  const span = { start: 0, end: folded.length };
  const [, year, month, date] = COMPACT.exec(folded)?.map(Number) ?? [];
  if (month && date) return { year, month, date, swappable: false, ...span };
  const [, first, second] = YEARLESS.exec(folded)?.map(Number) ?? [];
  return first && second ? { date: first, month: second, swappable: true, ...span } : undefined;
}
