// Finds the header of a table by its words, on one line or wrapped over several.
import { foldText } from '@kesedar/core/text';
import { maxBy, range, sumBy, takeWhile } from 'es-toolkit';
import {
  cellAt,
  fromLeft,
  isFromSheet,
  overlapOf,
  sliceCell,
  unwrap,
  WRAP_STEP,
  type Cell,
  type Line,
} from './lines';
import type { Term, Vocabulary } from './phrases';

export interface Column<Role> extends Cell {
  role?: Role;
  /** Its heading says more than the words that gave the role, as "Satılabilir Adet" does. */
  isQualified?: boolean;
}

export interface Table<Role> {
  /** None for the lines before the first header. */
  columns: Column<Role>[];
  /** False for plain text, where a header gives only the order of the columns. */
  positioned: boolean;
  /** Everything up to the next header. */
  lines: Line[];
}

export interface TableKind<Role> {
  termsIn: Vocabulary<Role>;
  /** Roles that decide a heading wherever their words stand in it, the strongest first. */
  overriding: readonly Role[];
  isHeader(has: (role: Role) => boolean): boolean;
}

const MAX_HEADER_LINES = 5;
const MAX_LISTED_COLUMNS = 14;

/** No header holds one, though it may name a rate, or a date in brackets. */
const HAS_NUMBER = /(?<!% ?)\d\d(?![^(]*\))/;
const ROWS_SAMPLED = 8;
/** People keep totals and notes to the right of a sheet's headings. */
const HEADINGS_BEFORE_NOTES = 5;

const holdsNumber = (line: Line | undefined) =>
  line?.cells
    .slice(0, isFromSheet(line) ? HEADINGS_BEFORE_NOTES : undefined)
    .some(({ text }) => HAS_NUMBER.test(text));

const lettersIn = (folded: string) => folded.replace(/\btl\b|[^a-z]/g, '').length;

function canBeOneHeader(lines: Line[]) {
  return lines.slice(1).every((line, index) => {
    const above = lines[index] as Line;
    const isTitle = index === 0 && above.cells.length === 1;
    const spansTwo = (cells: Cell[], others: Cell[]) =>
      cells.some((cell) => others.filter((other) => overlapOf(cell, other) > 0).length > 1);
    return (
      line.y - above.y <= (isTitle ? 1.3 : WRAP_STEP) * line.size &&
      !(
        isTitle &&
        (spansTwo(above.cells, line.cells) || (line.cells.length > 1 && above.text.length > 16))
      ) &&
      !(line.cells.length === 1 && spansTwo(line.cells, above.cells))
    );
  });
}

/** The last term of a heading says what it is, unless that one is only a gloss or a translation. */
function asOneColumn<Role>(cell: Cell, terms: Term<Role>[], { overriding }: TableKind<Role>) {
  const isGloss = ({ start }: Term<Role>) => /\/|\([^)]*$/.test(cell.folded.slice(0, start));
  const [main = terms.findLast((term) => !isGloss(term)) ?? terms[0]] = overriding.flatMap((role) =>
    terms.filter(({ key }) => key === role)
  );
  const rest = `${cell.folded.slice(0, main?.start)} ${cell.folded.slice(main?.end)}`;
  return { ...cell, role: main?.key, isQualified: lettersIn(rest.replace(/[(/].*/, '')) > 0 };
}

/** Headings that are set close run together, and only what stands under them tells them apart. */
function headsOneColumn(cell: Cell, below: readonly Line[]) {
  const under = below.flatMap(({ cells }) => cells.filter((other) => overlapOf(cell, other) > 0));
  const isOneValue = (other: Cell) =>
    /^\S+(?: [a-z]{2,3}| ₺|)$/.test(other.folded) && overlapOf(other, under[0] ?? other) > 0;
  return under.length > 0 && under.every(isOneValue);
}

/** A sheet's column may have no heading at all. */
const headless = (headings: readonly Cell[], row: Line | undefined): Cell[] =>
  row && isFromSheet(row) && row.cells.length > headings.length
    ? row.cells
        .filter((cell) => headings.every((heading) => overlapOf(cell, heading) <= 0))
        .map((cell) => ({ ...cell, text: '', folded: '', y: headings[0]?.y ?? cell.y }))
    : [];

/** A program heads its columns SatisFiyati, satis_fiyati or IBCommission. */
function inWords(heading: Cell): Cell {
  const text = heading.text.replace(/_|([a-zçğıöşü](?=[A-ZÇİÖŞÜ])|[A-Z](?=[A-Z][a-z]{3}))/g, '$1 ');
  return text === heading.text ? heading : cellAt(heading, text, foldText(text));
}

function asHeader<Role>(lines: Line[], following: readonly Line[], kind: TableKind<Role>) {
  const headings = unwrap(lines).map(inWords);
  const below = following.filter(({ cells }) => cells.length > 2);
  const cells = headings.map((cell) => ({ cell, terms: kind.termsIn(cell.folded) }));
  const isOne = (cell: Cell) =>
    cells.length > 1 && (isFromSheet(lines[0]) || headsOneColumn(cell, below));
  const isTranslated = (cell: Cell, terms: Term<Role>[]) =>
    terms.every(({ key }) => key === terms[0]?.key) &&
    lines.every(({ cells }) =>
      cells.every((part) => overlapOf(part, cell) <= 0 || kind.termsIn(part.folded).length < 2)
    );
  const columns = cells
    .flatMap(({ cell, terms }): Column<Role>[] =>
      terms.length < 2 || isOne(cell) || isTranslated(cell, terms)
        ? [asOneColumn(cell, terms, kind)]
        : terms.map(({ key, start }, index) => ({
            ...sliceCell(cell, index && start, terms[index + 1]?.start),
            role: key,
          }))
    )
    .concat(headless(headings, below[0]))
    .sort(fromLeft);
  const known = sumBy(cells, ({ cell, terms }) =>
    sumBy(terms, ({ start, end }) => lettersIn(cell.folded.slice(start, end)))
  );
  const unknown = sumBy(columns, ({ role, folded }) => (role ? lettersIn(folded) : 0)) - known;
  if (known <= unknown || !kind.isHeader((role) => hasColumn({ columns }, role))) return [];
  const positioned = cells.length > 1 && cells.length > columns.length / 2;
  return [{ columns, positioned, height: lines.length, score: known - unknown }];
}

function headerAt<Role>(lines: readonly Line[], index: number, kind: TableKind<Role>) {
  if (holdsNumber(lines[index])) return undefined;
  const candidates = range(MAX_HEADER_LINES, 0, -1)
    .map((height) => lines.slice(index, index + height))
    .filter((window) => !window.some(holdsNumber) && canBeOneHeader(window));
  // Some extractors give one cell a line.
  const listed = takeWhile(
    lines.slice(index, index + MAX_LISTED_COLUMNS),
    ({ cells, folded }) =>
      cells.length === 1 &&
      !/\d/.test(folded) &&
      lettersIn(folded.slice(kind.termsIn(folded)[0]?.end)) === 0
  );
  const headers = [...candidates, ...(listed.length > 2 ? [listed] : [])].flatMap((window) =>
    asHeader(window, lines.slice(index + window.length, index + window.length + ROWS_SAMPLED), kind)
  );
  return maxBy(headers, ({ score }) => score);
}

export const hasColumn = <Role>({ columns }: Pick<Table<Role>, 'columns'>, wanted: Role) =>
  columns.some(({ role }) => role === wanted);

export const columnsFor = <Role>({ columns }: Table<Role>, ...roles: NoInfer<Role>[]) =>
  columns.filter(({ role }) => role && roles.includes(role));

export const recast = <Role>(
  table: Table<Role>,
  chosen: readonly (Column<Role> | undefined)[],
  role: NoInfer<Role>
): Table<Role> => ({
  ...table,
  columns: table.columns.map((column) => (chosen.includes(column) ? { ...column, role } : column)),
});

/** Without a column for `role`, the first one for `standIn` does its work. */
export const withStandIn = <Role>(
  table: Table<Role>,
  role: NoInfer<Role>,
  standIn: NoInfer<Role>
) => (hasColumn(table, role) ? table : recast(table, columnsFor(table, standIn).slice(0, 1), role));

/** Beside "Adet", a "Satılabilir Adet" holds something else. */
export function withPlainHeadings<Role>(
  table: Table<Role>,
  roles: readonly NoInfer<Role>[],
  otherwise: NoInfer<Role>
) {
  const outranked = roles
    .map((role) => columnsFor(table, role))
    .filter((rivals) => rivals.some(({ isQualified }) => !isQualified))
    .flatMap((rivals) => rivals.filter(({ isQualified }) => isQualified));
  return recast(table, outranked, otherwise);
}

export function findTables<Role>(lines: readonly Line[], kind: TableKind<Role>) {
  let table: Table<Role> = { columns: [], positioned: false, lines: [] };
  const tables = [table];
  for (let index = 0; index < lines.length;) {
    const found = headerAt(lines, index, kind);
    // A title set close above a header is no part of it.
    const isTitle =
      found &&
      found.height > 1 &&
      (lines[index] as Line).cells.length < 3 &&
      (headerAt(lines, index + 1, kind)?.score ?? 0) >= found.score;
    const header = isTitle ? undefined : found;
    if (header) tables.push((table = { ...header, lines: [] }));
    else table.lines.push(lines[index] as Line);
    index += header?.height ?? 1;
  }
  return tables;
}
