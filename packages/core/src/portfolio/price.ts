// Which price a holding is valued at, now and at the last close.
import type { Quote } from '../api';
import { istanbulDay, type Day } from '../calendar';
import { bankInstrumentId, instrumentOf, LIRA, type Metal } from '../market';
import {
  divide,
  multiply,
  ONE,
  parseFixed,
  type Amounts,
  type Currency,
  type Fixed,
} from '../money';
import type { Position } from './positions';
import type { HoldingKey, HoldingType } from './records';
import { afterSplit } from './replay';

/** The instrument of cash in lira, which needs no quote. */
export const LIRA_ID = LIRA.id;

export interface MarketNow {
  quotes: ReadonlyMap<string, Quote>;
  today: Day;
}

const ACCOUNT_METALS: Partial<Record<HoldingType, Metal>> = {
  'gold-digital': 'gold',
  'silver-digital': 'silver',
};

export const isAccountMetal = (type: HoldingType) => type in ACCOUNT_METALS;

/** Ounces are quoted in dollars, and everything else in lira. */
export const priceCurrencyOf = (instrumentId: string): Currency =>
  instrumentOf(instrumentId).currency === 'USD' ? 'USD' : 'TRY';

/** Metal in a bank account takes that bank's own quote when there is one. */
export function quoteOfHolding(holding: HoldingKey, quotes: MarketNow['quotes']) {
  const metal = ACCOUNT_METALS[holding.type];
  const atBank = metal && holding.bank && quotes.get(bankInstrumentId(holding.bank, metal));
  return atBank || quotes.get(holding.instrumentId);
}

const timeOf = (quote: Quote) => quote.asOf ?? quote.at;

/** The bid before today's move. A price from an earlier day has not moved today. */
function openingBid(quote: Quote, today: Day, splitToday = ONE) {
  const bid = parseFixed(quote.bid);
  if (istanbulDay(timeOf(quote)) < today || quote.last === quote.prevClose) return bid;
  const last = parseFixed(quote.last);
  const close = parseFixed(quote.prevClose);
  // Some sources restate the close on the day of a split and some do not: take the nearer reading.
  const restated = divide(close, splitToday);
  const belowMidpoint = multiply(last, last) < multiply(close, restated);
  return bid - last + (belowMidpoint === restated < close ? restated : close);
}

/** What a lira, a dollar and a euro are worth in lira, now and before today's move. */
export function liveRates({ quotes, today }: MarketNow) {
  const ratesBy = (rateOf: (quote: Quote) => Fixed): Amounts => {
    const [usd, eur] = [quotes.get('usd'), quotes.get('eur')];
    return { TRY: ONE, USD: usd ? rateOf(usd) : null, EUR: eur ? rateOf(eur) : null };
  };
  return {
    now: ratesBy((quote) => parseFixed(quote.bid)),
    opening: ratesBy((quote) => openingBid(quote, today)),
  };
}

export interface UnitPrice {
  source: 'quote' | 'manual' | 'lira';
  now: Fixed;
  opening: Fixed;
  quote?: Quote;
}

/** How many of today's units one unit became through the splits that `counts` picks by date. Never 0. */
export const splitFactor = ({ splits }: Position, counts: (date: Day) => boolean) =>
  splits.reduce(
    (factor, split) => (counts(split.date) ? afterSplit(factor, split) : factor),
    ONE
  ) || 1n;

/** The price of one of today's units, so a price from before a split is restated. */
export function unitPriceOf(position: Position, { quotes, today }: MarketNow): UnitPrice | null {
  const { holding } = position;
  if (holding.instrumentId === LIRA_ID) return { source: 'lira', now: ONE, opening: ONE };
  const restate = (price: Fixed, at: string) =>
    divide(
      price,
      splitFactor(position, (date) => date > istanbulDay(at))
    );

  const quote = quoteOfHolding(holding, quotes);
  const manual = holding.manualPrice;
  if (manual && !(quote && Date.parse(timeOf(quote)) > Date.parse(manual.at))) {
    const price = restate(parseFixed(manual.price), manual.at);
    return { source: 'manual', now: price, opening: price };
  }
  if (!quote) return null;
  const splitToday = splitFactor(position, (date) => date === today);
  return {
    source: 'quote',
    now: restate(parseFixed(quote.bid), timeOf(quote)),
    opening: restate(openingBid(quote, today, splitToday), timeOf(quote)),
    quote,
  };
}
