// The tables of a document of trades or holdings, cut into whole rows.
import { difference, sumBy, takeWhile } from 'es-toolkit';
import { leadingDate, withoutDates } from '../layout/dates';
import { leadingFigure } from '../layout/figures';
import { findTables, hasColumn, type Table } from '../layout/headers';
import { findLabelled, valuesOf } from '../layout/labels';
import { isFromSheet, WRAP_STEP, type Line } from '../layout/lines';
import { inColumn, isTotal, joinRows, piecesFor, rowsOf, type Row } from '../layout/rows';
import type { Source } from '../source';
import { withCostsAsPrices, withSettledColumns } from './columns';
import { withCostBasis } from './cost-basis';
import { numberOf } from './numbers';
import { inWords } from './printed';
import { withOneQuantity } from './weights';
import { sectionTerms, TRADE_TABLE, tradeTerms, type TradeKey } from './words';

/** Some extractors give one cell a line, so a row can run this long. */
const MAX_ROW_PARTS = 14;

export const tradeTables = (source: Source) =>
  findTables(source.lines, TRADE_TABLE).map((found, index, all) => {
    const settled = withSettledColumns(found, all[index - 1]?.lines.at(-1));
    const { question, ...table } = withCostBasis(settled, rowsWithQuantity, source);
    return { question, ...withCostsAsPrices(table) };
  });

export const questionsOf = (tables: ReturnType<typeof tradeTables>) =>
  tables.flatMap(({ question }) => question ?? []).slice(0, 1);

export const sectionOf = ({ folded }: Pick<Line, 'folded'>) =>
  /^[a-z]/.test(folded) ? sectionTerms(folded).find(({ start }) => start === 0)?.key : undefined;

function continues(next: Row<TradeKey>, above: Row<TradeKey> | undefined) {
  if (next.date || next.y - (above?.lines.at(-1)?.y ?? 0) > WRAP_STEP * next.size) return false;
  const isCell = next.text.length < 25 || !/\d[.,]\d/.test(next.text) || inWords(next).length > 0;
  return isCell && !/toplam|islemleri|ozeti/.test(next.folded) && !sectionOf(next);
}

/** Joins to each dated row the lines that follow it closely and are no row or total themselves. */
function wholeRows(table: Table<TradeKey>) {
  const rows = rowsOf(table, undefined, (line) => sectionOf(line) !== undefined);
  const whole: Row<TradeKey>[] = [];
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index] as Row<TradeKey>;
    const following = row.date ? rows.slice(index + 1, index + MAX_ROW_PARTS) : [];
    const rest = takeWhile(following, (next, at) => continues(next, rows[index + at]));
    whole.push(rest.length > 0 ? joinRows([row, ...rest]) : row);
    index += rest.length;
  }
  return whole.map(withOneQuantity);
}

/** A confirmation prints one date over its table, or one over each day's rows. */
export function datedRows(table: Table<TradeKey>, { lines }: Source) {
  if (hasColumn(table, 'date') || !hasColumn(table, 'side')) return wholeRows(table);
  const labelledIn = (some: readonly Line[]) =>
    valuesOf(findLabelled(some, tradeTerms), 'date', ({ folded }) => leadingDate(folded)).at(-1);
  const overTable = labelledIn(lines.filter(({ y }) => y < (table.columns[0]?.y ?? 0)));
  const days = table.lines.flatMap((line) => {
    const date =
      !/\d/.test(withoutDates(line.folded)) && (leadingDate(line.folded) ?? labelledIn([line]));
    return date ? { line, date } : [];
  });
  const trades = difference(
    table.lines,
    days.map(({ line }) => line)
  );
  return rowsWithQuantity({ ...table, lines: trades }).map((row) => {
    const date = days.findLast(({ line }) => line.y < row.y)?.date ?? overTable;
    return row.bills && !isTotal(row) ? { ...row, date } : row;
  });
}

/** People write a date once for all the rows of its day, and leave a closing sum unlabelled. */
export function withDates(rows: Row<TradeKey>[], { decimalMark }: Source) {
  const countOf = ({ lines }: Row<TradeKey>) =>
    numberOf(leadingFigure(inColumn(lines, 'quantity').folded), decimalMark) ?? 0;
  const isClosingSum = (row: Row<TradeKey>) =>
    rows.length > 2 &&
    row === rows.at(-1) &&
    piecesFor(row.lines, 'unitPrice', 'symbol', 'name', 'side').length === 0 &&
    Math.abs(sumBy(rows, countOf) - 2 * countOf(row)) < 1e-6;
  let date: Row<TradeKey>['date'];
  return rows.map((row) => {
    const isDitto =
      !row.date &&
      isFromSheet(row.lines[0]) &&
      !inColumn(row.lines, 'date').text &&
      /\d/.test(inColumn(row.lines, 'quantity').text) &&
      !isTotal(row) &&
      !isClosingSum(row);
    date = isDitto ? date : row.date;
    return { row: isDitto ? { ...row, date } : row, isDitto };
  });
}

/** With no dates to go by, a row is what stands around one quantity. */
export const rowsWithQuantity = (table: Table<TradeKey>) =>
  rowsOf(
    table,
    (line) => /\d/.test(table.positioned ? inColumn([line], 'quantity').text : line.text),
    isTotal
  ).map(withOneQuantity);
