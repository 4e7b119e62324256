import { istanbulDay } from '../calendar';
import { changeOf, inHoursQuote, isStale, isStock } from '../market';
import { Big, toDecimal, type Decimal } from '../money';
import { productKeySchema, rankOffers } from '../offer';
import { automatic, put } from '../record';
import { awaitsIncreases, eitherWay, hasIncreaseToday, inTodaysShares } from './increases';
import type { AlertMarket } from './market';
import type { AlertTerms, PriceAlert } from './records';

export interface Reading {
  price: Decimal;
  /** Today's move. A price from an earlier day has none. */
  percent?: Decimal;
  seller?: string;
}

export type Watched = Pick<AlertTerms, 'kind' | 'subject' | 'side' | 'method'>;

export const productOf = (subject: string) => productKeySchema.safeParse(subject).data;

/** What an alert watches, as it stands. A stale price or an old offer says nothing. */
export function readingOf(
  { subject, side, method = 'transfer' }: Watched,
  market: AlertMarket
): Reading | undefined {
  const { quotes, offers, now } = market;
  const product = productOf(subject);
  if (product) {
    const [first] = rankOffers(offers, product, method, now);
    return first?.rank && { price: toDecimal(first.price), seller: first.offer.sellerName };
  }
  const known = quotes.get(subject);
  const quote = known && inHoursQuote(known);
  if (!quote || isStale(quote.at, now)) return undefined;
  const isOfToday = istanbulDay(quote.asOf ?? quote.at) === istanbulDay(now);
  return {
    price: toDecimal(quote[side ?? 'last']),
    percent: isOfToday && !hasIncreaseToday(subject, market) ? changeOf(quote).percent : undefined,
  };
}

export function isMet({ kind, level }: AlertTerms, reading: Reading | undefined) {
  if (!reading) return false;
  if (kind === 'move') return new Big(reading.percent ?? 0).abs().gte(level);
  return new Big(reading.price)[kind === 'above' ? 'gte' : 'lte'](level);
}

export const waitingAlerts = (alerts: readonly PriceAlert[]) => alerts.filter(({ rang }) => !rang);

/** The prices that the waiting alerts need. */
export function watchedBy(alerts: readonly PriceAlert[]) {
  const subjects = waitingAlerts(alerts).map(({ subject }) => subject);
  return {
    ids: subjects.filter((id) => !productOf(id)),
    stocks: subjects.filter(isStock),
    offers: subjects.some(productOf),
  };
}

/** The alerts that these prices meet, each with the write that keeps it from ringing again. */
export const alertsMet = (alerts: readonly PriceAlert[], market: AlertMarket) =>
  waitingAlerts(alerts).flatMap((asSet) => {
    const reading = readingOf(asSet, market);
    if (!reading || asSet.quietOn === istanbulDay(market.now)) return [];
    if (!eitherWay(asSet, market).every((terms) => isMet(terms, reading))) return [];
    const alert = inTodaysShares(asSet, market);
    const rang = { at: new Date(market.now).toISOString(), price: reading.price };
    return { alert, reading, write: automatic(put('PriceAlert', { ...alert, rang })) };
  });

export const alertsToRing = (alerts: readonly PriceAlert[], market: AlertMarket) =>
  alertsMet(
    alerts.filter((alert) => !awaitsIncreases(alert, market)),
    market
  );
