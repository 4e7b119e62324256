import { DocumentRefused } from '../job';
import { closeThousands } from '../layout/figures';
import type { Run } from '../layout/lines';

/** Rows of cells, as text. Either may have holes. */
export type Grid = string[][];

export const MAX_SHEET_ROWS = 10_000;

/** Accountants' formats put a negative amount in brackets. */
const asPrinted = (text: string) =>
  closeThousands(text.replace(/\s/g, ' ').trim().replace(/^'/, '')).replace(
    /^\(([\d.,]+)( TL|)\)$/,
    '-$1$2'
  );

/** Lays cells out so far apart that none is taken for the wrapped text of another. */
export function runsOfGrid(grid: Grid): Run[] {
  const rows = grid.filter((row) => row.some((text) => text.trim()));
  if (rows.length > MAX_SHEET_ROWS) throw new DocumentRefused('too_large');
  return rows.flatMap((cells, row) =>
    cells.flatMap((text, column) => ({
      text: asPrinted(text),
      left: 10 * column,
      right: 10 * column + 9,
      y: 2 * row,
      size: 1,
    }))
  );
}
