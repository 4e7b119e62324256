// Trades in a table: a broker's statement, a bank's fund list, or rows inside an account list.
import type { TradeRow } from '@kesedar/core/document';
import { sumBy, takeWhile } from 'es-toolkit';
import { areMonthFirst } from '../layout/dates';
import { findFigures } from '../layout/figures';
import { findTables, hasColumn, type Table } from '../layout/headers';
import { joinCells, WRAP_STEP, type Line } from '../layout/lines';
import { joinRows, rowsOf, type Row } from '../layout/rows';
import { findProduct, usesDecimalPoint } from './numbers';
import { inWords } from './printed';
import { readTrade, wordedSide, type FoundTrade, type ListContext } from './row';
import {
  CARRIED_OUT,
  DIVIDEND,
  EXCHANGE,
  metalIn,
  NOT_CARRIED_OUT,
  ORDER,
  ORDER_RESULT,
  PARTLY_CARRIED_OUT,
  TAX,
  TRADE_TABLE,
  type TradeKey,
} from './words';

/** Some extractors give one cell a line, so a row can run this long. */
const MAX_ROW_PARTS = 14;

function withDateColumn(table: Table<TradeKey>): Table<TradeKey> {
  const standIn =
    !hasColumn(table, 'date') && table.columns.find(({ role }) => role === 'otherDate');
  const columns = table.columns.map((column) =>
    column === standIn ? { ...column, role: 'date' as const } : column
  );
  return { ...table, columns };
}

function continues(next: Row<TradeKey>, above: Row<TradeKey> | undefined) {
  if (next.date || next.y - (above?.lines.at(-1)?.y ?? 0) > WRAP_STEP * next.size) return false;
  const isCell = next.text.length < 25 || !/\d[.,]\d/.test(next.text) || inWords(next).length > 0;
  return isCell && !/toplam|islemleri|ozeti/.test(next.folded);
}

/** Joins to each dated row the lines that follow it closely and are no row or total themselves. */
function wholeRows(table: Table<TradeKey>) {
  const rows = rowsOf(table);
  const whole: Row<TradeKey>[] = [];
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index] as Row<TradeKey>;
    const following = row.date ? rows.slice(index + 1, index + MAX_ROW_PARTS) : [];
    const parts = [row, ...takeWhile(following, (next, at) => continues(next, rows[index + at]))];
    whole.push(joinRows(parts));
    index += parts.length - 1;
  }
  return whole;
}

function looksLikeTrade(row: Row<TradeKey>, table: Table<TradeKey>) {
  const isTradeTable = hasColumn(table, 'quantity');
  if (!row.date) return (isTradeTable || wordedSide(row)) && findProduct(findFigures(row.folded));
  return isTradeTable || (wordedSide(row) && (metalIn(row.folded) ?? /\bfon/.test(row.folded)));
}

/** A trade's own row may also mention its order or its tax, or a fund named after dividends. */
function isNoTrade(row: Row<TradeKey>, table: Table<TradeKey>) {
  const says = (words: RegExp) => words.test(row.folded);
  return (
    says(EXCHANGE) ||
    (says(NOT_CARRIED_OUT) && !says(PARTLY_CARRIED_OUT)) ||
    (says(ORDER) && !says(CARRIED_OUT)) ||
    (says(DIVIDEND) && !wordedSide(row)) ||
    (says(TAX) &&
      !(hasColumn(table, 'quantity') && wordedSide(row) && findProduct(findFigures(row.folded))))
  );
}

function readTable(rows: Row<TradeKey>[], context: ListContext) {
  const trades: FoundTrade[] = [];
  let skipped = 0;
  /** İş Bankası names the side on the order, and not again on its result. */
  let ordered: TradeRow['side'] | undefined;
  for (const row of rows) {
    const isResult = ORDER_RESULT.test(row.folded);
    if (!isResult && isNoTrade(row, context.table)) {
      ordered = wordedSide(row) ?? ordered;
      continue;
    }
    const trade =
      row.date && readTrade(row, wordedSide(row) ?? (isResult ? ordered : undefined), context);
    if (trade) trades.push(trade);
    else if (looksLikeTrade(row, context.table)) skipped += 1;
  }
  return { trades, skipped };
}

export function readTradeList(lines: readonly Line[]) {
  const tables = findTables(lines, TRADE_TABLE).map(withDateColumn);
  const title = joinCells(tables[0]?.lines.slice(0, 20) ?? []).folded;
  const metal = /\bfon/.test(title) ? undefined : metalIn(title);
  const inGrams = metal !== undefined && /\b(?:gr|gram|xau|xag)\b/.test(title);
  const decimalPoint = usesDecimalPoint(lines.slice(0, 200));
  const bodies = tables.map((table) => ({ table, rows: wholeRows(table) }));
  const monthFirst = areMonthFirst(
    bodies
      .slice(tables.length > 1 ? 1 : 0)
      .flatMap(({ rows }) => rows.flatMap(({ date }) => date ?? []))
  );
  const read = bodies.map(({ table, rows }) =>
    readTable(rows, {
      table,
      monthFirst,
      metal,
      countsGrams: inGrams && table !== tables[0],
      decimalPoint,
    })
  );
  return {
    trades: read.flatMap(({ trades }) => trades),
    skipped: sumBy(read, ({ skipped }) => skipped),
    hasTradeTable: tables.some(
      (table) => hasColumn(table, 'quantity') && hasColumn(table, 'symbol')
    ),
  };
}
