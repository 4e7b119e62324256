import { uniqBy } from 'es-toolkit';
import type { Quote } from '../api';
import { MINUTE_MS } from '../calendar';
import { Big, toDecimal } from '../money';
import { instrumentOf, isSecurity } from './instrument';

const STALE_AFTER_MS = 15 * MINUTE_MS;

/** Longer than the exchange's delay and a quiet spell together. */
const CLOSED_AFTER_MS = 45 * MINUTE_MS;

export const trendOf = ({ last, prevClose }: Quote) => Math.sign(last - prevClose) as -1 | 0 | 1;

export function changeOf({ last, prevClose }: Quote) {
  const amount = new Big(last).minus(prevClose);
  return { amount: toDecimal(amount), percent: toDecimal(amount.times(100).div(prevClose)) };
}

/** A closed bank's widened price has no like to be compared with, so its change is unknown. */
export const isWidenedQuote = (quote: Quote) => Boolean(quote.outOfHours) && trendOf(quote) === 0;

/** The quote that holdings and charts go by: out of hours, not the bank's or dealer's widened one. */
export function inHoursQuote(quote: Quote): Quote {
  if (!quote.valuation) return quote;
  const { bid, ask, prevBid, at, asOf } = quote.valuation;
  const prevClose = Number(toDecimal(new Big(ask).times(prevBid ?? bid).div(bid)));
  return { ...quote, bid, ask, last: ask, prevClose, prevBid, at, asOf, valuation: undefined };
}

/** Whether the server last confirmed a price too long ago for it to pass as current. */
export const isStale = (confirmedAt: string, now: number) =>
  now - Date.parse(confirmedAt) > STALE_AFTER_MS;

/** What a price was when the server confirmed it. None of these is a reason to grey it. */
export function priceNatureOf({ instrumentId, at, asOf = at, delayMinutes }: Quote) {
  if (instrumentOf(instrumentId).kind === 'fund') return 'daily';
  if (Date.parse(at) - Date.parse(asOf) > CLOSED_AFTER_MS) return 'close';
  return delayMinutes ? 'delayed' : 'live';
}

/**
 * A quote that a reply leaves out keeps its last value and its true age. Only stale stocks and
 * funds that are no longer asked for are dropped, or every search would grow the list for good.
 */
export function mergeQuotes(
  known: readonly Quote[],
  reply: readonly Quote[],
  asked: readonly string[],
  now: number
) {
  const kept = known.filter(
    ({ instrumentId: id, at }) => !isSecurity(id) || asked.includes(id) || !isStale(at, now)
  );
  return uniqBy([...reply, ...kept], ({ instrumentId }) => instrumentId);
}
