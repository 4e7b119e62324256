// What the cells of a column look like, which tells its role where the heading does not.
import { leadingDate } from '../layout/dates';
import type { Table } from '../layout/headers';
import { overlapOf, type Cell } from '../layout/lines';
import { onlyMetalIn } from './metals';
import { rowTerms, sideMarkedBy, type TradeKey } from './words';

export const LOOKS = {
  date: ({ folded }) => leadingDate(folded),
  side: ({ folded }) =>
    folded.length < 20 &&
    (sideMarkedBy(folded) ??
      /^(?:dividend|bonus|rights|offering)$/.test(rowTerms(folded)[0]?.key ?? '')),
  currency: ({ folded }) => /^(?:tl|try|usd|eur)$/.test(folded),
  assetType: ({ folded }) =>
    /^(?:(?:yatirim |)fonu?|hisse(?: senedi|)|pay|bist|tefas|abd|doviz|stock|fund|etf|equity)$/.test(
      folded
    ),
  symbol: ({ text, folded }) =>
    /^[A-Z][A-Z\d]{1,4}(?:\.[A-Z]{1,2}|)$/.test(text) || onlyMetalIn(folded),
} satisfies Partial<Record<TradeKey, (cell: Pick<Cell, 'text' | 'folded'>) => unknown>>;

const ROWS_SAMPLED = 8;

const rowsIn = ({ lines }: Table<TradeKey>, count?: number) =>
  lines.slice(0, count).filter(({ cells }) => cells.length > 2);

export const cellsUnder = (column: Cell, table: Table<TradeKey>, rows?: number) =>
  rowsIn(table, rows).flatMap(({ cells }) => cells.filter((cell) => overlapOf(cell, column) > 0));

export const looksLike = (role: keyof typeof LOOKS, column: Cell, table: Table<TradeKey>) =>
  table.positioned &&
  2 * cellsUnder(column, table, ROWS_SAMPLED).filter(LOOKS[role]).length >
    rowsIn(table, ROWS_SAMPLED).length;
