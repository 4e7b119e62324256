// The tables of a document of trades or holdings, cut into whole rows.
import { takeWhile } from 'es-toolkit';
import { findTables, type Table } from '../layout/headers';
import { WRAP_STEP, type Line } from '../layout/lines';
import { inColumn, isTotal, joinRows, rowsOf, type Row } from '../layout/rows';
import { withSettledColumns } from './columns';
import { inWords } from './printed';
import { sectionTerms, TRADE_TABLE, type TradeKey } from './words';

/** Some extractors give one cell a line, so a row can run this long. */
const MAX_ROW_PARTS = 14;

export const tradeTables = (lines: readonly Line[]) =>
  findTables(lines, TRADE_TABLE).map(withSettledColumns);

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

/** With no dates to go by, a row is what stands around one quantity. */
export const rowsWithQuantity = (table: Table<TradeKey>) =>
  rowsOf(
    table,
    (line) => /\d/.test(table.positioned ? inColumn([line], 'quantity').text : line.text),
    isTotal
  );
