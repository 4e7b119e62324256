// Cuts the body of a table into rows and columns.
import type { LeftOut, LeftOutReason } from '@kesedar/core/document';
import { maxBy, median } from 'es-toolkit';
import { bareDate, findDates, leadingDate, type PrintedDate } from './dates';
import { leadingFigure } from './figures';
import type { Column, Table } from './headers';
import {
  cellAt,
  groupWhile,
  isFromSheet,
  joinCells,
  overlapOf,
  sliceCell,
  unwrap,
  WRAP_STEP,
  type Cell,
  type Line,
} from './lines';

const MAX_QUOTED_LENGTH = 200;
const EMPTY_CELL = joinCells([]);

interface Piece<Role> extends Cell {
  role?: Role;
  /** Its column's heading, folded. */
  heading: string;
  /** Where its column begins, which tells two columns of one role apart. */
  columnLeft: number;
}

export interface PlacedLine<Role> extends Line {
  /** Empty when the table has no positions. */
  placed: Piece<Role>[];
}

export interface Row<Role> extends Cell {
  lines: PlacedLine<Role>[];
  date?: PrintedDate;
  bills: boolean;
}

export const joinRows = <Role>(rows: Row<Role>[]): Row<Role> => ({
  ...joinCells(rows),
  lines: rows.flatMap(({ lines }) => lines),
  date: rows[0]?.date,
  bills: rows.some(({ bills }) => bills),
});

export const isTotal = ({ folded }: Pick<Cell, 'folded'>) =>
  /\b(?:toplam(?:i|lar|)|totals?)\b/.test(folded);

/** A row that was not taken, as the reply lists it. */
export const leaveOut = ({ lines }: { lines: Line[] }, reason: LeftOutReason): LeftOut => ({
  line: lines[0]?.number,
  text: joinCells(lines).text.slice(0, MAX_QUOTED_LENGTH),
  reason,
});

type WithDate<Role> = Role | 'date' | 'description';

const MAX_ROW_LINES = 8;

export function piecesFor<Role>(lines: readonly PlacedLine<Role>[], ...roles: NoInfer<Role>[]) {
  return allPieces(lines).filter(({ role }) => role && roles.includes(role));
}

export const allPieces = <Role>(lines: readonly PlacedLine<Role>[]): readonly Piece<Role>[] =>
  lines.length > 1 ? lines.flatMap(({ placed }) => placed) : (lines[0]?.placed ?? []);

export function inColumn<Role>(lines: readonly PlacedLine<Role>[], wanted: Role): Cell {
  const pieces = piecesFor(lines, wanted);
  return pieces.length > 1
    ? joinCells(pieces.sort((one, other) => one.columnLeft - other.columnLeft))
    : (pieces[0] ?? EMPTY_CELL);
}

/** The top line of a row whose date stands under its words, as in a bank's app. */
export function overItsDate<Role>({ lines: [top, ...under] }: Row<Role>, { columns }: Table<Role>) {
  const isOver = columns.length === 0 && under.some(({ folded }) => leadingDate(folded));
  return top && isOver && /^[a-z]/.test(top.folded) ? top : undefined;
}

const wordsOf = (cell: Cell) =>
  [...cell.text.matchAll(/\S+/g)].map(({ index, 0: word }) =>
    sliceCell(cell, index, index + word.length)
  );

/** A header is often narrower than its column, so each takes in the cells plainly under it. */
function widen<Role>(columns: Column<Role>[], lines: Line[]) {
  const widened = columns.map((column) => ({ ...column }));
  // A footer has three cells too, set with no regard to the columns.
  const rows = lines.filter(({ cells, text }) => cells.length > 2 && /\d[.,/-]\d/.test(text));
  for (const cell of rows.flatMap(({ cells }) => cells)) {
    const [column, second] = widened.filter((other) => overlapOf(cell, other) > 0);
    if (!column || second) continue;
    column.left = Math.min(column.left, cell.left);
    column.right = Math.max(column.right, cell.right);
  }
  return widened;
}

function columnOf<Role>(cell: Cell, columns: Column<WithDate<Role>>[]) {
  const nearest = maxBy(columns, (column) => overlapOf(cell, column));
  if (!nearest || overlapOf(cell, nearest) > 0) return nearest;
  const before = columns.findLast(({ right }) => right <= cell.left);
  const after = columns.find(({ left }) => left >= cell.right);
  if (!before || !after) return nearest;
  // Under no header: numbers are set to the right of their column and words to the left.
  const followsWords = before.role === 'description' || before.role === 'name';
  const followsText = before.role === 'date' || followsWords;
  if (/^\d/.test(cell.text) || leadingFigure(cell.folded)) return followsText ? after : before;
  return followsWords ? before : after;
}

function place<Role>({ columns, positioned, lines }: Table<WithDate<Role>>) {
  // A sheet's cells each fill one column.
  const isGrid = isFromSheet(lines[0]);
  const widened = isGrid ? columns : widen(columns, lines);
  const spansColumns = (cell: Cell) =>
    widened.filter((column) => overlapOf(cell, column) > 0).length > 1;
  const toPiece = (cell: Cell) => {
    const column = columnOf(cell, widened);
    return Object.assign(cellAt(cell, cell.text, cell.folded), {
      role: column?.role,
      heading: column?.folded ?? '',
      columnLeft: column?.left ?? 0,
    });
  };
  const piecesOf = (cell: Cell): Piece<WithDate<Role>>[] => {
    if (!spansColumns(cell)) return [toPiece(cell)];
    const dateEnd = leadingDate(cell.folded)?.end ?? 0;
    const words = wordsOf(sliceCell(cell, dateEnd))
      .map(toPiece)
      .map((word) => (word.role === 'date' ? { ...word, role: 'description' as const } : word));
    return dateEnd ? [{ ...toPiece(sliceCell(cell, 0, dateEnd)), role: 'date' }, ...words] : words;
  };
  const piecesOn = ({ cells }: Line) =>
    !isGrid && cells.some(spansColumns) ? cells.flatMap(piecesOf) : cells.map(toPiece);
  return lines.map((line) => ({ placed: positioned ? piecesOn(line) : [], ...line }));
}

/** Fold marks, a row number, a card number or the row's status can stand before its date. */
const BEFORE_DATE = /^[^a-z]*$|^[a-z] $|^(?:bekleyen islem|donem ?ici|bekleyen|donem) $/;

function openingDate(folded: string) {
  const [date] = findDates(folded);
  return date && BEFORE_DATE.test(folded.slice(0, date.start)) ? date : undefined;
}

/** The date that begins on a line, though it may end on a later one. */
function dateAt<Role>(lines: PlacedLine<WithDate<Role>>[], index: number) {
  const line = lines[index] as PlacedLine<WithDate<Role>>;
  const own = inColumn([line], 'date').folded;
  const whole = openingDate(own);
  const plain = whole ? whole.year && whole : bareDate(own);
  if (plain) return plain;
  const following = lines.slice(index + 1, index + 4);
  const wrapped = openingDate(inColumn([line, ...following], 'date').folded);
  const date = wrapped && wrapped.start < own.length ? wrapped : openingDate(line.folded);
  if (!date || date.year) return date;
  const year = following.slice(0, 2).find(({ text }) => /^20\d\d(?: |$)/.test(text));
  return { ...date, year: year && Number(year.text.slice(0, 4)) };
}

const SUMMARY = /\btoplam|(?:borcu?|limiti?|bakiye(?:si|))(?:[nu]+z|niz|)\W+\d/;
const MONEY_AT_END = /\d[.,]\d\d(?: ?\D{1,3}|)$/;

/** An app's list has no header, and may set each date under the words and the amount of its row. */
function datesStandUnder(lines: readonly (Line & { date?: PrintedDate })[]) {
  const opensRow = (line?: (typeof lines)[number]) =>
    line &&
    !line.date &&
    line.cells.length > 1 &&
    MONEY_AT_END.test(line.folded) &&
    !SUMMARY.test(line.folded);
  const dated = lines.flatMap(({ date }, index) => (date ? index : []));
  return (
    dated.length > 1 &&
    dated.every((index) => opensRow(lines[index - 1]) && (lines[index] as Line).cells.length < 3) &&
    !opensRow(lines[(dated.at(-1) ?? 0) + 1])
  );
}

/**
 * Lines are one row when they stand closer than rows do. A row has one date, and one line for which
 * `bills` holds. A heading is a row by itself.
 */
export function rowsOf<Role>(
  table: Table<WithDate<Role>>,
  bills: (line: PlacedLine<WithDate<Role>>) => boolean = () => false,
  isHeading: (line: Line) => boolean = () => false
): Row<WithDate<Role>>[] {
  const lines = place(table).map((line, index, all) => ({
    date: dateAt(all, index),
    bills: bills(line),
    heads: isHeading(line),
    step: line.y - (all[index - 1]?.y ?? -Infinity),
    ...line,
  }));
  if (table.columns.length === 0 && datesStandUnder(lines))
    for (const line of lines) line.step = line.date ? 0 : Infinity;
  const stepsBetweenRows = groupWhile(lines, (_line, previous) => !previous.date)
    .slice(1)
    .filter((group) => group.at(-1)?.date)
    .map((group) => group.reduce((widest, { step }) => Math.max(widest, step), 0));
  const rowStep = median(stepsBetweenRows);

  return groupWhile(
    lines,
    (line, previous, row) =>
      !line.heads &&
      !previous.heads &&
      line.step < Math.min(0.9 * (rowStep || 1.5 * line.size), WRAP_STEP * line.size) &&
      row.length < MAX_ROW_LINES &&
      !row.some((other) => (other.date && line.date) || (other.bills && line.bills))
  ).map((row) => ({
    lines: row,
    date: row.find(({ date }) => date)?.date,
    bills: row.some((line) => line.bills),
    ...joinCells(row.length > 1 ? unwrap(row) : row),
  }));
}
