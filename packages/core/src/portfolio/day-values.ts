// What a holding's unit was worth on a day, for units that came or went with no price paid.
import { sortBy, uniqBy } from 'es-toolkit';
import type { Quote } from '../api';
import { addDays, daysBetween, istanbulDay, type Day } from '../calendar';
import { closeOn, coversDay, isSecurity, isStale, type KeptCloses } from '../market';
import { Big, toDecimal, type Decimal } from '../money';
import { handSetPriceOf, quoteOfHolding, type MarketNow } from './price';
import type { Holding, HoldingKey } from './records';

type Priced = HoldingKey & Pick<Holding, 'manualPrice'>;

export interface HeldOnDay {
  holding: Priced;
  day: Day;
}

/** The bid on a day, or the first one known after it. */
export interface DayValue {
  day: Day;
  bid: Decimal;
}

interface Market extends MarketNow {
  closes: ReadonlyMap<string, KeptCloses>;
  now: number;
}

/** The instrument whose closes a holding goes by: its bank's own, when that is quoted. */
export const chartedIdOf = (holding: HoldingKey, quotes: MarketNow['quotes']) =>
  quoteOfHolding(holding, quotes)?.instrumentId ?? holding.instrumentId;

export const closesNeededFor = (wanted: readonly HeldOnDay[], quotes: MarketNow['quotes']) =>
  uniqBy(
    sortBy(wanted, ['day']).map(({ holding, day }) => ({
      instrumentId: chartedIdOf(holding, quotes),
      from: day,
    })),
    ({ instrumentId }) => instrumentId
  );

function firstCloseFrom(kept: KeptCloses, day: Day) {
  const close = closeOn(kept, day);
  if (close) return { day, close };
  const from = daysBetween(kept.start, day);
  const index = kept.prices.findIndex((price, place) => price !== null && place > from);
  const later = kept.prices[index];
  return later ? { day: addDays(kept.start, index), close: toDecimal(later) } : undefined;
}

/** Closes follow the ask. A past bid is taken to have stood as far below it as today's does. */
function bidAt(close: Decimal, instrumentId: string, quote: Quote | undefined) {
  if (isSecurity(instrumentId)) return close;
  const bid = quote && new Big(close).times(quote.bid).div(quote.last);
  return bid && toDecimal(bid, bid.gte(100) ? 2 : 6);
}

/** Nothing while the day's price has yet to arrive: another day's must not stand in for it. */
export function dayValueOf(holding: Priced, day: Day, market: Market): DayValue | undefined {
  const { quotes, closes, today, now } = market;
  const quote = quoteOfHolding(holding, quotes);
  if (day < today) {
    const kept = closes.get(chartedIdOf(holding, quotes));
    if (!kept || !coversDay(kept, day)) return undefined;
    const first = firstCloseFrom(kept, day);
    if (first) {
      const bid = bidAt(first.close, holding.instrumentId, quote);
      return bid ? { day: first.day, bid } : undefined;
    }
  }
  const from = (known: Day, bid: Decimal) => ({ day: known > day ? known : day, bid });
  const byHand = handSetPriceOf(holding, quote);
  if (byHand) return from(day < today ? istanbulDay(byHand.at) : today, byHand.price);
  return quote && !isStale(quote.at, now) ? from(today, toDecimal(quote.bid)) : undefined;
}
