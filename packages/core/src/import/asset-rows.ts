// The rows of a document about holdings, all in one shape, and what each would store.
import { sortBy } from 'es-toolkit';
import type { Day } from '../calendar';
import type {
  Asset,
  ExportedRow,
  ExportReading,
  HoldingListReading,
  TradeReading,
  TradeRow,
} from '../document';
import { instrumentOf, metalOf, usStockId } from '../market';
import { Big, toDecimal } from '../money';
import {
  holdingIdOf,
  holdingTypeFor,
  placeOf,
  type HoldingKey,
  type TransactionTerms,
} from '../portfolio';
import { withFields } from '../record';
import { currencySchema } from '../schema';
import { readLines, type ReadLine } from './lines';
import { oncePerRow } from './row-fields';

/** `held` is a row of a list of holdings, and `opening` what a sale needs to have been held. */
export type AssetSide =
  'buy' | 'sell' | 'dividend' | 'bonus' | 'split' | 'held' | 'opening' | 'exported';

export type AssetFigure = 'quantity' | 'unitPrice' | 'amount' | 'fee' | 'divisor' | 'factor';

export interface AssetRow
  extends Asset, Pick<TradeRow, 'through'>, Partial<Record<AssetFigure, number>> {
  side: AssetSide;
  date: Day;
  currency: string;
  /** The whole record, for a row of Kesedar's own sheet. */
  exported?: ExportedRow;
}

const METALS = new Map([
  ['XAU', 'gram-gold'],
  ['XAG', 'gram-silver'],
]);

/** For a code that no catalogue settled. TEFAS codes have three characters and BIST codes more. */
export function instrumentIdOf({ instrumentId, symbol = '', currency }: Partial<AssetRow>) {
  const code =
    currency === 'USD' ? usStockId(symbol) : `${symbol.length <= 3 ? 'fund' : 'stock'}:${symbol}`;
  return instrumentId || (METALS.get(symbol) ?? code);
}

export function holdingOfAsset(asset: Partial<AssetRow>): HoldingKey {
  const instrumentId = instrumentIdOf(asset);
  const account = asset.physical ? undefined : `${metalOf(instrumentId)}-digital`;
  return { type: holdingTypeFor(instrumentId, account), instrumentId };
}

/** The issuer keeps what a document lists, unless it is metal that the buyer took away. */
export const proposedPlace = (
  { bank, rows }: { bank?: string; rows: readonly object[] },
  holdings: readonly HoldingKey[]
) =>
  bank && !rows.some((row) => 'physical' in row && row.physical) ? placeOf(bank, holdings) : '';

type Terms = Omit<TransactionTerms, 'date' | 'currency'>;

const traded =
  (side: 'buy' | 'sell') =>
  ({ quantity = 0, unitPrice = 0, amount, fee }: AssetRow): Terms => ({
    side,
    quantity: toDecimal(quantity),
    unitPrice: toDecimal(unitPrice),
    // The printed amount is what was paid, where a rounded price does not quite give it.
    total: !amount || new Big(quantity).times(unitPrice).eq(amount) ? undefined : toDecimal(amount),
    fee: fee ? toDecimal(fee) : undefined,
  });

/** With no cost given, it enters at its value on the day. */
const alreadyHeld = (row: AssetRow): Terms =>
  row.unitPrice ? traded('buy')(row) : { side: 'owned', quantity: toDecimal(row.quantity ?? 0) };

const TERMS: Record<AssetSide, (row: AssetRow) => Terms> = {
  buy: traded('buy'),
  sell: traded('sell'),
  dividend: ({ amount = 0 }) => ({ side: 'dividend', total: toDecimal(amount) }),
  // Its ratio follows from what was held, once the other rows are in.
  bonus: () => ({ side: 'split', factor: '1' }),
  split: ({ factor = 1, divisor = 1 }) => ({
    side: 'split',
    factor: toDecimal(factor),
    divisor: divisor === 1 && factor > 1 ? undefined : toDecimal(divisor),
  }),
  held: alreadyHeld,
  opening: alreadyHeld,
  exported: ({ exported }) => ({
    side: 'buy',
    ...exported?.terms,
    toHoldingId: exported?.destination && holdingIdOf(exported.destination),
  }),
};

export const termsOfRow = oncePerRow((row: AssetRow): TransactionTerms =>
  withFields(TERMS[row.side](row), {
    date: row.date,
    currency: currencySchema.safeParse(row.currency).data ?? 'TRY',
  })
);

/** Trades and events together, in the document's order. */
export function tradeLinesOf({ rows, events = [], warnings }: TradeReading): ReadLine<AssetRow>[] {
  const eventRows = events.map(({ kind, ...event }) => ({ currency: 'TRY', ...event, side: kind }));
  return sortBy(
    [...readLines<AssetRow>(rows, warnings), ...readLines<AssetRow>(eventRows, warnings, 'event')],
    [({ row }) => row.line ?? 0]
  );
}

export const holdingLinesOf = ({ rows, fields, warnings }: HoldingListReading, today: Day) =>
  readLines(
    rows.map(({ unitCost, ...row }): AssetRow => ({
      ...row,
      side: 'held',
      date: fields.asOf ?? today,
      unitPrice: unitCost,
    })),
    warnings
  );

export const exportedLinesOf = ({ rows }: ExportReading) =>
  rows.map((exported): ReadLine<AssetRow> => {
    const { line, holding, terms } = exported;
    const { instrumentId, bank = '' } = holding;
    const [quantity, unitPrice, total, factor, divisor] = [
      ...[terms.quantity, terms.unitPrice, terms.total ?? terms.interest],
      ...[terms.factor, terms.divisor],
    ].map((figure) => Number(figure) || undefined);
    const amount = total ?? (quantity && unitPrice && Number(new Big(quantity).times(unitPrice)));
    const asset = { line, instrumentId, symbol: instrumentOf(instrumentId).symbol, bank };
    const figures = { quantity, unitPrice, amount, factor, divisor, currency: terms.currency };
    return { row: { ...asset, ...figures, side: 'exported', date: terms.date, exported } };
  });
