// Takes the holder's name, address and national id out of the text that goes to an AI model.
import { findDates } from '../layout/dates';
import { findFigures, looksLikeMoney } from '../layout/figures';
import { overlapOf, type Cell, type Line } from '../layout/lines';
import { MASKED_NUMBER } from '../card/card-numbers';
import { CARD_TABLE, summaryTerms } from '../card/words';
import { pattern, phrases, spanOf, type Span } from '../layout/phrases';
import { tradeTerms } from '../trade/words';

const NAME_LABEL = phrases([
  'sayın',
  'sn',
  '(müşteri )?ad(ı)?/(ve )?soyad(ı)?(/ünvan(ı)?)?',
  'müşteri (adı|ismi|ünvanı)',
  '(kart|hesap) (sahibi|hamili)',
  'isim( soyisim)?',
  'yatırımcı( adı)?',
]);
const ADDRESS_LABEL = phrases(['((ev|iş|müşteri|yazışma|ekstre) )?adres(i)?']);
const ADDRESS =
  /\b(?:mah|mh|mahallesi|cad|cd|caddesi|sok|sk|sokak|sokagi|bulvari?|blv|bulv|apt|apartmani|sitesi|blok|daire|koyu)\b|\b(?:kat|d) ?: ?\d|(?:^| )\d{5} (?!try|usd|eur|adet|pay|lot)[a-z]{3}|^[a-z]+ ?\/ ?[a-z]+ \d{5}$/;
/** A national id, whole or masked; an IBAN; a mail address; a mobile number. */
const IDENTIFIER = pattern(
  'g'
)`(?<![\d*.,])\d[\d*]{9}\d(?![\d*]|[.,]\d)|\b\d{3} \d{3} \d{3} \d\d(?![\d.,])|\btr\d\d[\d *]{20,30}|[\w.+-]{1,64}@[\w.-]+|\b0? ?\(?5\d\d\)? \d{3} \d\d ?\d\d\b`;
const AFTER_CARD_NUMBER = pattern()`${MASKED_NUMBER}`;
const NAME = /^(?: ?\/(?:name|customer|card|holder|surname| )+|)[ :./-]*([a-z][a-z*. ]*)/;
const NOT_A_NAME =
  /\b(?:ile|nolu|numarali|kart\w*|harcama\w*|islem\w*|toplam|onceki|musteri\w*|hesap|ekstre\w*|bank\w*|dekont|ozeti|donem|tckn|t\.?c|sube\w*|adres\w*|asil|ek|sanal)\b/;

const HIDDEN = '█';

/** Labels, dates, amounts and the parts of a card number, which can share a line with an address. */
const factsIn = (folded: string): Span[] => [
  ...summaryTerms(folded),
  ...findDates(folded),
  ...findFigures(folded).filter(looksLikeMoney),
  ...[...folded.matchAll(/[\d -]{0,7}[*#]{2}[*# -]*\d{0,4}|^\d{4}\b/g)].map(spanOf),
];

const firstFact = (folded: string) =>
  Math.min(folded.length, ...factsIn(folded).map(({ start }) => start));

function nameAt(folded: string) {
  const name = NAME.exec(folded.slice(0, firstFact(folded)))?.[1] ?? '';
  return (
    name
      .split(NOT_A_NAME)[0]
      ?.match(/[a-z][a-z*]+/g)
      ?.slice(0, 5) ?? []
  );
}

const after = (mark: RegExp, { folded }: Cell) => {
  const match = mark.exec(folded);
  return match ? folded.slice(match.index + match[0].length) : undefined;
};

const isPlainText = ({ folded }: Cell) =>
  firstFact(folded) === folded.length &&
  !NOT_A_NAME.test(folded) &&
  ![CARD_TABLE.termsIn, tradeTerms].some((termsIn) => termsIn(folded)[0]?.start === 0);

function findPersonal(lines: readonly Line[]) {
  const names = new Set<string>();
  const addresses = new Set<Cell>();
  for (const [index, line] of lines.entries()) {
    if (findDates(line.folded)[0]?.start === 0) continue;
    for (const [position, cell] of line.cells.entries()) {
      const inColumn = (from: number, to: number) =>
        lines
          .slice(Math.max(0, index + from), index + to)
          .flatMap(({ cells }) =>
            cells.filter(
              (other) => overlapOf(cell, other) > 0 && Math.abs(other.y - cell.y) < 4 * cell.size
            )
          );
      const [above, below] = [inColumn(-2, 0).at(-1), inColumn(1, 3)];
      const next = line.cells.slice(position + 1).find(({ text }) => text !== ':') ?? below[0];
      const valueAfter = (label: RegExp) => {
        const rest = after(label, cell);
        return rest !== undefined && !/[a-z]{2}/.test(rest.replace(/^ ?\/[a-z ]+:?$/, ''))
          ? next
          : undefined;
      };

      const isAddress = ADDRESS.test(cell.folded) || cell.folded.search(ADDRESS_LABEL) === 0;
      const isGreeting = NAME_LABEL.test(cell.folded);
      const addressee =
        isAddress && above && !addresses.has(above) && isPlainText(above)
          ? above.folded
          : undefined;
      const named = [
        valueAfter(NAME_LABEL)?.folded ?? after(NAME_LABEL, cell),
        after(AFTER_CARD_NUMBER, line),
        addressee,
      ];
      for (const word of named.flatMap((text) => nameAt(text ?? ''))) names.add(word);

      const block = [
        isAddress && cell,
        isAddress && valueAfter(ADDRESS_LABEL),
        ...(isAddress || isGreeting ? below.filter(isPlainText) : []),
      ];
      for (const part of block) if (part) addresses.add(part);
    }
  }
  return { names, addresses };
}

export function redactedText(lines: readonly Line[]) {
  const { names, addresses } = findPersonal(lines);
  const redact = (cell: Cell) => {
    const letters = [...cell.text];
    const hide = ({ index, 0: match }: RegExpExecArray) =>
      letters.fill(HIDDEN, index, index + match.length);
    const kept = addresses.has(cell) ? factsIn(cell.folded) : undefined;
    for (const word of cell.folded.matchAll(/[a-z][a-z*]*|\d+/g)) {
      const isAddress = kept?.every(({ start, end }) => word.index < start || word.index >= end);
      if (isAddress || names.has(word[0])) hide(word);
    }
    for (const identifier of cell.folded.matchAll(IDENTIFIER)) hide(identifier);
    return letters.join('').replace(/█[█ .:/-]*█/g, HIDDEN);
  };
  return lines.map(({ cells }) => cells.map(redact).join(' | ')).join('\n');
}
