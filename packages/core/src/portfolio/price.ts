// Which price a holding is valued at, now and at the last close.
import type { Quote } from '../api';
import { addDays, ISTANBUL_OFFSET_MS, istanbulDay, type Day } from '../calendar';
import { bankInstrumentId, inHoursQuote } from '../market';
import {
  BILLIONTH,
  billionthsIn,
  divide,
  multiply,
  ONE,
  parseFixed,
  type Amounts,
  type Fixed,
} from '../money';
import { accruedUnitOn } from './deposit';
import { holdingRulesOf, type HoldingRules } from './holding-kinds';
import type { Position } from './positions';
import type { Holding, HoldingKey } from './records';
import { afterSplit } from './transaction-kinds';

export interface MarketNow {
  quotes: ReadonlyMap<string, Quote>;
  today: Day;
}

export interface UnitPrice {
  source: HoldingRules['pricing'] | 'manual';
  now: Fixed;
  opening: Fixed;
  quote?: Quote;
}

/** Metal in a bank account takes that bank's own quote when there is one. */
export function quoteOfHolding(holding: HoldingKey, quotes: MarketNow['quotes']) {
  const { pricing, accountMetal } = holdingRulesOf(holding);
  if (pricing !== 'quote') return undefined;
  const { bank, instrumentId } = holding;
  const atBank = accountMetal && bank && quotes.get(bankInstrumentId(bank, accountMetal));
  const quote = atBank || quotes.get(instrumentId);
  return quote && inHoursQuote(quote);
}

const quoted = (price: number) => billionthsIn(price) * BILLIONTH;

const timeOf = (quote: Quote) => quote.asOf ?? quote.at;

/** The price set by hand, until a quote with a later time replaces it. */
export const handSetPriceOf = ({ manualPrice }: Pick<Holding, 'manualPrice'>, quote?: Quote) =>
  manualPrice && quote && Date.parse(timeOf(quote)) > Date.parse(manualPrice.at)
    ? undefined
    : manualPrice;

/** Istanbul's midnight on the UTC clock, which compares with any instant as text. */
const startOf = (day: Day) =>
  new Date(Date.parse(day) - ISTANBUL_OFFSET_MS).toISOString().slice(0, 16);

/** The bid before today's move. A price from an earlier day has not moved today. */
function openingBid(quote: Quote, dayStart: string, splitToday = ONE) {
  const { bid, last, prevBid, prevClose, seenClose } = quote;
  if (timeOf(quote) < dayStart) return quoted(bid);
  if (prevBid) return quoted(prevBid);
  const close = quoted(prevClose);
  const spread = bid === last ? 0n : quoted(last) - quoted(bid);
  if (splitToday === ONE) return close - spread;
  // Some sources restate the close on the day of a split and some do not. The price that the
  // server saw the day before tells which, or failing that the price now.
  const guide = seenClose ? divide(quoted(seenClose), splitToday) : quoted(last);
  if (last === prevClose) return guide - spread;
  const restated = divide(close, splitToday);
  const belowMidpoint = multiply(guide, guide) < multiply(close, restated);
  return (belowMidpoint === restated < close ? restated : close) - spread;
}

/** How many of today's units one unit became through the splits that `counts` picks by date. Never 0. */
export const splitFactor = ({ splits }: Position, counts: (date: Day) => boolean) =>
  splits.reduce(
    (factor, split) => (counts(split.date) ? afterSplit(factor, split) : factor),
    ONE
  ) || 1n;

/** A price from before a split, as the price of one of today's units. */
function inTodaysUnits(position: Position, price: Fixed, at: string) {
  if (position.splits.length === 0) return price;
  const day = istanbulDay(at);
  return divide(
    price,
    splitFactor(position, (date) => date > day)
  );
}

type Pricing = (position: Position, market: MarketNow, dayStart: string) => UnitPrice | null;

const byQuote: Pricing = (position, { quotes, today }, dayStart) => {
  const quote = quoteOfHolding(position.holding, quotes);
  const manual = handSetPriceOf(position.holding, quote);
  if (manual) {
    const price = inTodaysUnits(position, parseFixed(manual.price), manual.at);
    return { source: 'manual', now: price, opening: price };
  }
  if (!quote) return null;
  const splitToday = splitFactor(position, (date) => date === today);
  return {
    source: 'quote',
    now: inTodaysUnits(position, quoted(quote.bid), timeOf(quote)),
    opening: inTodaysUnits(position, openingBid(quote, dayStart, splitToday), timeOf(quote)),
    quote,
  };
};

const PRICINGS: Record<HoldingRules['pricing'], Pricing> = {
  quote: byQuote,
  face: () => ({ source: 'face', now: ONE, opening: ONE }),
  accrual: ({ steps }, { today }) => ({
    source: 'accrual',
    now: accruedUnitOn(steps, today),
    opening: accruedUnitOn(steps, addDays(today, -1)),
  }),
};

/** The market of one moment: each holding's unit price, and what each currency is worth in lira. */
export function pricesIn(market: MarketNow) {
  const dayStart = startOf(market.today);
  const [usd, eur] = [market.quotes.get('usd'), market.quotes.get('eur')];
  const ratesBy = (rateOf: (quote: Quote) => Fixed): Amounts => ({
    TRY: ONE,
    USD: usd ? rateOf(inHoursQuote(usd)) : null,
    EUR: eur ? rateOf(inHoursQuote(eur)) : null,
  });
  return {
    today: market.today,
    rates: {
      now: ratesBy((quote) => quoted(quote.bid)),
      opening: ratesBy((quote) => openingBid(quote, dayStart)),
    },
    priceOf: (position: Position) => PRICINGS[position.rules.pricing](position, market, dayStart),
  };
}
export type Prices = ReturnType<typeof pricesIn>;
