// Restates prices in today's shares, so that a split is no step in them.
import { minBy, sumBy } from 'es-toolkit';
import type { CorporateAction, PricePoint } from '../api';
import { addDays, daysBetween, istanbulDay, type Day } from '../calendar';

/** A capital increase may be dated at its registration, or by a user from memory. */
export const DATE_DOUBT_DAYS = 15;

/** New shares are most often sold at their nominal price. */
const RIGHTS_PRICE = 1;

type Undated<Action> = Action extends unknown ? Omit<Action, 'date'> : never;
export type ActionTerms = Undated<CorporateAction>;

/** What a share is worth once these increases, all of one day, have been made. */
export function dilutedPrice(price: number, increases: readonly ActionTerms[]) {
  const bought = sumBy(increases, (action) => (action.kind === 'rights' ? action.ratio : 0));
  const given = sumBy(increases, (action) =>
    action.kind === 'split' ? action.factor / action.divisor - 1 : 0
  );
  return (price + bought * RIGHTS_PRICE) / (1 + bought + given);
}

export interface Split {
  date: Day;
  /** How many shares one became. */
  ratio: number;
  /** The price is known to have changed on that day. */
  isExDate?: boolean;
}

/** The market's splits, and those of the user's own that the market does not list. */
export const joinSplits = (listed: readonly Split[], own: readonly Split[]) => [
  ...listed,
  ...own.filter(({ date }) =>
    listed.every((split) => Math.abs(daysBetween(split.date, date)) > DATE_DOUBT_DAYS)
  ),
];

/** How many points lie before the split. None, if the prices show no step of about its size. */
function pointsBefore(points: readonly PricePoint[], { date, ratio, isExDate }: Split) {
  const days = points.map(({ at }) => istanbulDay(at));
  if (isExDate) return days.findIndex((day) => day >= date);
  const [from, until] = [addDays(date, -DATE_DOUBT_DAYS), addDays(date, DATE_DOUBT_DAYS)];
  const steps = points.flatMap(({ price }, index) => {
    const previous = points[index - 1];
    if (!previous || (days[index] as Day) < from || (days[index - 1] as Day) >= until) return [];
    return { index, misfit: Math.abs(Math.log(previous.price / price / ratio)) };
  });
  const step = minBy(steps, ({ misfit }) => misfit);
  return step && step.misfit < Math.abs(Math.log(ratio)) / 2 ? step.index : 0;
}

/** Gives the same list when no split falls inside it. */
export const withoutSplitSteps = (asTraded: readonly PricePoint[], splits: readonly Split[]) =>
  splits.reduce((points, split) => {
    const count = pointsBefore(points, split);
    if (count <= 0) return points;
    return points.map((point, index) =>
      index < count ? { ...point, price: point.price / split.ratio } : point
    );
  }, asTraded);
