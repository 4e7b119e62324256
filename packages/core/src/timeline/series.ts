// Rebuilds what the portfolio was worth, and had cost, at the end of each day.
import { sortBy, uniqBy } from 'es-toolkit';
import type { Day } from '../calendar';
import type { ClosesNeed } from '../market';
import {
  addAmounts,
  addOrUnknown,
  amountToDecimal,
  convert,
  ONE,
  parseFixed,
  type Amount,
  type Currency,
  type Decimal,
} from '../money';
import { stillHolds, valuePortfolio, type PortfolioSnapshot, type Position } from '../portfolio';
import { endOf, MISSING, pastRates, priceWalker, walker, type MarketPast } from './prices';

/** `null` is unknown. */
export interface TimelinePoint {
  day: Day;
  value: Decimal | null;
  cost: Decimal | null;
  /** Something held that day had no market price. */
  estimated: boolean;
  /** A close that the day needs has not arrived, so its value is unknown. */
  missing: boolean;
}

/** The closes that a timeline from that day on reads: each instrument's from when it was first held. */
export function closesCharted(positions: readonly Position[], from: Day): ClosesNeed[] {
  const held = positions
    .filter(({ rules }) => rules.pricing === 'quote')
    .filter(({ quantity, steps }) => quantity > 0n || steps.some((s) => s.transaction.date > from))
    .map(({ holding: { instrumentId }, steps }) => {
      const first = steps[0]?.transaction.date ?? from;
      return { instrumentId, from: first > from ? first : from };
    });
  const rates = ['usd', 'eur'].map((instrumentId) => ({ instrumentId, from }));
  return uniqBy(sortBy([...rates, ...held], ['instrumentId', 'from']), (need) => need.instrumentId);
}

/** A holding with no price at all is left out of that day, and so is its cost. */
function sumHoldings(
  positions: readonly Position[],
  market: MarketPast,
  days: readonly Day[],
  currency: Currency
) {
  const sums = days.map((day) => ({
    day,
    end: endOf(day),
    /** Quantity times price, by the price's currency. Scaled twice, so a day divides only once. */
    products: { TRY: 0n, USD: 0n, EUR: 0n },
    cost: 0n as Amount,
    liraCost: 0n as Amount,
    estimated: false,
    missing: false,
  }));
  for (const position of positions) {
    const stepBefore = walker(position.steps, ({ transaction }) => transaction.date);
    const priceOn = priceWalker(position, market);
    for (const sum of sums) {
      const step = stepBefore(sum.end);
      if (!step || step.quantity <= 0n) continue;
      const unit = priceOn(sum.day);
      if (unit === MISSING) {
        sum.missing = true;
        continue;
      }
      if (!unit?.fromMarket) sum.estimated = true;
      if (!unit) continue;
      sum.products[position.currency] += step.quantity * unit.price;
      sum.cost = addOrUnknown(sum.cost, step.cost[currency]);
      sum.liraCost = addOrUnknown(sum.liraCost, step.cost.TRY);
    }
  }
  return sums;
}

interface TimelineOptions {
  /** Oldest first. */
  days: readonly Day[];
  currency: Currency;
  snapshots?: readonly PortfolioSnapshot[];
}

/** Today's point is the live total, and what that leaves out is left out of every day. */
export function portfolioTimeline(
  positions: readonly Position[],
  market: MarketPast,
  { days, currency, snapshots = [] }: TimelineOptions
): TimelinePoint[] {
  const live = valuePortfolio(positions, market);
  const unpriced = new Set(live.unpriced.map(({ position }) => position));
  const counted = positions.filter((position) => !unpriced.has(position));
  const ratesOn = pastRates(market);
  const snapshotBefore = walker(sortBy(snapshots, ['date']), ({ date }) => date);

  return sumHoldings(counted, market, days, currency).map((sum) => {
    const { day, end, products, estimated } = sum;
    if (day === market.today) {
      const { value, cost } = live.figures[currency];
      return { day, value, cost, estimated: false, missing: false };
    }
    if (sum.missing) return { day, value: null, cost: null, estimated: false, missing: true };
    const { rates, missing } = ratesOn(day);
    const snapshot = estimated ? snapshotBefore(end) : undefined;
    const value =
      snapshot && stillHolds(snapshot, amountToDecimal(sum.liraCost))
        ? convert(parseFixed(snapshot.valueTry), 'TRY', rates)
        : addAmounts(
            convert(products.TRY / ONE, 'TRY', rates),
            convert(products.USD / ONE, 'USD', rates)
          );
    const nothingPriced = (estimated || unpriced.size > 0) && value.TRY === 0n;
    return {
      day,
      value: nothingPriced ? null : amountToDecimal(value[currency]),
      cost: amountToDecimal(sum.cost),
      estimated,
      missing: missing && value[currency] === null,
    };
  });
}
