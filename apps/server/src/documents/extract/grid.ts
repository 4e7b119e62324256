import { addDays } from '@kesedar/core/calendar';
import { MAX_SHEET_ROWS } from '@kesedar/core/document';
import { toDecimal } from '@kesedar/core/money';
import { DocumentRefused } from '../job';
import { closeThousands } from '../layout/figures';
import type { Paint, Run } from '../layout/lines';

/** Rows of cells, as text. Either may have holes. */
export type Grid = string[][] & { name?: string; paints?: (Paint | undefined)[][] };

/** Never with three decimals, which could be taken for a group of thousands. */
export function numberAsText(value: number) {
  const [whole = '', decimals] = toDecimal(value.toPrecision(15)).split('.');
  return decimals ? `${whole},${decimals.padEnd(decimals.length > 2 ? 4 : 2, '0')}` : whole;
}

const asPrinted = (text: string) =>
  closeThousands(text.replace(/\s/g, ' ').trim().replace(/^'/, ''))
    // Accountants' formats put a negative amount in brackets.
    .replace(/^\(([$€₺]?[\d.,]+)( TL|)\)$/, '-$1$2')
    .replace(/^-?\d{1,3}(?:[.,]\d{1,20}e[-+]?|e[-+])\d\d?$/i, (power) =>
      numberAsText(Number(power.replace(',', '.')))
    );

/** A date that has lost its format shows as the count of days since this one. */
const SHEET_EPOCH = '1899-12-30';
const DAY_COUNT = /^[45]\d{4}$|^[45]\d{4}[.,]\d+$/;

export const isBlank = (row: readonly string[] | undefined) => !row?.some((text) => text.trim());

/** Lays cells out so far apart that none is taken for the wrapped text of another. */
export function runsOfGrid(grid: Grid, firstRow = 1): Run[] {
  const rows = grid.flatMap((cells, index) =>
    isBlank(cells)
      ? []
      : { cells, paints: grid.paints?.[index], sheetRow: Math.max(1, firstRow + index) }
  );
  if (rows.length > MAX_SHEET_ROWS) throw new DocumentRefused('too_large');
  /** Whether the last words seen in each column speak of a date. */
  const holdsDates: boolean[] = [];
  return rows.flatMap(({ cells, paints, sheetRow }, row) =>
    cells.map(asPrinted).flatMap((cell, column) => {
      if (/^\D+$/.test(cell)) holdsDates[column] = /tar[iıİ]h|date/i.test(cell);
      const text =
        holdsDates[column] && DAY_COUNT.test(cell) ? addDays(SHEET_EPOCH, parseInt(cell)) : cell;
      const [left, paint] = [10 * column, paints?.[column]];
      return { text, left, right: left + 9, y: 2 * row, size: 1, sheetRow, paint };
    })
  );
}
