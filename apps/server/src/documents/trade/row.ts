// Reads one row of a table as a trade.
import { tradeRowSchema, type TradeRow } from '@kesedar/core/document';
import { isFromPicture, isUnclear } from '../doubt';
import { findDates, toDay } from '../layout/dates';
import { GRAMS, LIRA, unitIn } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { sliceCell } from '../layout/lines';
import { inColumn, type Row } from '../layout/rows';
import { settleNumbers, type PrintedTrade } from './numbers';
import { printedIn } from './printed';
import { codeIn, isMetal, metalIn, sideIn, type TradeKey } from './words';

export interface FoundTrade {
  row: TradeRow;
  sideUnsure: boolean;
  doubtful: boolean;
}

/** What the rest of the document says about each of its rows. */
export interface ListContext {
  table: Table<TradeKey>;
  /** The metal that the title names. */
  metal?: string;
  countsGrams: boolean;
  decimalPoint: boolean;
  monthFirst: boolean;
}

const LEADING_CODE = /(?<=^["'(*]*)[a-z\d]{2,6}(?![^-"')(*.,:/ ])/;
/** A cell that goes on after its first word may hold a name instead of a code. */
const MAY_BE_NAME = /^(?![A-Z\d]{3,6}(?:\.[EF]|) )(?!\S+ [-(])\S+ /;

function symbolOf(row: Row<TradeKey>, { metal }: ListContext) {
  const own = inColumn(row.lines, 'symbol').folded;
  const code = LEADING_CODE.exec(own)?.[0].toUpperCase();
  if (own) return metalIn(own.slice(0, 8)) ?? code;
  const { text, folded } = sliceCell(row, findDates(row.folded)[0]?.end ?? 0);
  if (!/\bfon|talimat/.test(folded)) return metalIn(folded) ?? codeIn(text) ?? metal;
  const banksOwnCode = /(?<![\d.,:] ?)\b\d{3}(?= -? ?(?!adet|pay\b|lot)[a-z])/.exec(folded)?.[0];
  return banksOwnCode ?? codeIn(text);
}

function currencyOf(row: Row<TradeKey>, { columns, positioned }: Table<TradeKey>) {
  const places = [
    ...(positioned ? [inColumn(row.lines, 'currency'), inColumn(row.lines, 'amount')] : [row]),
    ...columns.filter(({ role }) => role === 'amount' || role === 'unitPrice'),
  ];
  return places.map(({ folded }) => unitIn(folded)).find((unit) => unit && unit !== GRAMS) ?? LIRA;
}

const SIDE_BY_INITIAL = new Map<string, TradeRow['side']>([
  ['a', 'buy'],
  ['s', 'sell'],
]);

export function wordedSide({ lines, folded }: Row<TradeKey>) {
  const own = inColumn(lines, 'side').folded;
  return SIDE_BY_INITIAL.get(own) ?? sideIn(own) ?? sideIn(folded);
}

export function readTrade(
  row: Row<TradeKey>,
  worded: TradeRow['side'] | undefined,
  context: ListContext
): FoundTrade | undefined {
  const { table, countsGrams, decimalPoint, monthFirst } = context;
  const isSignedList =
    hasColumn(table, 'quantity') && hasColumn(table, 'symbol') && !hasColumn(table, 'side');
  if (!worded && !isSignedList) return undefined;
  const { plainest, others } = printedIn(row, table, countsGrams);
  const side = worded ?? (plainest.quantity?.sign === 'minus' ? 'sell' : 'buy');

  const settle = (printed?: PrintedTrade) =>
    printed && settleNumbers(printed, side === 'buy', decimalPoint);
  const plain = settle(plainest);
  const best = plain?.isChecked
    ? plain
    : (others()
        .map(settle)
        .find((way) => way?.addsUp) ?? plain);
  const { data } = tradeRowSchema.safeParse({
    date: toDay(row.date, monthFirst),
    side,
    symbol: symbolOf(row, context),
    ...best?.numbers,
    currency: currencyOf(row, table),
  });
  if (!data || !best) return undefined;

  const mayBeMisread =
    isFromPicture(row) &&
    (!best.isChecked ||
      // In a fund's code a picture does not tell I from 1, or O from 0.
      (data.symbol.length < 5 && /[I1O0]/.test(data.symbol)) ||
      [inColumn(row.lines, 'date'), inColumn(row.lines, 'symbol')].some(isUnclear));
  const isBanksOwnCode = /^\d+$/.test(data.symbol);
  const mayBeName = !isMetal(data.symbol) && MAY_BE_NAME.test(inColumn(row.lines, 'symbol').text);
  const isByProductAlone = best !== plain && !hasColumn(table, 'quantity');
  return {
    row: data,
    sideUnsure: !worded,
    doubtful: mayBeMisread || best.isAmbiguous || isBanksOwnCode || mayBeName || isByProductAlone,
  };
}
