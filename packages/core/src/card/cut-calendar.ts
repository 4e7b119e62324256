import { memoize, range, sortBy } from 'es-toolkit';
import { addDays, dayInMonth, daysBetween, monthAt, monthIndex, type Day } from '../calendar';
import type { Card, CardStatement } from './records';

/** One billing period, numbered in a row from the `monthIndex` of the card's earliest cuts. */
export type Period = number;

export type CardCycle = Pick<Card, 'cutDay' | 'monthEnd' | 'dueOffsetDays' | 'earlierTerms'>;

type PeriodDates = Record<'cutDate' | 'dueDate', (period: Period) => Day>;

export type CutCalendar = ReturnType<typeof cutCalendar>;

/** When each period of a card cuts and falls due. Printed dates win, then announced ones. */
export function cutCalendar(
  card: CardCycle,
  statements: readonly CardStatement[] = [],
  fallback?: PeriodDates
) {
  const { earlierTerms = [] } = card;
  const skipped = earlierTerms.flatMap(({ until, skippedMonths = 0 }) =>
    range(skippedMonths).map((after) => monthIndex(until) + 1 + after)
  );
  const monthOf = (period: Period) =>
    monthAt(skipped.reduce((month, gap) => month + Number(month >= gap), period));
  const periodNear = (day: Day) =>
    monthIndex(day) - skipped.filter((gap) => gap < monthIndex(day)).length;

  const earlierTermsIn = (period: Period) =>
    earlierTerms.find(({ until }) => monthIndex(monthOf(period)) <= monthIndex(until));
  const termsIn = (period: Period) => earlierTermsIn(period) ?? card;

  const usualCut = memoize((period: Period) => {
    const { cutDay, monthEnd } = termsIn(period);
    return dayInMonth(monthOf(period), monthEnd ?? cutDay);
  });

  /** The period whose usual cut is nearest, so that a cut which drifts stays the same period. */
  function periodOfCut(cut: Day): Period {
    const own = periodNear(cut);
    const neighbour = cut > usualCut(own) ? own + 1 : own - 1;
    const distance = (period: Period) => Math.abs(daysBetween(cut, usualCut(period)));
    return distance(neighbour) < distance(own) ? neighbour : own;
  }

  const printed = new Map<Period, CardStatement>();
  const known = new Map<Period, { cutDate?: Day; dueDate?: Day }>();
  for (const statement of sortBy(statements, ['cutDate', 'updatedAt', 'id'])) {
    const { cutDate, nextCutDate, nextDueDate } = statement;
    const period = periodOfCut(cutDate);
    const announced = nextCutDate ? periodOfCut(nextCutDate) : period + 1;
    printed.set(period, statement);
    known.set(period, statement);
    if (announced > period) known.set(announced, { cutDate: nextCutDate, dueDate: nextDueDate });
  }

  const cutDate = (period: Period) =>
    known.get(period)?.cutDate ?? fallback?.cutDate(period) ?? usualCut(period);

  const expectedDue = (period: Period) =>
    fallback?.cutDate(period) === cutDate(period)
      ? fallback.dueDate(period)
      : addDays(cutDate(period), termsIn(period).dueOffsetDays);

  const dueDate = memoize((period: Period) => known.get(period)?.dueDate ?? expectedDue(period));

  /** The period that bills a spend of this day: the first to cut on or after it. */
  function periodOf(day: Day): Period {
    const near = periodNear(day);
    let period = near - 1;
    while (period < near + 2 && day > cutDate(period)) period += 1;
    return period;
  }

  return {
    monthOf,
    earlierTermsIn,
    usualCut,
    cutDate,
    dueDate,
    printed: (period: Period) => printed.get(period),
    periodOf: memoize(periodOf),
    periodOfCut: memoize(periodOfCut),
    /** From its cut date on, a period is closed. */
    openOn: (day: Day) => periodOf(addDays(day, 1)),
  };
}
