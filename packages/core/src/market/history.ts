import type { HistoryRange, PricePoint, Quote } from '../api';
import { addDays, DAY_MS, daysBetween, istanbulDay, type Day } from '../calendar';
import { toDecimal } from '../money';

/** A feast joined to two weekends shuts the markets for nine days. */
const LONGEST_CLOSURE_DAYS = 10;

/** The histories that hold a close for the day, oldest first. Only the last year has every day. */
export const rangesReaching = (day: Day, today: Day): HistoryRange[] =>
  daysBetween(day, today) + LONGEST_CLOSURE_DAYS <= 365 ? ['1Y'] : ['5Y', '1Y'];

/** The finer history takes over from the coarser where it starts. */
export const joinHistories = (coarse: readonly PricePoint[], fine: readonly PricePoint[]) => [
  ...coarse.filter(({ at }) => !fine[0] || at < fine[0].at),
  ...fine,
];

/** Looks up a day's close, or the last one before it when the market was shut. */
export function closesOf(points: readonly PricePoint[]) {
  const closes = new Map(points.map(({ at, price }) => [istanbulDay(at), price]));
  return (day: Day) => {
    for (let back = 0; back < LONGEST_CLOSURE_DAYS; back += 1) {
      const close = closes.get(addDays(day, -back));
      if (close) return toDecimal(close);
    }
    return undefined;
  };
}

const ENOUGH_DAYS = { '1D': 0.25, '1W': 3, '1M': 15, '1Y': 180, '5Y': 900 };

/** When a history begins, if it fills too little of its range to pass for the whole of it. */
export function lateStartOf(points: readonly PricePoint[], range: HistoryRange) {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return undefined;
  const days = (Date.parse(last.at) - Date.parse(first.at)) / DAY_MS;
  return days < ENOUGH_DAYS[range] ? first.at : undefined;
}

/** Ends a history at the price on screen. */
export function withLivePoint(points: readonly PricePoint[], quote: Quote | undefined) {
  const newest = points.at(-1);
  if (!quote || !newest) return points;
  const at = quote.asOf ?? quote.at;
  return Date.parse(at) > Date.parse(newest.at)
    ? [...points, { instrumentId: quote.instrumentId, at, price: quote.last }]
    : points;
}
