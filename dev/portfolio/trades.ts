// Builds what the app would hold after some trades, for cases, benchmarks and tests.
import { applyVersions, EMPTY_BOOK, stampWrites } from '@kesedar/core/book';
import type { Day } from '@kesedar/core/calendar';
import type { Decimal } from '@kesedar/core/money';
import {
  assertNoOversell,
  planTransactions,
  type MarketNow,
  type NewTransaction,
} from '@kesedar/core/portfolio';
import { repeatableId } from '@kesedar/core/record';

export type Trade = Omit<NewTransaction, 'id'>;

export const TRADING_DAY: Day = '2027-01-07';

/** Records the trades as the app's write path does, so an oversell throws. */
export function bookOfTrades(trades: readonly Trade[]) {
  const now = Date.parse(TRADING_DAY);
  const entries = trades.map((trade, index) => ({ ...trade, id: repeatableId('trade', index) }));
  const { versions } = stampWrites(planTransactions(EMPTY_BOOK, entries, now), [], now);
  const book = applyVersions(EMPTY_BOOK, versions);
  assertNoOversell(EMPTY_BOOK, book);
  return book;
}

/** A market in which each instrument has one price that has not moved today. */
export function marketOfBids(bids: Record<string, Decimal>, today = TRADING_DAY): MarketNow {
  const quotes = Object.entries(bids).map(([instrumentId, text]) => {
    const bid = Number(text);
    const at = `${today}T09:00:00Z`;
    return { instrumentId, bid, ask: bid, last: bid, prevClose: bid, at, source: 'constructed' };
  });
  return { today, quotes: new Map(quotes.map((quote) => [quote.instrumentId, quote])) };
}
