import Papa from 'papaparse';
import type { Day } from '../calendar';
import { toDecimal, toLira, type Decimal, type Kurus } from '../money';

export type CsvCell = string | number | undefined | { decimal: Decimal } | { day: Day };

export const dayCell = (day: Day | undefined): CsvCell => (day ? { day } : undefined);

export const figureCell = (value: Decimal | null | undefined, decimals?: number): CsvCell =>
  value ? { decimal: toDecimal(value, decimals) } : undefined;

export const amountCell = (amount: Kurus | undefined): CsvCell =>
  amount === undefined ? undefined : { decimal: toLira(amount) };

/** Anything a spreadsheet could run, but not a plain negative number. */
const FORMULA = /^(?!-[\d,]+$)\s*[=+\-@\t\r]/;

function cellText(cell: CsvCell) {
  if (typeof cell !== 'object') return cell;
  return 'day' in cell ? cell.day.split('-').reverse().join('.') : cell.decimal.replace('.', ',');
}

/** As Turkish Excel reads it: a byte-order mark, semicolons, decimal commas and 07.01.2027. */
export const toCsv = (rows: readonly CsvCell[][]) =>
  Papa.BYTE_ORDER_MARK +
  Papa.unparse(
    rows.map((row) => row.map(cellText)),
    { delimiter: ';', escapeFormulae: FORMULA }
  );
