import { earlierDay, laterDay, type Day } from '../calendar';
import type { Decimal } from '../money';
import type { Overdraft } from './records';

export type OverdraftRates = Pick<Overdraft, 'monthlyRate' | 'earlierRates'>;

/** Each rate that held between two days, with its share of them. */
export function ratesBetween(
  { monthlyRate, earlierRates = [] }: OverdraftRates,
  first: Day,
  last: Day
) {
  return [...earlierRates, { monthlyRate, until: last }].flatMap((rate, index) => {
    const began = earlierRates[index - 1]?.until ?? first;
    const [since, until] = [laterDay(began, first), earlierDay(rate.until, last)];
    return since < until ? [{ monthlyRate: rate.monthlyRate, since, until }] : [];
  });
}

/** The nights before `since` keep the rates they had. */
export function withRateSince(
  before: OverdraftRates,
  monthlyRate: Decimal,
  since: Day
): OverdraftRates {
  const earlierRates =
    monthlyRate === before.monthlyRate
      ? before.earlierRates
      : ratesBetween(before, '', since).map((rate) => ({
          monthlyRate: rate.monthlyRate,
          until: rate.until,
        }));
  return { monthlyRate, ...(earlierRates && { earlierRates }) };
}
