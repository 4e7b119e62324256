import type { Language } from '../text';

const MARKS = {
  tr: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
} satisfies Record<Language, unknown>;

/** Also true of what stands in a field on the way to a number: "", "-" and "12.". */
export const isPlainNumber = (text: string) => /^-?\d*$|^-?\d*\.\d*$/.test(text);

/** "1234.5" as the language writes it. Text that is no number is left for its error to name. */
export function groupDigits(plain: string, language: Language) {
  if (!isPlainNumber(plain)) return plain;
  const { group, decimal } = MARKS[language];
  const [whole = '', fraction] = plain.split('.');
  const grouped = whole.replace(/\B/g, (_, at: number) =>
    at > 0 && at < whole.length && (whole.length - at) % 3 === 0 ? group : ''
  );
  return fraction === undefined ? grouped : grouped + decimal + fraction;
}

/** A lone mark before three digits is read the language's way; any other last mark is decimal. */
function readPasted(text: string, language: Language) {
  const bare = text.replace(/[\s₺$€%+]|TRY|TL|USD|EUR/gi, '').replace('−', '-');
  if (!/^-?[\d.,]*$/.test(bare)) return text;
  const marks = bare.replace(/[^.,]/g, '');
  const onlyGroups =
    marks.length > 1
      ? new Set(marks).size === 1
      : marks === MARKS[language].group && /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(bare);
  const decimalAt = onlyGroups ? -1 : bare.search(/[.,]\d*$/);
  return bare.replace(/[.,]/g, (_, at: number) => (at === decimalAt ? '.' : ''));
}

function readKeyed(before: string, keyed: string, after: string, language: Language) {
  const plain = (shown: string) => shown.replaceAll(MARKS[language].group, '').replace(',', '.');
  const [head, tail] = [plain(before), plain(after)];
  if (keyed === '-' && !head) return `-${tail}`;
  if (!/[.,]/.test(keyed)) return head + keyed.replace(/\D/g, '') + tail;
  if (!(head + tail).includes('.')) return `${head}.${tail}`;
  // A second mark after "1.234" shows that the first was meant to group.
  return !tail && /[1-9]\d*\.\d{3}$/.test(head) ? `${head.replace('.', '')}.` : head + tail;
}

/** The plain number meant when a field that showed `shown` is edited to `edited`. */
export function readTypedNumber(shown: string, edited: string, language: Language) {
  const shorter = Math.min(shown.length, edited.length);
  let start = 0;
  while (start < shorter && shown[start] === edited[start]) start += 1;
  const end = edited.length - (shorter - start);
  const [keyed, after] = [edited.slice(start, end), edited.slice(end)];
  const byKeyboard = shown.endsWith(after) && (keyed.length <= 1 || /^\d+$/.test(keyed));
  const plain = byKeyboard
    ? readKeyed(edited.slice(0, start), keyed, after, language)
    : readPasted(edited, language);
  return plain.replace(/^0+(?=\d)/, '').replace(/^\./, '0.');
}
