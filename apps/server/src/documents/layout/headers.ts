// Finds the header of a table by its words, on one line or wrapped over several.
import { maxBy, range, sumBy, takeWhile } from 'es-toolkit';
import { overlapOf, sliceCell, unwrap, WRAP_STEP, type Cell, type Line } from './lines';
import type { Vocabulary } from './phrases';

export interface Column<Role> extends Cell {
  role?: Role;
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
  isHeader(has: (role: Role) => boolean): boolean;
}

const MAX_HEADER_LINES = 5;
const MAX_LISTED_COLUMNS = 14;

/** No header holds one, though it may name a rate. */
const HAS_NUMBER = /(?<!% ?)\d\d/;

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

function asHeader<Role>(lines: Line[], { termsIn, isHeader }: TableKind<Role>) {
  const cells = unwrap(lines).map((cell) => ({ cell, terms: termsIn(cell.folded) }));
  const columns = cells.flatMap(({ cell, terms }): Column<Role>[] =>
    terms.length === 0
      ? [cell]
      : terms.map(({ key, start }, index) => ({
          ...sliceCell(cell, index && start, terms[index + 1]?.start),
          role: key,
        }))
  );
  const known = sumBy(cells, ({ cell, terms }) =>
    sumBy(terms, ({ start, end }) => lettersIn(cell.folded.slice(start, end)))
  );
  const unknown = sumBy(columns, ({ role, folded }) => (role ? lettersIn(folded) : 0)) - known;
  if (known <= unknown || !isHeader((role) => hasColumn({ columns }, role))) return [];
  const positioned = cells.length > 1 && cells.length > columns.length / 2;
  return [{ columns, positioned, height: lines.length, score: known - unknown }];
}

function headerAt<Role>(lines: readonly Line[], index: number, kind: TableKind<Role>) {
  if (HAS_NUMBER.test(lines[index]?.text ?? '')) return undefined;
  const candidates = range(MAX_HEADER_LINES, 0, -1)
    .map((height) => lines.slice(index, index + height))
    .filter(
      (window) => window.every(({ text }) => !HAS_NUMBER.test(text)) && canBeOneHeader(window)
    );
  // Some extractors give one cell a line.
  const listed = takeWhile(
    lines.slice(index, index + MAX_LISTED_COLUMNS),
    ({ cells, folded }) =>
      cells.length === 1 &&
      !/\d/.test(folded) &&
      lettersIn(folded.slice(kind.termsIn(folded)[0]?.end)) === 0
  );
  const headers = [...candidates, ...(listed.length > 2 ? [listed] : [])].flatMap((window) =>
    asHeader(window, kind)
  );
  return maxBy(headers, ({ score }) => score);
}

export const hasColumn = <Role>({ columns }: Pick<Table<Role>, 'columns'>, wanted: Role) =>
  columns.some(({ role }) => role === wanted);

export function findTables<Role>(lines: readonly Line[], kind: TableKind<Role>) {
  let table: Table<Role> = { columns: [], positioned: false, lines: [] };
  const tables = [table];
  for (let index = 0; index < lines.length;) {
    const found = headerAt(lines, index, kind);
    // A title set close above a header is no part of it.
    const isTitle =
      found && found.height > 1 && (headerAt(lines, index + 1, kind)?.score ?? 0) >= found.score;
    const header = isTitle ? undefined : found;
    if (header) tables.push((table = { ...header, lines: [] }));
    else table.lines.push(lines[index] as Line);
    index += header?.height ?? 1;
  }
  return tables;
}
