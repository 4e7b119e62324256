import type { Quote, StockActions } from '../api';
import { istanbulDay } from '../calendar';
import type { SellerOffer } from '../offer';

export interface AlertMarket {
  quotes: ReadonlyMap<string, Quote>;
  offers: readonly SellerOffer[];
  stocks: readonly StockActions[];
  now: number;
}

/** The day on which the price last heard was made. */
export function tradingDayOf(id: string, { quotes, now }: AlertMarket) {
  const quote = quotes.get(id);
  return istanbulDay(quote?.asOf ?? quote?.at ?? now);
}
