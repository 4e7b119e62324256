import { addMonths, dayInMonth, dayOfMonth, daysBetween, monthOf, type Day } from '../calendar';
import type { LoanTerms } from './records';

export type LoanDates = Pick<
  LoanTerms,
  'startDate' | 'reminderDay' | 'firstDueDate' | 'printedRows'
>;

/** No bank asks for an instalment a few days after lending, or after another. */
const SHORTEST_PERIOD_DAYS = 15;

const monthsAfter = (day: Day, months: number, date = dayOfMonth(day)) =>
  dayInMonth(addMonths(monthOf(day), months), date);

export const monthBefore = (day: Day) => monthsAfter(day, -1);

/** The `count`th instalment day after `day`, leaving out one that comes too soon. */
function instalmentDayAfter(day: Day, reminderDay: number, count: number): Day {
  const tooSoon = [0, 1].filter(
    (months) => daysBetween(day, monthsAfter(day, months, reminderDay)) < SHORTEST_PERIOD_DAYS
  );
  return monthsAfter(day, tooSoon.length + count - 1, reminderDay);
}

export function instalmentDate(dates: LoanDates, no: number): Day {
  const { startDate, reminderDay, firstDueDate, printedRows } = dates;
  const printed = printedRows?.[no - 1];
  if (printed) return printed.dueDate;
  if (!firstDueDate) return monthsAfter(startDate, no, reminderDay);
  return no === 1 ? firstDueDate : instalmentDayAfter(firstDueDate, reminderDay, no - 1);
}

/** The first instalment's date when the user gives none. */
export function usualFirstDate({ startDate, reminderDay }: LoanDates): Day {
  const next = monthsAfter(startDate, 1, reminderDay);
  const tooSoon = daysBetween(startDate, next) < SHORTEST_PERIOD_DAYS;
  return tooSoon ? monthsAfter(startDate, 2, reminderDay) : next;
}

/** What to store as the first date: nothing where the first period is one plain month. */
export function storedFirstDate(dates: LoanDates): Day | undefined {
  const { startDate, reminderDay, firstDueDate = usualFirstDate(dates) } = dates;
  const plain = [monthsAfter(startDate, 1), monthsAfter(startDate, 1, reminderDay)];
  return plain.every((day) => day === firstDueDate) ? undefined : firstDueDate;
}
