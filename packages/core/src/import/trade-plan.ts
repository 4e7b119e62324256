import Big from 'big.js';
import { uniq } from 'es-toolkit';
import { addDays } from '../calendar';
import type { TradeRow } from '../document';
import { currencySchema, toDecimal } from '../money';
import {
  activityOf,
  describeStep,
  holdingIdOf,
  planTransactions,
  positionsOf,
  type HoldingKey,
  type NewTransaction,
  type Position,
  type Transaction,
} from '../portfolio';
import { fromFixed } from '../portfolio/fixed';
import { bookAfter, MAX_LABEL_LENGTH, type Book } from '../record';
import type { ImportPlan } from './batch';
import { aboutSameDay, importedAs, judgeLines, type Line } from './lines';

const METALS: Record<string, HoldingKey> = {
  XAU: { type: 'gold-digital', instrumentId: 'gram-gold' },
  XAG: { type: 'silver-digital', instrumentId: 'gram-silver' },
};

/** TEFAS codes have three characters and BIST codes more. */
export function holdingOfSymbol(symbol: string): HoldingKey {
  const type = symbol.length <= 3 ? 'fund' : 'stock';
  return METALS[symbol] ?? { type, instrumentId: `${type}:${symbol}` };
}

/** The user's holding at that bank, or their only one if it or the document names no bank. */
function holdingFor(book: Book, symbol: string, bank?: string): HoldingKey {
  const { type, instrumentId } = holdingOfSymbol(symbol);
  const [only, another] = book.Holding.filter(
    (held) => held.type === type && held.instrumentId === instrumentId
  );
  return { type, instrumentId, bank: only && !another && !(only.bank && bank) ? only.bank : bank };
}

function termsOf({ side, date, quantity, unitPrice, amount, fee, currency }: TradeRow) {
  return {
    side,
    date,
    quantity: toDecimal(quantity),
    unitPrice: toDecimal(unitPrice),
    // The printed amount is what was paid, where a rounded price does not quite give it.
    total: new Big(quantity).times(unitPrice).eq(amount) ? undefined : toDecimal(amount),
    fee: fee ? toDecimal(fee) : undefined,
    currency: currencySchema.parse(currency),
  };
}

/** The purchase that would have to come first for every sale to be covered. */
function openingFor({ steps }: Position) {
  const lowest = steps.reduce((low, { quantity }) => (quantity < low ? quantity : low), 0n);
  const first = steps[0]?.transaction.date;
  return lowest < 0n && first
    ? { quantity: Number(fromFixed(-lowest)), date: addDays(first, -1) }
    : undefined;
}

export const isInKnownCurrency = ({ currency }: TradeRow) =>
  currencySchema.safeParse(currency).success;

interface TradeImport {
  bank?: string;
  lines: readonly Line<TradeRow>[];
}

/** What a list of trades would add. Their days' rates are left pending, and fill in like any other. */
export function planTradeImport(
  book: Book,
  { bank, lines }: TradeImport,
  batchId: string,
  now: number
) {
  const instrumentOf = new Map(book.Holding.map(({ id, instrumentId }) => [id, instrumentId]));
  const sameTrade = (row: TradeRow, known: Transaction) =>
    Number(known.quantity) === row.quantity &&
    known.side === row.side &&
    instrumentOf.get(known.holdingId) === holdingOfSymbol(row.symbol).instrumentId &&
    !known.fingerprint &&
    aboutSameDay(row, known);

  const judged = judgeLines(lines, book.Transaction, [['probable', sameTrade]]).map((line) => ({
    ...line,
    ...importedAs(line, batchId),
    included: line.included && isInKnownCurrency(line.row),
    holding: holdingFor(book, line.row.symbol, bank),
  }));

  const entries = judged
    .filter(({ included }) => included)
    .map(({ id, holding, row, fingerprint, importBatchId }): NewTransaction => ({
      id,
      holding,
      terms: { ...termsOf(row), fingerprint, importBatchId },
    }));
  // One day's trades replay in order of entry, so a list printed newest first is entered backwards.
  const [firstDay = '', nextDay = firstDay] = uniq(lines.map(({ row }) => row.date));
  const writes = planTransactions(book, firstDay > nextDay ? entries.reverse() : entries, now);

  const symbolOf = new Map(
    judged
      .filter(({ included }) => included)
      .map(({ holding, row }) => [holdingIdOf(holding), row.symbol])
  );
  const positions = positionsOf(bookAfter(book, writes)).filter(({ holding }) =>
    symbolOf.has(holding.id)
  );
  const sales = activityOf(positions).filter(
    ({ step }) => step.transaction.side === 'sell' && step.quantity >= 0n
  );
  const saleById = new Map(sales.map(({ step }) => [step.transaction.id, step]));

  const plan: ImportPlan = {
    subject: uniq([...symbolOf.values()])
      .join(', ')
      .slice(0, MAX_LABEL_LENGTH),
    targets: [...symbolOf.keys()],
    writes,
  };
  return {
    ...plan,
    lines: judged.map((line) => {
      const sale = saleById.get(line.id);
      return { ...line, realisedTry: sale && describeStep(sale).realised.TRY };
    }),
    missingOpenings: positions.flatMap((position): Partial<TradeRow>[] => {
      const opening = openingFor(position);
      return opening
        ? [{ ...opening, side: 'buy', symbol: symbolOf.get(position.holding.id) }]
        : [];
    }),
  };
}
