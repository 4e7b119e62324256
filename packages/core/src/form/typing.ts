// A number field while it is typed in. The keys pressed are kept apart from the marks that the
// field adds, so a number keyed always means what the same text would mean pasted.
import type { Language } from '../text';
import { groupDigits, groupedLength, isPlainNumber, NUMBER_MARKS, readNumber } from './numbers';

export interface NumberEntry {
  /** What the user put in, without the marks that the field added. */
  keys: string;
  text: string;
  caret: number;
  /** The plain number meant. */
  value: string;
  /** The input's text before it was regrouped. A phone applies a quick next key to this. */
  raw: string;
}

/** A field at rest, with its value written the language's way. */
export function settledEntry(value: string, language: Language): NumberEntry {
  const text = groupDigits(value, language);
  const keys = isPlainNumber(value) ? value.replace('.', NUMBER_MARKS[language].decimal) : value;
  return { keys, text, caret: text.length, value, raw: text };
}

/** Digits are grouped for the user until they press the grouping mark themselves. */
function textOf(keys: string, language: Language) {
  const plain = keys.replace(',', '.');
  const leftAlone = keys.includes(NUMBER_MARKS[language].group) || !isPlainNumber(plain);
  return leftAlone ? keys : groupDigits(plain, language);
}

const countKeys = (text: string, keys: string) =>
  [...text].reduce((count, character) => count + Number(character === keys[count]), 0);

function positionAfterKeys(text: string, keys: string) {
  return [...keys].reduce((position, key) => text.indexOf(key, position) + 1, 0);
}

/** The keys on each side of the caret, where one key or a run of digits made `raw` of `before`. */
function applyKey(keys: string, before: string, raw: string, caret: number) {
  const end = before.length - (raw.length - caret);
  if (end < 0 || before.slice(end) !== raw.slice(caret)) return undefined;
  let start = 0;
  while (start < Math.min(end, caret) && before[start] === raw[start]) start += 1;
  const added = raw.slice(start, caret);
  const isOneKey = added.length <= 1 && end - start <= 1;
  // Text that replaces the field's end may be a whole new number that merely starts alike.
  const keepsNumber = end === start || end < before.length;
  if (!isOneKey && !(keepsNumber && /^\d*$/.test(added))) return undefined;
  return {
    head: keys.slice(0, countKeys(before.slice(0, start), keys)) + added,
    tail: keys.slice(countKeys(before.slice(0, end), keys)),
  };
}

/** The entry after the input's text became `raw`, with the caret where the edit left it. */
export function editEntry(
  entry: NumberEntry,
  { raw, caret = raw.length }: { raw: string; caret?: number },
  language: Language
): NumberEntry {
  // In the middle of a grouped number the marks move with the digits, whoever typed them.
  const grouped = caret < raw.length ? groupedLength(entry.keys, language) : 0;
  const before = entry.keys.slice(0, grouped).replace(/[.,]/g, '') + entry.keys.slice(grouped);
  const { head, tail } = applyKey(before, entry.text, raw, caret) ??
    applyKey(before, entry.raw, raw, caret) ?? {
      head: raw.slice(0, caret),
      tail: raw.slice(caret),
    };
  const keys = head + tail;
  const text = textOf(keys, language);
  return {
    keys,
    text,
    raw,
    caret: positionAfterKeys(text, head),
    value: readNumber(keys, language),
  };
}
