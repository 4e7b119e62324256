// Finds known labels and the text that stands beside or under each.
import { minBy, sortBy } from 'es-toolkit';
import { findDates, leadingDate } from './dates';
import { findFigures, UNIT, unitIn } from './figures';
import { joinCells, overlapOf, sliceCell, WRAP_STEP, type Cell, type Line } from './lines';
import { pattern, spanOf, type Term, type Vocabulary } from './phrases';

export interface Labelled<Key> {
  key: Key;
  label: string;
  /** The words that lead up to it in its cell, back to a figure or a mark. */
  qualifier: string;
  /** A unit named with the label, as in "Dönem Borcu USD". */
  unit?: string;
  /** The value as far as its line goes, then with the lines it may have wrapped onto. */
  values: Cell[];
  /** The value follows its label on one line, and does not stand under it. */
  isBeside: boolean;
  /** No other word in its cell qualifies the label, as "Aşım" does "Limit". */
  isAlone: boolean;
  /** What the value was found among, mirrored where labels follow their values. */
  lines: readonly Line[];
}

const RATE = /\(?(?:% ?|binde )\d[\d.,]*\)?/;
/** What may come between a label and its value: marks, a translation, a rate, a unit. */
const FILLER = pattern()`^(?:[ :;!=.,|>_)]|\+?\*+(?![* ]*\d{4}(?![.,]))|\([^()\d]*\)|\/ ?[a-z][a-z' ]*|ise |${RATE}|${UNIT})*`;
const OPENS_WITH_VALUE = pattern()`^[-+]? ?(?:${UNIT}\.? ?)?[\d*#•]`;
const ENGLISH_WORD = /^(?:date|for|payment|amount|balance|debt|number)$/;
const UNDER_STEP = 5.9;
/** Two labels with their values. A longer line is a table's row. */
const MOST_PAIRED_CELLS = 4;

const fillerOf = ({ folded }: Cell) => FILLER.exec(folded)?.[0] ?? '';
const afterFiller = (cell: Cell) => sliceCell(cell, fillerOf(cell).length);
const isFiller = (cell: Cell) => fillerOf(cell) === cell.folded;
const opensWithValue = (cell: Cell) => OPENS_WITH_VALUE.test(afterFiller(cell).folded);

const cellUnder = (cell: Cell, near: Cell[], step: number) =>
  near.find(
    (other) =>
      other.y - cell.y > cell.size / 2 &&
      other.y - cell.y <= step * Math.max(cell.size, other.size) &&
      overlapOf(cell, other) > 0
  );

function withWrapped(cell: Cell, near: Cell[], depth = 3): Cell[] {
  const next = depth > 0 && cellUnder(cell, near, WRAP_STEP);
  return next ? [cell, ...withWrapped(next, near, depth - 1)] : [cell];
}

function cellBeside(first: Cell, last: Cell, near: Cell[]) {
  const reach = 0.75 * first.size;
  const level = near.filter(
    (cell) =>
      cell.y > first.y - reach &&
      cell.y < last.y + reach &&
      cell.left >= Math.max(first.right, last.right) &&
      !isFiller(cell)
  );
  const nearest = minBy(level, ({ left }) => left);
  return nearest && level.find((cell) => overlapOf(cell, nearest) > 0);
}

/** The English half of a bilingual label is no second label. */
const isTranslation = (folded: string, start: number) =>
  /\/[a-z ]*$/.test(folded.slice(0, start)) &&
  /^(?:statement|payment|due|minimum pay|previous|next)/.test(folded.slice(start));

/** The end of a bilingual label's English half, where it has wrapped. */
function translationUnder(rest: Cell, next: Cell | undefined) {
  const isEnglish = next?.folded.split(' ').every((word) => ENGLISH_WORD.test(word));
  return rest.text.includes('/') && isEnglish ? next : undefined;
}

/** Between the values of a strip, plus and minus say what to do with them and are not signs. */
const withoutOperator = (cell: Cell) =>
  sliceCell(cell, /^[-+] /.test(cell.text) ? 2 : 0, cell.text.replace(/ [-+]$/, '').length);

function valuesIn(cell: Cell) {
  const masks = [...cell.folded.matchAll(/[\d -]{0,7}[*#][*# -]+\d{4}/g)].map(spanOf);
  const others = [...findDates(cell.folded), ...masks];
  const figures = findFigures(cell.folded).filter(({ start, end }) =>
    others.every((other) => end <= other.start || start >= other.end)
  );
  const spans = [...others, ...figures];
  return sortBy(spans, ['start']).map(({ start, end }) =>
    withoutOperator(sliceCell(cell, start, end))
  );
}

/** In a strip, several labels share a line and their values share the next, in the same order. */
function valueUnder<Key>(term: Term<Key>, terms: Term<Key>[], cell: Cell, near: Cell[]) {
  let under = cellUnder(cell, near, UNDER_STEP);
  if (under && isFiller(under)) under = cellUnder(under, near, UNDER_STEP);
  if (!under || !opensWithValue(under)) return undefined;
  const values = valuesIn(under);
  if (values.length === 0 || /[*#]-?$/.test(under.text)) return under;
  const isBare = joinCells(values).text.length > 0.7 * under.text.length;
  const endsCell = isFiller(sliceCell(cell, term.end));
  if (values.length === 1) return endsCell ? withoutOperator(under) : undefined;
  if (!isBare || /\d/.test(cell.text)) return undefined;
  if (values.length === terms.length) return values[terms.indexOf(term)];
  if (endsCell === (term.start === 0)) return undefined;
  return values.at(endsCell ? -1 : 0);
}

/** A centred label may not stand over its value, but two rows of as many cells still pair up. */
function valueInNextRow(cell: Cell, { cells }: Line, next: Line | undefined) {
  const isPair =
    cells.length > 1 && next?.cells.length === cells.length && !cells.some(opensWithValue);
  const value = isPair ? next.cells[cells.indexOf(cell)] : undefined;
  return value && opensWithValue(value) ? withoutOperator(value) : undefined;
}

/** It opens with a date and has a number after some words, which are no label. */
export function isTransaction({ folded }: Line) {
  const date = leadingDate(folded);
  return (
    date !== undefined &&
    /[a-z].*\d/.test(folded.slice(date.end)) &&
    !/tarih|borcu|limiti|asgari/.test(folded)
  );
}

const isLoneValue = (line: Line | undefined) =>
  line?.cells.length === 1 && valuesIn(line)[0]?.text === line.text;

/** Text copied from a screen can list every label first and every value after. */
function valueInList(lines: readonly Line[], index: number) {
  const ahead = lines.slice(index, index + 20);
  const labels = ahead.findIndex(({ text }) => /\d/.test(text));
  if (labels < 1) return undefined;
  let values = 0;
  while (isLoneValue(ahead[labels + values])) values += 1;
  return values > 1 && values >= labels ? ahead[values] : undefined;
}

/** In prose a date stands before its label: "24.11.2026 kesim tarihli ekstreniz". */
function closingDate(before: Cell) {
  const date = findDates(before.folded).at(-1);
  return date?.end === before.folded.trimEnd().length ? sliceCell(before, date.start) : undefined;
}

const mirrored = (line: Line): Line => ({
  ...line,
  cells: line.cells.map((cell) => ({ ...cell, left: -cell.right, right: -cell.left })).reverse(),
});

/** Whether labels stand before their values or after them is decided once for the document. */
export function withLabelsFirst<Key>(
  lines: readonly Line[],
  termsIn: Vocabulary<Key>,
  leastPairs = 2
) {
  const isPair = (label?: Cell, value?: Cell) =>
    label &&
    value &&
    !/\d/.test(label.text) &&
    (opensWithValue(value) || RATE.test(value.folded)) &&
    termsIn(label.folded)[0]?.start === 0;
  const short = lines.filter(
    (line) => line.cells.length <= MOST_PAIRED_CELLS && !isTransaction(line)
  );
  const after = short.filter(({ cells }) => isPair(cells.at(-1), cells.at(-2)));
  const before = () => short.filter(({ cells }) => isPair(cells[0], cells[1]));
  return after.length >= leastPairs && after.length > 2 * before().length
    ? lines.map(mirrored)
    : lines;
}

export function findLabelled<Key>(printed: readonly Line[], termsIn: Vocabulary<Key>) {
  const lines = withLabelsFirst(printed, termsIn);
  const found: Labelled<Key>[] = [];
  /** How much of a cell is the wrapped tail of a label that began above it. */
  const taken = new Map<Cell, number>();

  for (const [index, line] of lines.entries()) {
    if (line.cells.length > 2 && isTransaction(line)) continue;
    const near = lines.slice(Math.max(0, index - 2), index + 9).flatMap(({ cells }) => cells);
    for (const cell of line.cells.filter(({ folded }) => /[a-z]/.test(folded))) {
      const stack = withWrapped(cell, near);
      const { folded } = joinCells(stack);
      const terms = termsIn(folded).filter(
        ({ start }) =>
          start >= (taken.get(cell) ?? 0) &&
          start < cell.text.length &&
          !isTranslation(folded, start)
      );
      for (const [order, term] of terms.entries()) {
        let [last, end] = [cell, term.end];
        for (const next of stack.slice(1)) {
          if (end <= last.text.length) break;
          [last, end] = [next, end - last.text.length - 1];
          taken.set(last, end);
        }
        const rest = sliceCell(last, end, terms[order + 1]?.start);
        const endsCell = order === terms.length - 1;
        const tail = translationUnder(rest, stack[stack.indexOf(last) + 1]) ?? last;
        const before = sliceCell(cell, 0, term.start);
        const label = folded.slice(term.start, term.end);
        const beside = isFiller(rest) ? endsCell && cellBeside(cell, tail, near) : rest;
        const isInSentence = term.start > 0 && !isFiller(rest);
        const value = label.endsWith('tarihli')
          ? closingDate(before)
          : beside && opensWithValue(beside)
            ? beside
            : (valueInList(lines, index) ??
              valueUnder(term, terms, last, near) ??
              (isInSentence ? undefined : valueInNextRow(cell, line, lines[index + 1])) ??
              beside);
        if (!value) continue;
        found.push({
          key: term.key,
          label,
          qualifier:
            before.folded
              .slice(terms[order - 1]?.end)
              .split(/[^a-z ]/)
              .at(-1) ?? '',
          unit: unitIn(
            `${fillerOf(rest)} ${fillerOf(value)} ${isFiller(before) ? before.folded : ''}`
          ),
          values: [value, joinCells(withWrapped(value, near))].map(afterFiller),
          isBeside: value === beside,
          isAlone: term.start === 0 && ((endsCell && isFiller(rest)) || opensWithValue(rest)),
          lines,
        });
      }
    }
  }
  return found;
}

/** Each value of a label that `parse` accepts, in the order of the document. */
export const valuesOf = <Key, Value>(
  labelled: readonly Labelled<Key>[],
  wanted: Key,
  parse: (cell: Cell, label: Labelled<Key>) => Value | undefined
) =>
  labelled
    .filter(({ key }) => key === wanted)
    .flatMap((label) => label.values.flatMap((cell) => parse(cell, label) ?? []).slice(0, 1));
