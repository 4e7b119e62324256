// Trades in a table: a broker's statement, a bank's fund list, or rows inside an account list.
import { tradeRowSchema } from '@kesedar/core';
import { takeWhile } from 'es-toolkit';
import { isFromPicture, isUnclear } from '../doubt';
import { areMonthFirst, findDates, toDay } from '../layout/dates';
import { findFigures, GRAMS, leadingFigure, LIRA, unitIn, type Figure } from '../layout/figures';
import { findTables, hasColumn, type Table } from '../layout/headers';
import { joinCells, sliceCell, WRAP_STEP, type Line } from '../layout/lines';
import { inColumn, rowsOf, type Row } from '../layout/rows';
import { findProduct, settleNumbers, usesDecimalPoint, type PrintedTrade } from './numbers';
import type { FoundTrade } from './receipt';
import {
  codeIn,
  isMetal,
  metalIn,
  NOT_A_TRADE,
  ORDER_RESULT,
  sideIn,
  TRADE_TABLE,
  tradeTerms,
  type TradeKey,
} from './words';

type TradeTable = Table<TradeKey>;
type TableRow = Row<TradeKey>;
type Keyed = [TradeKey | undefined, Figure | undefined];

const NUMERIC: (TradeKey | undefined)[] = [
  'quantity',
  'unitPrice',
  'amount',
  'total',
  'fee',
  'otherNumber',
];

function toPrinted(figures: Keyed[]): PrintedTrade {
  const all = (wanted: TradeKey) =>
    figures.flatMap(([key, figure]) => (key === wanted && figure) || []);
  const [[quantity], [unitPrice], [amount], [total]] = [
    all('quantity'),
    all('unitPrice'),
    all('amount'),
    all('total'),
  ];
  return { quantity, unitPrice, amount, total, fees: all('fee') };
}

const byPosition = ({ lines }: TableRow) =>
  lines.flatMap(({ placed }) =>
    placed.map(({ role, folded }): Keyed => [role, leadingFigure(folded)])
  );

/** In plain text the row ends with one number, or a dash, for each numeric column. */
function byOrder({ folded }: TableRow, { columns }: TradeTable): Keyed[] {
  const roles = columns.map(({ role }) => role).filter((role) => NUMERIC.includes(role));
  const afterDate = folded.slice(findDates(folded)[0]?.end);
  const figures = findFigures(afterDate.replace(/(?<= )-(?= |$)/g, '0')).slice(-roles.length);
  return figures.length === roles.length ? roles.map((role, index) => [role, figures[index]]) : [];
}

/** An account list words them: "PAY ADEDİ: 500 FİYAT: 1.234567", or "5,00 GR". */
function inWords({ folded }: Pick<Line, 'folded'>): Keyed[] {
  const labelled = tradeTerms(folded)
    .filter(({ key }) => key === 'quantity' || key === 'unitPrice')
    .map(({ key, end }): Keyed => [
      key,
      findFigures(folded.slice(end).replace(/^[ :=]+/, '')).find(({ start }) => start === 0),
    ]);
  const counted = findFigures(folded).find(
    ({ unit, start, end }) =>
      unit === GRAMS ||
      (folded[start - 1] === ' ' && /^ (?:adet|pay|lot)\b(?! ?adedi|:)/.test(folded.slice(end)))
  );
  return [['quantity', counted], ...labelled];
}

function symbolOf(row: TableRow, documentMetal: string | undefined) {
  const own = inColumn(row.lines, 'symbol');
  const code = /^[a-z\d]{2,6}(?![a-z\d])/.exec(own.folded)?.[0].toUpperCase();
  if (code) return metalIn(own.folded.slice(0, 8)) ?? code;
  const { text, folded } = sliceCell(row, findDates(row.folded)[0]?.end ?? 0);
  const isFund = /\bfon|talimat/.test(folded);
  const banksOwnCode = isFund ? /(?<![\d.,:] ?)\b\d{3}(?= -? ?[a-z])/.exec(folded)?.[0] : undefined;
  return (isFund ? undefined : metalIn(folded)) ?? banksOwnCode ?? codeIn(text) ?? documentMetal;
}

function sideOf(row: TableRow, printed: PrintedTrade, table: TradeTable) {
  const own = inColumn(row.lines, 'side').folded;
  const worded = sideIn(own.replace(/^a$/, 'al').replace(/^s$/, 'sat')) ?? sideIn(row.folded);
  if (worded || hasColumn(table, 'side') || !hasColumn(table, 'quantity')) return { side: worded };
  return { side: printed.quantity?.sign === 'minus' ? 'sell' : 'buy', sideUnsure: true };
}

function withDateColumn(table: TradeTable): TradeTable {
  const standIn =
    !hasColumn(table, 'date') && table.columns.find(({ role }) => role === 'otherDate');
  const columns = table.columns.map((column) =>
    column === standIn ? { ...column, role: 'date' as const } : column
  );
  return { ...table, columns };
}

/** Each dated row, with the lines that follow it closely and are no row or total themselves. */
function datedRows(table: TradeTable) {
  const rows = rowsOf(table);
  return rows.flatMap((row, index) => {
    if (!row.date) return [];
    const rest = takeWhile(rows.slice(index + 1, index + 14), (next, offset) => {
      const step = next.y - (rows[index + offset]?.lines.at(-1)?.y ?? 0);
      const isCell =
        next.text.length < 25 || !/\d[.,]\d/.test(next.text) || inWords(next).length > 1;
      return (
        !next.date &&
        step <= WRAP_STEP * next.size &&
        isCell &&
        !/toplam|islemleri|ozeti/.test(next.folded)
      );
    });
    const parts = [row, ...rest];
    return [{ ...row, ...joinCells(parts), lines: parts.flatMap(({ lines }) => lines) }];
  });
}

function printedIn(row: TableRow, table: TradeTable, countsGrams: boolean) {
  const inColumns = table.positioned ? byPosition(row) : byOrder(row, table);
  const isTradeTable = hasColumn(table, 'quantity');
  const worded = isTradeTable
    ? []
    : inWords(table.positioned ? inColumn(row.lines, 'description') : row);
  const printed = toPrinted([...worded, ...inColumns]);
  if (countsGrams && !isTradeTable)
    return [{ ...printed, quantity: printed.amount, amount: undefined }];
  const product =
    isTradeTable || table.columns.length === 0 ? findProduct(findFigures(row.folded)) : undefined;
  return [
    printed,
    toPrinted(isTradeTable ? byOrder(row, table) : []),
    ...(product ? [product] : []),
  ];
}

export function readTradeList(lines: readonly Line[]) {
  const tables = findTables(lines, TRADE_TABLE).map(withDateColumn);
  const title = (tables[0]?.lines ?? [])
    .slice(0, 20)
    .map(({ folded }) => folded)
    .join(' ');
  const documentMetal = /\bfon/.test(title) ? undefined : metalIn(title);
  const countsGrams = documentMetal !== undefined && /\b(?:gr|gram|xau|xag)\b/.test(title);
  const decimalPoint = usesDecimalPoint(lines);
  const trades: FoundTrade[] = [];
  let skipped = 0;

  for (const table of tables) {
    const rows = datedRows(table);
    const monthFirst = areMonthFirst(rows.flatMap(({ date }) => date ?? []));
    /** İş Bankası names the side on the order, and not again on its result. */
    let ordered: string | undefined;
    for (const row of rows) {
      const isResult = ORDER_RESULT.test(row.folded);
      if (!isResult && (NOT_A_TRADE.test(row.folded) || /\bstopaj|vergisi/.test(row.folded))) {
        ordered = sideIn(row.folded) ?? ordered;
        continue;
      }
      const ways = printedIn(row, table, countsGrams);
      const { side, sideUnsure } =
        isResult && ordered && !sideIn(row.folded)
          ? { side: ordered, sideUnsure: false }
          : sideOf(row, ways[0] as PrintedTrade, table);
      const settled = ways.map((printed) => settleNumbers(printed, side === 'buy', decimalPoint));
      const best = settled[0]?.isChecked
        ? settled[0]
        : (settled.find((way) => way?.addsUp) ?? settled[0]);
      const symbol = symbolOf(row, documentMetal);
      const named = [
        inColumn(row.lines, 'currency'),
        inColumn(row.lines, 'amount'),
        ...(table.positioned ? [] : [row]),
        ...table.columns.filter(({ role }) => role === 'amount' || role === 'unitPrice'),
      ];
      const currency =
        named.map(({ folded }) => unitIn(folded)).find((unit) => unit && unit !== GRAMS) ?? LIRA;
      const { data } = tradeRowSchema.safeParse({
        date: toDay(row.date, monthFirst),
        side,
        symbol,
        ...best?.numbers,
        currency,
      });
      if (data && best) {
        const unclear = best.isChecked
          ? [inColumn(row.lines, 'date'), inColumn(row.lines, 'symbol')].some(isUnclear)
          : isFromPicture(row);
        const isOddCode = /^\d+$/.test(data.symbol);
        trades.push({ row: data, sideUnsure, doubtful: unclear || best.isAmbiguous || isOddCode });
      } else if (
        hasColumn(table, 'quantity')
          ? side || best
          : side && symbol && (isMetal(symbol) || /\bfon/.test(row.folded))
      ) {
        skipped += 1;
      }
    }
  }
  return {
    trades,
    skipped,
    hasTradeTable: tables.some(
      (table) => hasColumn(table, 'quantity') && hasColumn(table, 'symbol')
    ),
  };
}
