import { groupBy, sortBy, uniq } from 'es-toolkit';
import { bookAfter, type Book } from '../book';
import { addDays, localDay } from '../calendar';
import type { TradeRow } from '../document';
import { Big, currencySchema, fixedToDecimal, toDecimal } from '../money';
import {
  activityOf,
  describeStep,
  holdingIdOf,
  planTransactions,
  positionsOf,
  type NewTransaction,
  type Position,
} from '../portfolio';
import { MAX_LABEL_LENGTH, put } from '../record';
import type { ImportPlan } from './batch';
import { confirmedBy, importedAs, type Line } from './lines';
import { judgeTradeLines } from './trade-lines';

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
    ? { quantity: Number(fixedToDecimal(-lowest)), date: addDays(first, -1) }
    : undefined;
}

/** Whether later days come first, or `undefined` when all are of one day. */
function runsBackwards(lines: readonly Line<TradeRow>[]) {
  const [first, next] = uniq(lines.map(({ row }) => row.date));
  return first && next ? first > next : undefined;
}

/** One day's trades replay in order of entry, so a list printed newest first is entered backwards. */
const oldestFirst = <Trade extends Line<TradeRow>>(lines: readonly Trade[]) =>
  Object.values(groupBy(lines, ({ row }) => row.symbol)).flatMap((own) =>
    (runsBackwards(own) ?? runsBackwards(lines)) ? own.reverse() : own
  );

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
  const judged = judgeTradeLines(book, lines, bank, localDay(now)).map((line) => ({
    ...line,
    ...importedAs(line, batchId),
  }));
  const fresh = oldestFirst(judged).filter(({ included }) => included);
  const symbolOf = new Map(fresh.map(({ holding, row }) => [holdingIdOf(holding), row.symbol]));
  // A typed trade takes the fingerprint of its row, so it absorbs none of another document.
  const confirmed = judged.flatMap((line) => {
    const known = confirmedBy(line);
    if (!known || known.fingerprint) return [];
    return { symbol: line.row.symbol, trade: { ...known, fingerprint: line.fingerprint } };
  });

  function enter(trades: typeof fresh) {
    const entries = trades.map(
      ({ id, holding, row, fingerprint, importBatchId }): NewTransaction => ({
        id,
        holding,
        terms: { ...termsOf(row), fingerprint, importBatchId },
      })
    );
    const writes = planTransactions(book, entries, now);
    const after = positionsOf(bookAfter(book, writes));
    return { writes, positions: after.filter(({ holding }) => symbolOf.has(holding.id)) };
  }
  const asPrinted = enter(fresh);
  // Where the printed order sells what is not held, the day's purchases must have come first.
  const { writes, positions } = asPrinted.positions.some(openingFor)
    ? enter(sortBy(fresh, [({ row }) => row.side === 'sell']))
    : asPrinted;

  const sales = activityOf(positions).filter(
    ({ step }) => step.transaction.side === 'sell' && step.quantity >= 0n
  );
  const saleById = new Map(sales.map(({ step }) => [step.transaction.id, step]));

  const plan: ImportPlan = {
    subject: uniq([...symbolOf.values(), ...confirmed.map(({ symbol }) => symbol)])
      .join(', ')
      .slice(0, MAX_LABEL_LENGTH),
    targets: uniq([...symbolOf.keys(), ...confirmed.map(({ trade }) => trade.holdingId)]),
    writes: [...writes, ...confirmed.map(({ trade }) => put('Transaction', trade))],
  };
  return {
    ...plan,
    lines: judged.map((line) => {
      const sale = saleById.get(line.id);
      return { ...line, realisedTry: sale && describeStep(sale).realised.TRY };
    }),
    missingOpenings: positions.flatMap((position) => {
      const opening = openingFor(position);
      return opening
        ? [{ ...opening, side: 'buy' as const, symbol: symbolOf.get(position.holding.id) }]
        : [];
    }),
  };
}
