// Reads one row of a table as a trade.
import { tradeRowSchema, type Asset, type TradeRow } from '@kesedar/core/document';
import { isFromPicture, isUnclear } from '../doubt';
import { leadingDate, toDay } from '../layout/dates';
import { GRAMS, leadingFigure, unitIn } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { overlapOf } from '../layout/lines';
import { inColumn, type Row } from '../layout/rows';
import type { Source } from '../source';
import { assetOf, bankOf, currencyOf } from './assets';
import { hasRivalReading, settleNumbers, type PrintedTrade } from './numbers';
import { printedIn } from './printed';
import { feesByRate, isRate } from './rates';
import { weighed } from './weights';
import { sideIn, type TradeKey } from './words';

export interface FoundTrade {
  row: TradeRow;
  sideUnsure?: boolean;
  doubtful?: boolean;
}

/** What the rest of the document says about each of its rows. */
export interface ListContext extends Source {
  table: Table<TradeKey>;
  /** The metal that the title names. */
  metal?: Asset;
  countsGrams: boolean;
  /** With no column for the side, it marks sales by a negative quantity. */
  isSigned: boolean;
}

type Side = TradeRow['side'];

const SIDE_BY_INITIAL = new Map<string, Side>([
  ['a', 'buy'],
  ['b', 'buy'],
  ['s', 'sell'],
]);

/** A fund's name, a broker's or the user's own note may hold any word. */
const FREE_TEXT = new Set<TradeKey | undefined>(['symbol', 'name', 'bank', 'note']);

/** The words in which a row says what happened. */
export const wordingOf = ({ lines, folded }: Row<TradeKey>, { positioned }: Table<TradeKey>) =>
  positioned
    ? lines
        .flatMap(({ placed }) => placed)
        .filter((piece) => !FREE_TEXT.has(piece.role) && /[a-z]/.test(piece.folded))
        .sort((one, other) => one.columnLeft - other.columnLeft)
        .map((piece) => piece.folded)
        .join(' ')
    : folded;

export function wordedSide(row: Row<TradeKey>, wording: string) {
  const own = inColumn(row.lines, 'side').folded;
  return SIDE_BY_INITIAL.get(own) ?? sideIn(own) ?? sideIn(wording);
}

const filled = ({ lines }: Row<TradeKey>, ...roles: TradeKey[]) =>
  lines.flatMap(({ placed }) =>
    placed.filter(({ role, text }) => role && roles.includes(role) && /[1-9]/.test(text))
  );

/** Some lists have a column for purchases and another for sales, or hold only purchases. */
const sideByHeading = (row: Row<TradeKey>, { columns }: Table<TradeKey>) =>
  [...filled(row, 'quantity'), ...filled(row, 'unitPrice'), ...filled(row, 'date')]
    .map((piece) => sideIn(columns.find((column) => overlapOf(column, piece) > 0)?.folded ?? ''))
    .find(Boolean);

/** What trades, dividends and bonus issues have in common. */
export const subjectOf = (row: Row<TradeKey>, { table, metal, dateOrder }: ListContext) => ({
  line: row.lines[0]?.number,
  date: toDay(row.date, dateOrder),
  ...assetOf(row, table, metal),
  bank: bankOf(row),
  currency: currencyOf(row, table),
});

/** A trade that the issuer tells in its own set words. */
export function readWorded(
  row: Row<TradeKey>,
  context: ListContext
): FoundTrade | 'unreadable' | undefined {
  const told = context.habits.tradeWordings
    ?.map((wording) => wording.exec(row.folded)?.groups)
    .find(Boolean);
  if (!told) return undefined;
  const [quantity, unitPrice, fee, amount] = [
    told.quantity,
    told.unitPrice,
    told.fee,
    told.amount,
  ].map((text = '') => leadingFigure(text));
  const printed = { quantity, unitPrice, amount, fees: fee ? [fee] : [] };
  const settled = settleNumbers(printed, Boolean(told.buy), context.decimalMark);
  const { data } = tradeRowSchema.safeParse({
    ...subjectOf({ ...row, date: leadingDate(told.date ?? '') ?? row.date }, context),
    symbol: told.symbol?.toUpperCase(),
    name: undefined,
    side: told.buy ? 'buy' : 'sell',
    ...settled?.numbers,
  });
  return data ? { row: data, doubtful: !settled?.isChecked } : 'unreadable';
}

/** A cell that should hold a number and holds something else, or two prices on one row. */
const isMuddled = (row: Row<TradeKey>) =>
  filled(row, 'unitPrice').length > 1 ||
  filled(row, 'quantity').length > 1 ||
  row.lines.some(({ placed }) =>
    placed.some(
      ({ role, folded }) =>
        role === 'fee' && /\d|#/.test(folded) && !leadingFigure(folded) && !isRate(folded)
    )
  );

/** A broker at home may charge lira for a trade in dollars. */
const hasFeeInOtherCurrency = (
  row: Row<TradeKey>,
  { columns }: Table<TradeKey>,
  currency: string
) =>
  filled(row, 'fee').some((fee) => {
    const heading = columns.find((column) => overlapOf(column, fee) > 0);
    const unit = unitIn(`${fee.folded} ${heading?.folded ?? ''}`);
    return unit && unit !== GRAMS && unit !== currency;
  });

export function readTrade(
  row: Row<TradeKey>,
  told: Pick<Partial<TradeRow>, 'side' | 'through' | keyof Asset>,
  context: ListContext
): FoundTrade | undefined {
  const { table, countsGrams, decimalMark, isSigned } = context;
  const has = (role: TradeKey) => hasColumn(table, role);
  const worded = told.side ?? (has('side') || isSigned ? undefined : sideByHeading(row, table));
  const mayBeUnworded = has('quantity') && (has('symbol') || has('name')) && !has('side');
  if (!worded && !mayBeUnworded) return undefined;
  const { plainest, others } = printedIn(row, table, countsGrams);
  const isNegative = plainest.quantity?.sign === 'minus';
  const side = worded ?? (isNegative ? 'sell' : 'buy');

  const settle = (printed?: PrintedTrade) =>
    printed && settleNumbers(printed, side === 'buy', decimalMark);
  const bare = settle(plainest);
  const rated = bare && feesByRate(row, { ...bare.numbers, side }, context);
  const plain = rated?.fees.length
    ? settle({ ...plainest, fees: [...plainest.fees, ...rated.fees] })
    : bare;
  const best = plain?.isChecked
    ? plain
    : (others()
        .map(settle)
        .find((way) => way?.addsUp) ?? plain);
  const { data } = tradeRowSchema.safeParse({
    ...subjectOf(row, context),
    ...told,
    side,
    ...best?.numbers,
  });
  if (!data || !best) return undefined;

  const mayBeMisread =
    isFromPicture(row) &&
    (!best.isChecked ||
      // In a fund's code a picture does not tell I from 1, or O from 0.
      (data.symbol.length < 5 && /[I1O0]/.test(data.symbol)) ||
      [inColumn(row.lines, 'date'), inColumn(row.lines, 'symbol')].some(isUnclear));
  const lacksAmount =
    !countsGrams && (has('amount') || has('total')) && !(plainest.amount ?? plainest.total);
  const lacksFigure =
    !best.isChecked &&
    (!plainest.quantity ||
      lacksAmount ||
      ((has('unitPrice') || plain !== bare) && !plainest.unitPrice));
  const isByProductAlone = best !== plain && (!has('quantity') || has('fee') || plain !== bare);
  const isBanksOwnCode = /^\d+$/.test(data.symbol);
  const { held, priceOf, doubtful: mayBeMiscounted } = weighed(data, row, table);
  return {
    row: { ...held, unitPrice: priceOf(data.unitPrice) },
    sideUnsure: worded ? isNegative && side === 'buy' : !isSigned,
    doubtful:
      mayBeMisread ||
      mayBeMiscounted ||
      lacksFigure ||
      isByProductAlone ||
      isBanksOwnCode ||
      best.feeIsOff ||
      rated?.doubtful ||
      (best === plain && hasRivalReading(plainest, data, context)) ||
      hasFeeInOtherCurrency(row, table, data.currency) ||
      isMuddled(row),
  };
}
