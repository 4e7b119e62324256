import { clamp, isEqual, takeRight } from 'es-toolkit';
import { addDays, dayOfMonth, daysBetween, monthIndex, type Day } from '../calendar';
import type { Kurus } from '../money';
import { MINIMUM_PAYMENT, ruleOn, workingDayFrom } from '../regulation';
import { cutCalendar } from './cut-calendar';
import { MAX_EARLIER_TERMS, type Card, type CardTerms } from './records';

export const LAST_CUT_DAY = 28;
export const USUAL_DAYS_TO_PAY = 10;
export const MOST_DAYS_TO_PAY = 30;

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

/** The cycle that a statement's dates show. A due date pushed past a holiday is the usual one. */
export function cycleOfDates({ cutDate, dueDate }: { cutDate: Day; dueDate: Day }) {
  const isUsual = workingDayFrom(addDays(cutDate, USUAL_DAYS_TO_PAY)) === dueDate;
  const days = isUsual ? USUAL_DAYS_TO_PAY : daysBetween(cutDate, dueDate);
  return { ...cuttingOn(dayOfMonth(cutDate)), dueOffsetDays: clamp(days, 1, MOST_DAYS_TO_PAY) };
}

const cycleOf = ({ cutDay, monthEnd, dueOffsetDays }: CardTerms) => ({
  cutDay,
  monthEnd,
  dueOffsetDays,
});

export const isSameCycle = (a: CardTerms, b: CardTerms) => isEqual(cycleOf(a), cycleOf(b));

/** The card under new terms. The statements up to `lastCut` keep their dates and minimums. */
export function withTerms(card: Card, terms: Partial<CardTerms>, lastCut: Day): Card {
  const changed = { ...card, ...terms };
  const calendar = cutCalendar(card);
  const period = calendar.periodOfCut(lastCut);
  const { earlierTerms = [], limit } = card;
  const isKept = earlierTerms.some(({ until }) => monthIndex(until) >= period);
  const sameMinimum = minimumShare(limit, lastCut) === minimumShare(changed.limit, lastCut);
  if (isKept || (sameMinimum && isSameCycle(card, changed))) return changed;

  const ending = { ...cycleOf(card), limit, until: calendar.usualCut(period) };
  return { ...changed, earlierTerms: takeRight([...earlierTerms, ending], MAX_EARLIER_TERMS) };
}
