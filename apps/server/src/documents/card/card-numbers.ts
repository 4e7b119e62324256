import { uniq } from 'es-toolkit';
import { isFromPicture, isUnclear } from '../doubt';
import { valuesOf, type Labelled } from '../layout/labels';
import { sliceCell, unwrap, type Cell, type Line } from '../layout/lines';
import { matchesOf, pattern } from '../layout/phrases';
import type { SummaryKey } from './words';

const HIDDEN = /[*#•x]/;
const OPENING = pattern()`(?<![\da-z*])(?:\d{4}[ -]?\d{0,4}[ -]?${HIDDEN}|${HIDDEN}{4})(?:[ -]{0,2}${HIDDEN}){0,15}`;
const LAST_FOUR = /(\d{4})(?![\d*]|[.,/]\d)/;
export const MASKED_NUMBER = pattern('g')`${OPENING}[ -]{0,2}${LAST_FOUR}`;
const IN_WORDS = /son (?:4|dort) hanesi:? (\d{4})|(\d{4}) ile biten/g;
const UNMASKED = pattern()`^(?:\d{4}[ -]?){3}${LAST_FOUR}|^(\d{4})$`;
/** Stars come out of a picture as all sorts of things. */
const MISREAD = pattern(
  'g'
)`(?:\d{4}[ -]?\S{0,4}[*#]|^\S{0,3}[*#]\S{0,3} \S)\S{0,12}(?: \S{2,6})? ?(\d{4})(?!\S)`;
const MISREAD_BESIDE_LABEL = /^(?=\d|.*[*#])[^/,]{12,21}(\d{4})$/;
const CUT_SHORT = pattern()`${OPENING}-?(?![ -]*[*#•x])`;
const WRAPPED_END = pattern()`(?:^| |${HIDDEN}-?)(?<!(?:no:|\d\d [a-z]{4,7}) )${LAST_FOUR}(?: (?!sok|sk|cad|\d{0,2}[*#])|$)`;

/** Customer and account numbers are masked in the same way. */
const NOT_A_CARD =
  /(?:musteri|hesap|kimlik|tckn|iban|tel|telefon) ?(?:no|numarasi|)[ :]*$|tr\d\d[ \d*]*$/;

function numbersIn(cell: Cell) {
  const { folded } = cell;
  const misread = isFromPicture(cell) ? matchesOf(MISREAD, folded) : [];
  return [
    ...(misread.length > 0 ? misread : matchesOf(MASKED_NUMBER, folded)),
    ...matchesOf(IN_WORDS, folded),
  ]
    .filter(({ index }) => !NOT_A_CARD.test(folded.slice(0, index)))
    .flatMap((match) => match[1] ?? match[2] ?? []);
}

function labelledNumber(value: Cell, { values }: Labelled<SummaryKey>) {
  const isFirstGroup =
    value.text.length === 4 && values.some(({ folded }) => folded.search(OPENING) === 0);
  if (isFirstGroup) return undefined;
  // What follows a word belongs to another label or another card.
  const cell = sliceCell(value, 0, / [a-z]{5}/.exec(value.folded)?.index);
  const match = (isFromPicture(cell) ? MISREAD_BESIDE_LABEL : UNMASKED).exec(cell.folded);
  return numbersIn(cell)[0] ?? match?.[1] ?? match?.[2];
}

/** Halkbank breaks the number over two lines, with a part of the address in between. */
function brokenNumber(lines: readonly Line[]) {
  const index = lines.findIndex((line) => /\d{4}/.test(CUT_SHORT.exec(line.folded)?.[0] ?? ''));
  const [first, ...following] = index < 0 ? [] : lines.slice(index, index + 4);
  if (!first || numbersIn(first).length > 0) return [];
  return following.flatMap(({ folded }) => WRAPPED_END.exec(folded)?.[1] ?? []).slice(0, 1);
}

/** The last four digits of every card on the document, the main card first. `opening` stands above the rows. */
export function cardNumbers(
  lines: readonly Line[],
  labels: readonly Labelled<SummaryKey>[],
  opening: readonly Line[]
) {
  const labelled = valuesOf(labels, 'card', labelledNumber);
  // Among the rows a label heads a section, which may be any card's.
  const labelledAt = labels.find(({ key }) => key === 'card')?.values[0]?.y ?? 0;
  const headsSection = opening.every(({ y, size }) => y + size < labelledAt);
  const [last4, ...otherLast4] = uniq([
    ...(headsSection ? opening.flatMap(numbersIn) : []),
    ...(labelled.length > 0 ? labelled : brokenNumber(lines)),
    ...lines.flatMap((line, index) => {
      const isWrapped = line.cells.some(({ text }) => /[*#]{4}-?$/.test(text));
      return (isWrapped ? unwrap(lines.slice(index, index + 3)) : [line]).flatMap(numbersIn);
    }),
  ]);
  const cells = lines
    .flatMap((line) => line.cells)
    .filter(({ text }) => last4 && text.includes(last4));
  // When the main card's number could not be made out, the first one found may be another card's.
  const isStandIn =
    labelled.length === 0 && cells.some(isFromPicture) && labels.some(({ key }) => key === 'card');
  return { last4, otherLast4, isFaint: isStandIn || (cells.length > 0 && cells.every(isUnclear)) };
}
