import { clamp, isEqual, range } from 'es-toolkit';
import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  monthIndex,
  monthOf,
  type Day,
} from '../calendar';
import type { Kurus } from '../money';
import { MINIMUM_PAYMENT, ruleOn, workingDayFrom } from '../regulation';
import { cutCalendar } from './cut-calendar';
import type { Card, CardStatement, CardTerms } from './records';

export const LAST_CUT_DAY = 28;
export const USUAL_DAYS_TO_PAY = 10;
export const MOST_DAYS_TO_PAY = 30;
const SHORTEST_PERIOD_DAYS = 15;

/** The percentage of a statement that must be paid. */
export function minimumShare(limit: Kurus, cutDate: Day) {
  const { lowUpToLimit, low, high } = ruleOn(MINIMUM_PAYMENT, cutDate);
  return limit <= lowUpToLimit ? low : high;
}

/** The fields of a card that cuts on this day of the month, up to 31. */
export const cuttingOn = (day: number) => ({
  cutDay: Math.min(day, LAST_CUT_DAY),
  monthEnd: day > LAST_CUT_DAY ? day : undefined,
});

/** The days on which the next statement may be cut: several, after the last day of a short month. */
export function possibleNextCuts(cutDate: Day) {
  const day = dayOfMonth(cutDate);
  const days = cutDate === dayInMonth(monthOf(cutDate), 31) ? range(day, 32) : [day];
  return days.map((each) => dayInMonth(addMonths(cutDate, 1), each));
}

/** The cut day that a statement shows. Where a short month hides it, the next cut tells. */
export const cuttingLike = (cutDate: Day, nextCutDate?: Day) =>
  cuttingOn(
    dayOfMonth(cutDate) + Math.max(0, possibleNextCuts(cutDate).indexOf(nextCutDate ?? ''))
  );

/** The cycle that a statement's dates show. A due date pushed past a holiday is the usual one. */
export function cycleOfDates({
  cutDate,
  dueDate,
  nextCutDate,
}: Pick<CardStatement, 'cutDate' | 'dueDate' | 'nextCutDate'>) {
  const isUsual = workingDayFrom(addDays(cutDate, USUAL_DAYS_TO_PAY)) === dueDate;
  const days = isUsual ? USUAL_DAYS_TO_PAY : daysBetween(cutDate, dueDate);
  return { ...cuttingLike(cutDate, nextCutDate), dueOffsetDays: clamp(days, 1, MOST_DAYS_TO_PAY) };
}

const cycleOf = ({ cutDay, monthEnd, dueOffsetDays }: CardTerms) => ({
  cutDay,
  monthEnd,
  dueOffsetDays,
});

export const isSameCycle = (a: CardTerms, b: CardTerms) => isEqual(cycleOf(a), cycleOf(b));

/** The first cut on a new cut day. A card cuts once a month at most, and never within a fortnight. */
export function firstCutUnder({ cutDay, monthEnd }: CardTerms, lastCut: Day, today: Day): Day {
  for (let ahead = 1; ; ahead += 1) {
    const cut = dayInMonth(addMonths(lastCut, ahead), monthEnd ?? cutDay);
    if (cut > today && daysBetween(lastCut, cut) >= SHORTEST_PERIOD_DAYS) return cut;
  }
}

/**
 * The card under new terms. The statements up to `lastCut` keep their dates and minimums, and the
 * next is cut in the month of `nextCut`, by default the month after.
 */
export function withTerms(
  card: Card,
  terms: Partial<CardTerms>,
  lastCut: Day,
  nextCut?: Day
): Card {
  const changed = { ...card, ...terms };
  const calendar = cutCalendar(card);
  const period = calendar.periodOfCut(lastCut);
  const until = calendar.usualCut(period);
  const before = calendar.earlierTermsIn(period) ?? card;
  const gap = monthIndex(nextCut ?? calendar.monthOf(period + 1)) - monthIndex(until) - 1;
  const skippedMonths = gap > 0 ? gap : undefined;
  const billsAlike =
    !skippedMonths &&
    isSameCycle(before, changed) &&
    minimumShare(before.limit, until) === minimumShare(changed.limit, until);
  const earlierTerms = [
    ...(card.earlierTerms ?? []).filter((earlier) => earlier.until < until),
    ...(billsAlike ? [] : [{ ...cycleOf(before), limit: before.limit, until, skippedMonths }]),
  ];
  return { ...changed, earlierTerms: earlierTerms.length > 0 ? earlierTerms : undefined };
}
