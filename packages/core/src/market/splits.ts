// Restates prices in today's shares, so that a split is no step in them.
import { groupBy, minBy, sumBy } from 'es-toolkit';
import type { CorporateAction, PricePoint } from '../api';
import { addDays, daysBetween, istanbulDay, type Day } from '../calendar';

/** A capital increase may be dated at its registration, or by a user from memory. */
export const DATE_DOUBT_DAYS = 15;

/** New shares are most often sold at their nominal price. */
const RIGHTS_PRICE = 1;

type Undated<Action> = Action extends unknown ? Omit<Action, 'date' | 'isExDate'> : never;
export type ActionTerms = Undated<CorporateAction>;

/** What a share is worth once these increases, all of one day, have been made. */
export function dilutedPrice(price: number, increases: readonly ActionTerms[]) {
  const bought = sumBy(increases, (action) => (action.kind === 'rights' ? action.ratio : 0));
  const given = sumBy(increases, (action) =>
    action.kind === 'split' ? action.factor / action.divisor - 1 : 0
  );
  return (price + bought * RIGHTS_PRICE) / (1 + bought + given);
}

/** One day's splits, bonus issues and rights issues. */
export interface Split {
  date: Day;
  terms: readonly ActionTerms[];
  /** The price is known to have changed on that day. */
  isExDate?: boolean;
}

export function splitsIn(actions: readonly CorporateAction[]): Split[] {
  const increases = actions.filter((action) => action.kind !== 'dividend');
  return Object.entries(groupBy(increases, ({ date }) => date)).map(([date, terms]) => ({
    date,
    terms,
    isExDate: terms.every(({ isExDate }) => isExDate),
  }));
}

/** How many times smaller a split makes this price. */
const stepFrom = (price: number, { terms }: Split) => price / dilutedPrice(price, terms);

/** The market's splits, and those of the user's own that the market does not list. */
export const joinSplits = (listed: readonly Split[], own: readonly Split[]) => [
  ...listed,
  ...own.filter(({ date }) =>
    listed.every((split) => Math.abs(daysBetween(split.date, date)) > DATE_DOUBT_DAYS)
  ),
];

/** How many points lie before the split. None, if the prices show no step of about its size. */
function pointsBefore(points: readonly PricePoint[], split: Split) {
  const { date, isExDate } = split;
  const days = points.map(({ at }) => istanbulDay(at));
  if (isExDate) return days.findIndex((day) => day >= date);
  const [from, until] = [addDays(date, -DATE_DOUBT_DAYS), addDays(date, DATE_DOUBT_DAYS)];
  const steps = points.flatMap(({ price }, index) => {
    const previous = points[index - 1];
    if (!previous || (days[index] as Day) < from || (days[index - 1] as Day) >= until) return [];
    const expected = Math.log(stepFrom(previous.price, split));
    const misfit = Math.abs(Math.log(previous.price / price) - expected);
    return misfit < Math.abs(expected) / 2 ? { index, misfit } : [];
  });
  return minBy(steps, ({ misfit }) => misfit)?.index ?? 0;
}

/** Gives the same list when no split falls inside it. */
export const withoutSplitSteps = (asTraded: readonly PricePoint[], splits: readonly Split[]) =>
  splits.reduce((points, split) => {
    const count = pointsBefore(points, split);
    const eve = points[count - 1];
    if (!eve) return points;
    const step = stepFrom(eve.price, split);
    return points.map((point, index) =>
      index < count ? { ...point, price: point.price / step } : point
    );
  }, asTraded);
