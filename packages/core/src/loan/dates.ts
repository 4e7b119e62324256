import { addMonths, dayInMonth, dayOfMonth, daysBetween, monthOf, type Day } from '../calendar';
import type { LoanTerms } from './records';

export type LoanDates = Pick<
  LoanTerms,
  'startDate' | 'reminderDay' | 'firstDueDate' | 'printedRows'
>;

/** No bank asks for an instalment a few days after lending. */
const SHORTEST_FIRST_PERIOD_DAYS = 15;

const monthsAfter = (day: Day, months: number, date = dayOfMonth(day)) =>
  dayInMonth(addMonths(monthOf(day), months), date);

export const monthBefore = (day: Day) => monthsAfter(day, -1);

export function instalmentDate(dates: LoanDates, no: number): Day {
  const { startDate, reminderDay, firstDueDate, printedRows } = dates;
  const printed = printedRows?.[no - 1];
  if (printed) return printed.dueDate;
  if (!firstDueDate) return monthsAfter(startDate, no, reminderDay);
  return no === 1 ? firstDueDate : monthsAfter(firstDueDate, no - 1, reminderDay);
}

/** The first instalment's date when the user gives none. */
export function usualFirstDate({ startDate, reminderDay }: LoanDates): Day {
  const next = monthsAfter(startDate, 1, reminderDay);
  const tooSoon = daysBetween(startDate, next) < SHORTEST_FIRST_PERIOD_DAYS;
  return tooSoon ? monthsAfter(startDate, 2, reminderDay) : next;
}

/** What to store as the first date: nothing where the first period is one plain month. */
export function storedFirstDate(dates: LoanDates): Day | undefined {
  const { startDate, reminderDay, firstDueDate = usualFirstDate(dates) } = dates;
  const plain = [monthsAfter(startDate, 1), monthsAfter(startDate, 1, reminderDay)];
  return plain.every((day) => day === firstDueDate) ? undefined : firstDueDate;
}
