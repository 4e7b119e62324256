// A sheet whose headings the reader does not know is read by the columns that the user names.
import { createHash } from 'node:crypto';
import {
  COLUMN_ROLES,
  docTypeOfColumns,
  MAX_SHEET_COLUMNS,
  type ColumnRole,
  type SheetColumns,
} from '@kesedar/core/document';
import { foldText } from '@kesedar/core/text';
import { range } from 'es-toolkit';
import { isBlank, type Grid } from '../extract/grid';
import { LOOKS } from '../trade/looks';
import { headsRates } from '../trade/rates';
import { tradeTerms, type TradeKey } from '../trade/words';

const ROWS_SEARCHED = 100;
const SAMPLE_ROWS = 3;
const MAX_SAMPLE_LENGTH = 60;

const filledIn = (row: string[] = []) => row.filter((text) => text.trim()).length;
const hasNumber = (row: string[] = []) => row.some((text) => /^\W*\d/.test(text));

/** The rows of figures that are about as wide as any, and the headings over them if there are some. */
export function tableIn(grid: Grid) {
  const opening = Array.from(grid.slice(0, ROWS_SEARCHED));
  const widest = Math.max(0, ...opening.filter(hasNumber).map(filledIn));
  const isWide = (row?: string[]) => filledIn(row) >= Math.max(2, 0.6 * widest);
  const start = opening.findIndex((row) => isWide(row) && hasNumber(row));
  if (start < 0) return undefined;
  const above = opening.slice(0, start).findLast((row) => !isBlank(row));
  const headings = isWide(above) ? above : undefined;
  // Without headings nothing says that another sheet is of the same make.
  const mark = Array.from(headings ?? grid[start] ?? [], (text = '') => foldText(text.trim()));
  const id = createHash('sha256').update(mark.join('\n').trimEnd()).digest('hex').slice(0, 16);
  return { id, start, headings, rows: grid.slice(start) };
}
export type SheetTable = NonNullable<ReturnType<typeof tableIn>>;

/** Headings that give each role, the plainest first. */
const KNOWN_AS: Partial<Record<ColumnRole, TradeKey[]>> = {
  date: ['date', 'otherDate'],
  symbol: ['symbol', 'name'],
  unitPrice: ['unitCost', 'unitPrice'],
  amount: ['totalCost', 'amount', 'total'],
};

const looksLike = (role: ColumnRole, text = '') =>
  role in LOOKS && LOOKS[role as keyof typeof LOOKS]({ text, folded: foldText(text) });

function guessColumns(headings: string[], samples: string[][]) {
  const keys = headings.map(
    (heading): TradeKey | undefined => tradeTerms(foldText(heading))[0]?.key
  );
  const columns: SheetColumns['columns'] = headings.map(() => null);
  for (const role of COLUMN_ROLES) {
    const column = [
      ...(KNOWN_AS[role] ?? [role]).map((key) => keys.indexOf(key)),
      columns.findIndex(
        (taken, at) => !taken && samples.every((cells) => looksLike(role, cells[at]))
      ),
    ].find((at) => at >= 0);
    if (column !== undefined) columns[column] = role;
  }
  return columns;
}

export function describeSheet({ id, rows, ...table }: SheetTable) {
  const shown = rows.filter((row) => !isBlank(row)).slice(0, SAMPLE_ROWS);
  const width = Math.max(...[table.headings ?? [], ...shown].map(({ length }) => length));
  const cellsOf = (row: string[] = []) =>
    range(Math.min(width, MAX_SHEET_COLUMNS)).map((column) =>
      (row[column] ?? '').trim().slice(0, MAX_SAMPLE_LENGTH)
    );
  const [headings, samples] = [cellsOf(table.headings), shown.map(cellsOf)];
  return { id, headings, samples, columns: guessColumns(headings, samples) };
}

const HEADINGS: Record<ColumnRole, string> = {
  date: 'Tarih',
  symbol: 'Sembol',
  side: 'İşlem tipi',
  quantity: 'Adet',
  unitPrice: 'Fiyat',
  amount: 'Tutar',
  fee: 'Komisyon',
  currency: 'Para birimi',
  bank: 'Kurum',
  description: 'Açıklama',
};
const AS_HELD = { ...HEADINGS, unitPrice: 'Ortalama maliyet', amount: 'Toplam maliyet' };

/** A column of fees keeps its own heading's word that they are rates. */
const feeHeading = (folded: string) =>
  /oran|rate/.test(folded) || headsRates({ folded }) ? 'Komisyon oranı' : HEADINGS.fee;

/** The title and headings that say, in the reader's own words, what the user has said. */
export function headingsFor({ columns }: SheetColumns, printed: string[] = []): Grid {
  const docType = docTypeOfColumns(columns);
  const words = docType === 'holdingList' ? AS_HELD : HEADINGS;
  const headingOf = (role: ColumnRole, column: number) =>
    role === 'fee' ? feeHeading(foldText(printed[column] ?? '')) : words[role];
  return [
    [docType === 'midPeriod' ? 'Dönem içi harcamalar' : ''],
    columns.map((role, column) => (role ? headingOf(role, column) : '')),
  ];
}
