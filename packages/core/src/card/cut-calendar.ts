import { memoize, sortBy } from 'es-toolkit';
import { addDays, dayInMonth, daysBetween, monthAt, monthIndex, type Day } from '../calendar';
import type { Card, CardStatement } from './records';

/** One billing period, numbered by the `monthIndex` of the month it usually cuts in. */
export type Period = number;

export type CardCycle = Pick<Card, 'cutDay' | 'monthEnd' | 'dueOffsetDays' | 'earlierTerms'>;

export type CutCalendar = ReturnType<typeof cutCalendar>;

/** The terms that a period's statement was cut under, or will be. */
export const termsIn = <Cycle extends CardCycle>(card: Cycle, period: Period) =>
  card.earlierTerms?.find(({ until }) => period <= monthIndex(until)) ?? card;

/** When each period of a card cuts and falls due. Printed dates win, then announced ones. */
export function cutCalendar(card: CardCycle, statements: readonly CardStatement[] = []) {
  const usualCut = memoize((period: Period) => {
    const { cutDay, monthEnd } = termsIn(card, period);
    return dayInMonth(monthAt(period), monthEnd ?? cutDay);
  });

  /** The period whose usual cut is nearest, so that a cut which drifts stays the same period. */
  function periodOfCut(cut: Day): Period {
    const own = monthIndex(cut);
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

  const cutDate = (period: Period) => known.get(period)?.cutDate ?? usualCut(period);

  const dueDate = (period: Period) =>
    known.get(period)?.dueDate ?? addDays(cutDate(period), termsIn(card, period).dueOffsetDays);

  /** The period that bills a spend of this day: the first to cut on or after it. */
  function periodOf(day: Day): Period {
    const month = monthIndex(day);
    return [month - 1, month, month + 1].find((period) => day <= cutDate(period)) ?? month + 2;
  }

  return {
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
