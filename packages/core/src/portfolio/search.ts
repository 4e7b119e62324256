import type { Day } from '../calendar';
import { textMatcher } from '../text';

const twoDigits = (digits = '') => digits.padStart(2, '0');

/** The part of YYYY-MM-DD that a word spells: 01.06.2026, 1/6/26, 01.06, 06.2026 or 2026-06-01. */
function datePartOf(word: string) {
  if (/^\d{4}-\d\d(-\d\d|)$/.test(word)) return word;
  const [, month, itsYear] = /^(\d\d?)[./-](\d{4})$/.exec(word) ?? [];
  if (month) return `${itsYear}-${twoDigits(month)}-`;
  const [, day, ofMonth, year = ''] =
    /^(\d\d?)[./-](\d\d?)(?:[./-](\d{4}|\d\d|)|)$/.exec(word) ?? [];
  return day && `${year}-${twoDigits(ofMonth)}-${twoDigits(day)}`;
}

/** Whether a transaction fits what was typed: each date by its day, and the rest by its words. */
export function readActivityQuery(query: string) {
  const words = query.trim().split(/\s+/);
  const dateParts = words.flatMap((word) => datePartOf(word) ?? []);
  const matches = textMatcher(words.filter((word) => !datePartOf(word)).join(' '));
  return (date: Day, text: string) =>
    dateParts.every((part) => date.includes(part)) && matches(text);
}
