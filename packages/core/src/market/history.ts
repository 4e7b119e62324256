import type { HistoryRange, PricePoint, Quote } from '../api';
import { DAY_MS } from '../calendar';
import { inHoursQuote } from './quote';

const ENOUGH_DAYS = { '1D': 0.25, '1W': 3, '1M': 15, '1Y': 180, '5Y': 900 };

/** When a history begins, if it fills too little of its range to pass for the whole of it. */
export function lateStartOf(points: readonly PricePoint[], range: HistoryRange) {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return undefined;
  const days = (Date.parse(last.at) - Date.parse(first.at)) / DAY_MS;
  return days < ENOUGH_DAYS[range] ? first.at : undefined;
}

/** Ends a history at the live price. Out of hours that is not a bank's widened one. */
export function withLivePoint(points: readonly PricePoint[], quote: Quote | undefined) {
  const newest = points.at(-1);
  if (!quote || !newest) return points;
  const { instrumentId, at, asOf = at, last } = inHoursQuote(quote);
  return Date.parse(asOf) > Date.parse(newest.at)
    ? [...points, { instrumentId, at: asOf, price: last }]
    : points;
}
