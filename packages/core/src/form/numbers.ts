// A number as people write it, and as a form holds it: "1.234,5" and "1234.5".
import type { Language } from '../text';

export const NUMBER_MARKS = {
  tr: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
} satisfies Record<Language, unknown>;

const UNITS_AND_SPACES = /[\s₺$€%+]|TRY|TL|USD|EUR/gi;
// eslint-disable-next-line security/detect-unsafe-regex -- each repeat starts at its own mark
const GROUPED_WHOLE = /^-?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?!\d)/;

/** Also true of what stands in a field on the way to a number: "", "-" and "12.". */
export const isPlainNumber = (text: string) => /^-?\d*$|^-?\d*\.\d*$/.test(text);

/** "1234.5" as the language writes it. Text that is no number is left for its error to name. */
export function groupDigits(plain: string, language: Language) {
  if (!isPlainNumber(plain)) return plain;
  const { group, decimal } = NUMBER_MARKS[language];
  const [whole = '', fraction] = plain.split('.');
  const grouped = whole.replace(/\B/g, (_, at: number) =>
    at > 0 && at < whole.length && (whole.length - at) % 3 === 0 ? group : ''
  );
  return fraction === undefined ? grouped : grouped + decimal + fraction;
}

/**
 * How much of the text's start has marks that group. The language's own mark groups before exactly
 * three digits. The other one does only where no decimal can be meant: "1,234,567", "1,234.5".
 */
export function groupedLength(text: string, language: Language) {
  const [whole = '', mark] = GROUPED_WHOLE.exec(text) ?? [];
  const { group } = NUMBER_MARKS[language];
  const groups = mark === group || text[whole.length] === group || whole.split(/[.,]/).length > 2;
  return groups ? whole.length : 0;
}

/** The plain number that a text means, or the text itself when it means none. */
export function readNumber(text: string, language: Language) {
  const bare = text.replace(UNITS_AND_SPACES, '').replace('−', '-');
  const end = groupedLength(bare, language);
  const plain = bare.slice(0, end).replace(/[.,]/g, '') + bare.slice(end).replace(',', '.');
  if (!isPlainNumber(plain)) return text;
  return plain
    .replace(/^-?(?=\.)/, '$&0')
    .replace(/^(-?)0+(?=\d)/, '$1')
    .replace(/\.$/, '');
}
