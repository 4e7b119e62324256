// The tables of a document of trades or holdings, cut into whole rows.
import { takeWhile } from 'es-toolkit';
import { findTables, hasColumn, type Table } from '../layout/headers';
import { WRAP_STEP, type Line } from '../layout/lines';
import { joinRows, rowsOf, type Row } from '../layout/rows';
import { inWords } from './printed';
import { sectionTerms, TRADE_TABLE, type TradeKey } from './words';

/** Some extractors give one cell a line, so a row can run this long. */
const MAX_ROW_PARTS = 14;

/** Without a column for `role`, the first one for `standIn` does its work. */
function withColumn(table: Table<TradeKey>, role: TradeKey, standIn: TradeKey): Table<TradeKey> {
  const found = !hasColumn(table, role) && table.columns.find((column) => column.role === standIn);
  const columns = table.columns.map((column) => (column === found ? { ...column, role } : column));
  return { ...table, columns };
}

/** A table of what is held has no dates. */
export const listsHoldings = (table: Table<TradeKey>) =>
  table.columns.length > 0 && !hasColumn(table, 'date');

export const tradeTables = (lines: readonly Line[]) =>
  findTables(lines, TRADE_TABLE)
    .map((table) => withColumn(table, 'date', 'otherDate'))
    .map((table) =>
      listsHoldings(table)
        ? table
        : withColumn(withColumn(table, 'unitPrice', 'unitCost'), 'amount', 'totalCost')
    );

export const isTotal = ({ folded }: Pick<Line, 'folded'>) => /\b(?:toplami?|total)\b/.test(folded);

export const sectionOf = ({ folded }: Pick<Line, 'folded'>) =>
  /^[a-z]/.test(folded) ? sectionTerms(folded).find(({ start }) => start === 0)?.key : undefined;

function continues(next: Row<TradeKey>, above: Row<TradeKey> | undefined) {
  if (next.date || next.y - (above?.lines.at(-1)?.y ?? 0) > WRAP_STEP * next.size) return false;
  const isCell = next.text.length < 25 || !/\d[.,]\d/.test(next.text) || inWords(next).length > 0;
  return isCell && !/toplam|islemleri|ozeti/.test(next.folded) && !sectionOf(next);
}

/** Joins to each dated row the lines that follow it closely and are no row or total themselves. */
export function wholeRows(table: Table<TradeKey>) {
  const rows = rowsOf(table, undefined, (line) => sectionOf(line) !== undefined);
  const whole: Row<TradeKey>[] = [];
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index] as Row<TradeKey>;
    const following = row.date ? rows.slice(index + 1, index + MAX_ROW_PARTS) : [];
    const rest = takeWhile(following, (next, at) => continues(next, rows[index + at]));
    whole.push(rest.length > 0 ? joinRows([row, ...rest]) : row);
    index += rest.length;
  }
  return whole;
}
