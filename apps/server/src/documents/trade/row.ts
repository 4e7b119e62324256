// Reads one row of a table as a trade.
import { tradeRowSchema, type Asset, type TradeRow } from '@kesedar/core/document';
import { uniqBy } from 'es-toolkit';
import { isFromPicture, isUnclear } from '../doubt';
import { leadingDate, toDay } from '../layout/dates';
import { GRAMS, leadingFigure, LIRA, unitIn } from '../layout/figures';
import { hasColumn, type Table } from '../layout/headers';
import { inColumn, piecesFor, type Row } from '../layout/rows';
import type { Source } from '../source';
import { assetOf, bankOf, currencyOf } from './assets';
import { namesAssets } from './columns';
import { hasRivalReading, settleNumbers, type PrintedTrade } from './numbers';
import { printedIn } from './printed';
import { feesByRate, isRate } from './rates';
import { sideByHeading, type unwordedSides } from './sides';
import type { Titled } from './titles';
import { weighed } from './weights';
import { sideIn, type TradeKey } from './words';

export interface FoundTrade {
  row: TradeRow;
  sideUnsure?: boolean;
  currencyUnsure?: boolean;
  doubtful?: boolean;
}

/** What the rest of the document says about each of its rows. */
export interface ListContext extends Source {
  table: Table<TradeKey> & { side?: TradeRow['side'] };
  /** The metal that the title names. */
  metal?: Asset;
  titles?: ReadonlyMap<number, Titled>;
  countsGrams: boolean;
  /** Its column of amounts is filled for cash and dividends only. */
  omitsAmounts?: boolean;
  unworded?: ReturnType<typeof unwordedSides>;
}

export const filled = ({ lines }: Row<TradeKey>, ...roles: TradeKey[]) =>
  piecesFor(lines, ...roles).filter(({ text }) => /[1-9]/.test(text));

const titleOf = ({ lines }: Row<TradeKey>, { titles }: ListContext) =>
  titles?.get(lines[0]?.number ?? 0) ?? {};

/** What trades, dividends and bonus issues have in common. */
export function subjectOf(row: Row<TradeKey>, context: ListContext) {
  const { table, metal, dateOrder } = context;
  const titled = titleOf(row, context);
  return {
    line: row.lines[0]?.number,
    date: toDay(row.date, dateOrder),
    bank: bankOf(row) ?? titled.bank,
    currency: currencyOf(row, table) ?? titled.currency ?? LIRA,
    ...assetOf(row, table, titled.asset ?? metal),
  };
}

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
  uniqBy(filled(row, 'quantity'), ({ text, heading }) => `${sideIn(heading)} ${text}`).length > 1 ||
  piecesFor(row.lines, 'fee').some(
    ({ folded }) => /\d|#/.test(folded) && !leadingFigure(folded) && !isRate(folded)
  );

/** "1,5 bin", "2K", "100+50" and "40-41" are more than the figure that they open with. */
export const hasUnfinishedFigure = (row: Row<TradeKey>) =>
  piecesFor(row.lines, 'quantity', 'unitPrice', 'unitCost', 'amount', 'total', 'totalCost').some(
    ({ folded }) => /\d ?(?:(?:bin|k|milyon|mn?)\b|[-+*/x] ?\d)/.test(folded)
  );

/** A broker at home may charge lira for a trade in dollars. */
const hasFeeInOtherCurrency = (row: Row<TradeKey>, currency: string) =>
  filled(row, 'fee').some(({ folded, heading }) => {
    const unit = unitIn(`${folded} ${heading}`);
    return unit && unit !== GRAMS && unit !== currency;
  });

export function readTrade(
  row: Row<TradeKey>,
  told: Pick<Partial<TradeRow>, 'side' | 'through' | keyof Asset>,
  context: ListContext
): FoundTrade | undefined {
  const { table, countsGrams, decimalMark, unworded } = context;
  const has = (role: TradeKey) => hasColumn(table, role);
  const titled = titleOf(row, context);
  const headed =
    has('side') || unworded === 'signed' ? undefined : (sideByHeading(row) ?? titled.side);
  const worded = table.side ?? told.side ?? headed;
  const mayBeUnworded =
    has('quantity') && !has('side') && (namesAssets(table) || (titled.asset ?? context.metal));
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
  const { data } = tradeRowSchema.safeParse(
    Object.assign(subjectOf(row, context), told, { side }, best?.numbers)
  );
  if (!data || !best) return undefined;

  const mayBeMisread =
    isFromPicture(row) &&
    (!best.isChecked ||
      // In a fund's code a picture does not tell I from 1, or O from 0.
      (data.symbol.length < 5 && /[I1O0]/.test(data.symbol)) ||
      [inColumn(row.lines, 'date'), inColumn(row.lines, 'symbol')].some(isUnclear));
  const lacksAmount =
    !countsGrams &&
    !context.omitsAmounts &&
    (has('amount') || has('total')) &&
    !(plainest.amount ?? plainest.total);
  const lacksFigure =
    !best.isChecked &&
    (!plainest.quantity ||
      hasUnfinishedFigure(row) ||
      lacksAmount ||
      ((has('unitPrice') || plain !== bare) && !plainest.unitPrice));
  const isByProductAlone = best !== plain && (!has('quantity') || has('fee') || plain !== bare);
  const isBanksOwnCode = /^\d+$/.test(data.symbol);
  const { held, priceOf, doubtful: mayBeMiscounted } = weighed(data, row);
  return {
    row: { ...held, unitPrice: priceOf(data.unitPrice) },
    sideUnsure: worded ? (isNegative && side === 'buy') || side !== (headed ?? side) : !unworded,
    doubtful:
      mayBeMisread ||
      mayBeMiscounted ||
      lacksFigure ||
      isByProductAlone ||
      isBanksOwnCode ||
      best.feeIsOff ||
      rated?.doubtful ||
      (best === plain && hasRivalReading(plainest, data, context)) ||
      hasFeeInOtherCurrency(row, data.currency) ||
      isMuddled(row),
  };
}
