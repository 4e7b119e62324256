// A snapshot keeps a finished day's value for when the server no longer has that day's prices.
import type { Book } from '../book';
import { addDays } from '../calendar';
import { toDecimal } from '../money';
import { portfolioSnapshotSchema, positionsOf, stillHolds, valuePortfolio } from '../portfolio';
import { automatic, put, repeatableId, type Write } from '../record';
import type { MarketPast } from './prices';
import { portfolioTimeline } from './series';

/**
 * Records yesterday once, if all of it was priced by the market. Devices may differ a little on its
 * value but never on its cost, so only a new cost rewrites it and they do not overwrite each other.
 */
export function planSnapshot(book: Book, market: MarketPast): Write[] {
  const date = addDays(market.today, -1);
  const positions = positionsOf(book);
  if (valuePortfolio(positions, market).unpriced.length > 0) return [];
  const [point] = portfolioTimeline(positions, market, { days: [date], currency: 'TRY' });
  if (!point?.value || !point.cost || point.value === '0' || point.estimated) return [];
  const id = repeatableId('PortfolioSnapshot', date);
  if (book.PortfolioSnapshot.some((kept) => kept.id === id && stillHolds(kept, point.cost)))
    return [];
  const fields = { date, valueTry: toDecimal(point.value, 2), costTry: toDecimal(point.cost, 2) };
  const fits = portfolioSnapshotSchema.safeParse(fields).success;
  return fits ? [automatic(put('PortfolioSnapshot', { ...fields, id }))] : [];
}
