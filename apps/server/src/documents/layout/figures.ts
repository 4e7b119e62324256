import { DECIMAL_MARKS, type DecimalMark } from '@kesedar/core/document';
import { MAX_KURUS, toKurus, type Decimal, type Kurus } from '@kesedar/core/money';
import { isNotNil, uniq } from 'es-toolkit';
import { matchesOf, pattern, spanOf, type Span } from './phrases';
import { remembered } from './remembered';

export const FOREIGN_UNIT = /usd|euro?|gbp|chf|jpy|sar|aed|rub|cad|aud|sek|nok|dkk|cny|[$€£]/;
export const UNIT = pattern()`(?<![a-z])(?:tl|try|₺|${FOREIGN_UNIT}|xau|xag|gram|gr|gms|alt(?= ?\(gr|$))(?![a-z])`;

export const LIRA = 'TRY';
export const GRAMS = 'GR';
const UNIT_CODES: Record<string, string> = {
  tl: LIRA,
  '₺': LIRA,
  $: 'USD',
  '€': 'EUR',
  euro: 'EUR',
  '£': 'GBP',
  xau: GRAMS,
  xag: GRAMS,
  gram: GRAMS,
  alt: GRAMS,
  gms: GRAMS,
};

/** The first currency named in the text, as its code, or `GRAMS`. */
export const unitIn = remembered((folded) => {
  const unit = UNIT.exec(folded)?.[0];
  return unit && (UNIT_CODES[unit] ?? unit.toUpperCase());
});

const TURKISH = pattern()`^(?:\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?$`;
const ENGLISH = pattern()`^(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d+)?$`;
const ONE_SEPARATOR_FOR_BOTH = pattern()`^[1-9]\d{0,2}(?:[.,]\d{3})+[.,]\d\d$`;

/** What the digits can mean, the Turkish way first. Only the likes of `1.250` mean two things. */
function meaningsOf(digits: string): Decimal[] {
  if (ONE_SEPARATOR_FOR_BOTH.test(digits)) {
    return [`${digits.slice(0, -3).replace(/\D/g, '')}.${digits.slice(-2)}`];
  }
  return uniq(DECIMAL_MARKS.map((mark) => meaningWith({ digits }, mark)).filter(isNotNil));
}

/** A dash set apart from the number may be a minus, an empty cell or part of the text before. */
export type Sign = 'none' | 'plus' | 'minus' | 'dash';

export interface Figure extends Span {
  digits: string;
  meanings: Decimal[];
  sign: Sign;
  unit?: string;
  /** Printed with its kuruş, as money is and a count of points is not. */
  hasKurus: boolean;
}

/** Other codes are also words that end a merchant's name, as CAD is a street. */
const LEADING_UNIT = /(?<![a-z])(?:tl|try|usd|eur|gbp|chf|jpy|[₺$€£]|xau|xag|gram|gr)(?![a-z])/;
const BEFORE = pattern()`(?:(?<![a-z\d])[-+] ?|\+|(?<!\d ?|tl ?)\(-\) ?)?(?:${LEADING_UNIT}\.? ?[-+]?)?`;
const DIGITS = /(?<![\d%]|\d[.,:/]|% )\d[\d.,]{0,24}(?<=\d)(?![.,:]?\d| ?%(?! ?\d)|\/\d)/;
const KURUS = /[.,]\d\d$/;
const TRAILING_SIGN = /[-+](?![a-z\d])| ?\([-+]\)| [-+]$/;
const AFTER = pattern()`${TRAILING_SIGN}?(?: ?${UNIT}(?!\.\d)(?<![₺$€£](?=\d))${TRAILING_SIGN}?)?`;
const FIGURE = pattern('g')`(${BEFORE})(${DIGITS})(,-)?(${AFTER})`;

function signOf(before: string, after: string): Sign {
  if (/-(?! )/.test(before) || /(?<! )-/.test(after)) return 'minus';
  if ((before + after).includes('+')) return 'plus';
  return (before + after).includes('-') ? 'dash' : 'none';
}

export const findFigures = remembered((folded): readonly Figure[] =>
  matchesOf(FIGURE, folded)
    .map((match) => {
      const [, before = '', digits = '', noKurus, after = ''] = match;
      return {
        digits,
        meanings: meaningsOf(noKurus ? `${digits},00` : digits),
        sign: signOf(before, after),
        unit: unitIn(`${before} ${after}`),
        hasKurus: Boolean(noKurus) || KURUS.test(digits),
        ...spanOf(match),
      };
    })
    .filter(({ meanings }) => meanings.length > 0)
);

const SPACED_THOUSANDS = pattern()`^[-+]?\d{1,3}(?:[ ']\d{3})+(?![\d%])`;

/** For text known to open with one number, where a space cannot be the gap between two. */
export const closeThousands = (text: string) =>
  text.replace(SPACED_THOUSANDS, (number) => number.replace(/[ ']/g, ''));

export function leadingFigure(folded: string): Figure | undefined {
  if (!/\d/.test(folded)) return undefined;
  // Most cells of a long list are a bare number.
  const meanings = /^[\d.,]{0,24}\d$/.test(folded) ? meaningsOf(folded) : [];
  return meanings.length > 0
    ? {
        digits: folded,
        meanings,
        sign: 'none',
        hasKurus: KURUS.test(folded),
        start: 0,
        end: folded.length,
      }
    : findFigures(closeThousands(folded)).find(({ start }) => start === 0);
}

export const looksLikeMoney = ({ hasKurus, unit }: Figure) =>
  unit !== GRAMS && (hasKurus || unit !== undefined);

/** Money has no third decimal, so `1.250` and `1,250` are both whole lira. */
export function kurusOf({ meanings }: Figure): Kurus | undefined {
  const kurus = toKurus(meanings.find((meaning) => !meaning.includes('.')) ?? meanings[0] ?? 0);
  return kurus <= MAX_KURUS ? kurus : undefined;
}

/** What the figure means where `mark` stands before decimals, if it can be written so at all. */
export function meaningWith(
  { digits }: Pick<Figure, 'digits'>,
  mark: DecimalMark
): Decimal | undefined {
  if (mark === '.') return ENGLISH.test(digits) ? digits.replaceAll(',', '') : undefined;
  return TURKISH.test(digits) ? digits.replaceAll('.', '').replace(',', '.') : undefined;
}
