import { mapValues, minBy, sortBy } from 'es-toolkit';
import type { Quote } from '../api';
import { istanbulDay } from '../calendar';
import type { Decimal } from '../money';
import { foldText } from '../text';
import type { Metal } from './banks';
import { dealPrice, spreadOf } from './dealing';
import { bankOf, instrumentOf, metalOf } from './instrument';
import { isStale } from './quote';

interface BankRow {
  name: string;
  quote: Quote;
  /** What a gram costs with the tax. */
  cost: Decimal;
  spread: Decimal;
  stale: boolean;
}

/** Lower is better for the customer. */
const RANKS = {
  cost: (row: BankRow) => Number(row.cost),
  bid: (row: BankRow) => -row.quote.bid,
  spread: (row: BankRow) => Number(row.spread),
  name: (row: BankRow) => foldText(row.name),
};
export type BankOrder = keyof typeof RANKS;
export const BANK_ORDERS = Object.keys(RANKS) as BankOrder[];

/** An old price may no longer be on offer, so it sorts last and is never the best. */
export function bankTable(quotes: Iterable<Quote>, metal: Metal, order: BankOrder, now: number) {
  const today = istanbulDay(now);
  const rows = [...quotes]
    .filter(({ instrumentId }) => bankOf(instrumentId) && metalOf(instrumentId) === metal)
    .map((quote): BankRow => ({
      name: instrumentOf(quote.instrumentId).name,
      quote,
      cost: dealPrice(quote, 'buy', today),
      spread: spreadOf(quote, today),
      stale: isStale(quote.at, now),
    }));
  const current = rows.filter(({ stale }) => !stale);
  const bestAt = (rank: (row: BankRow) => number) => {
    const leader = minBy(current, rank);
    return new Set(leader && current.filter((row) => rank(row) === rank(leader)));
  };
  const best = { cost: bestAt(RANKS.cost), bid: bestAt(RANKS.bid), spread: bestAt(RANKS.spread) };
  return sortBy(rows, [(row) => order !== 'name' && row.stale, RANKS[order], RANKS.name]).map(
    (row) => ({ ...row, best: mapValues(best, (leaders) => leaders.has(row)) })
  );
}

export type RankedBank = ReturnType<typeof bankTable>[number];
