// What one unit of a holding was worth at the end of each past day.
import { memoize, once, sortBy } from 'es-toolkit';
import type { Quote } from '../api';
import { DAY_MS, ISTANBUL_OFFSET_MS, istanbulDay, type Day } from '../calendar';
import { coversDay, inHoursQuote, lastCloseIndex, type KeptCloses } from '../market';
import {
  billionthsIn,
  convert,
  divide,
  ONE,
  parseFixed,
  ratesOf,
  type Amounts,
  type Fixed,
} from '../money';
import {
  accruedUnitOn,
  grossOf,
  quoteOfHolding,
  splitFactor,
  type MarketNow,
  type Position,
} from '../portfolio';

export interface MarketPast extends MarketNow {
  /** Closes as traded, by instrument. */
  closes: ReadonlyMap<string, KeptCloses>;
}

interface KnownPrice {
  at: string;
  price: Fixed;
}

/** Istanbul's midnight on the UTC clock. Days and instants compare as text, so none is parsed. */
const DAY_END = new Date(DAY_MS - ISTANBUL_OFFSET_MS).toISOString().slice(10, 16);
export const endOf = (day: Day) => day + DAY_END;

/** Walks a sorted list: each call gives the last item before a moment that only moves forward. */
export function walker<Item>(items: readonly Item[], timeOf: (item: Item) => string) {
  let passed = 0;
  return (moment: string) => {
    while (passed < items.length && timeOf(items[passed] as Item) < moment) passed += 1;
    return passed > 0 ? items[passed - 1] : undefined;
  };
}

/** The day's close has not arrived. Nothing may stand in for it. */
export const MISSING = 'missing';

const dayNumber = memoize((day: Day) => Date.parse(day) / DAY_MS);

/**
 * Closes follow the ask, but a holder gets the bid. Each is scaled by today's ratio of the two, or
 * the line would fall by the spread on its last day.
 */
function pastBids(id: string, { closes, quotes }: MarketPast, valuedAt?: Quote) {
  const charted = quotes.get(id);
  const share = charted
    ? divide(
        parseFixed(inHoursQuote(valuedAt ?? charted).bid),
        parseFixed(inHoursQuote(charted).last)
      )
    : ONE;
  const perBillionth = share / 1_000_000_000n;
  const kept = closes.get(id);
  const start = kept ? dayNumber(kept.start) : 0;
  return (day: Day) => {
    if (!kept || !coversDay(kept, day)) return MISSING;
    const index = lastCloseIndex(kept.prices, dayNumber(day) - start);
    const close = kept.prices[index];
    if (!close) return undefined;
    const price = billionthsIn(close) * perBillionth;
    return { price, at: (start + index) * DAY_MS };
  };
}

/** Each day's rates, and whether one of them is unknown only because it has not arrived. */
export function pastRates(market: MarketPast) {
  const bids = [pastBids('usd', market), pastBids('eur', market)];
  return (day: Day) => {
    const found = bids.map((bidOn) => bidOn(day));
    const [USD = null, EUR = null] = found.map((bid) => (bid === MISSING ? null : bid?.price));
    return { rates: { TRY: ONE, USD, EUR } satisfies Amounts, missing: found.includes(MISSING) };
  };
}

/** What the user traded at or set by hand, oldest first. */
function ownPrices({ holding, steps, currency }: Position): KnownPrice[] {
  const traded = steps.flatMap(({ transaction }) => {
    const units = transaction.side === 'dividend' ? 0n : parseFixed(transaction.quantity ?? '0');
    const paid = convert(grossOf(transaction), transaction.currency, ratesOf(transaction))[
      currency
    ];
    return paid && units ? { at: transaction.date, price: divide(paid, units) } : [];
  });
  const manual = holding.manualPrice;
  return manual
    ? sortBy([...traded, { ...manual, price: parseFixed(manual.price) }], ['at'])
    : traded;
}

/** The market's price where one is known, and else the user's own. */
export function priceWalker(position: Position, market: MarketPast) {
  const { holding, splits } = position;
  if (position.rules.pricing !== 'quote')
    return (day: Day) => ({ price: accruedUnitOn(position.steps, day), fromMarket: true });
  const bidOn = pastBids(holding.instrumentId, market, quoteOfHolding(holding, market.quotes));
  const restated = (price: Fixed, from: Day, to: Day) =>
    divide(
      price,
      splitFactor(position, (date) => date > from && date <= to)
    );
  const ownWalker = once(() => walker(ownPrices(position), ({ at }) => at));
  return (day: Day) => {
    const bid = bidOn(day);
    if (bid === MISSING) return MISSING;
    const known = bid ?? ownWalker()(endOf(day));
    if (!known) return undefined;
    const price =
      splits.length > 0 ? restated(known.price, istanbulDay(known.at), day) : known.price;
    return { price, fromMarket: known === bid };
  };
}
