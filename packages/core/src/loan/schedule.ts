import { addMonths, dayInMonth, monthOf, type Day } from '../calendar';
import { taxedInterest, type Kurus } from '../money';
import { amortise, instalmentOf, type InstalmentParts } from './annuity';
import type { Instalment, LoanTerms } from './records';

type LoanDates = Pick<LoanTerms, 'startDate' | 'reminderDay'>;

type Mark = Pick<Instalment, 'no' | 'paid' | 'amount' | 'dueDate'>;

export interface ScheduleRow extends InstalmentParts {
  no: number;
  dueDate: Day;
  /** Principal left once this row and those before it are paid. */
  balance: Kurus;
  paid: boolean;
  /** What the user set on this row, if anything. */
  mark?: Mark;
}

export const instalmentDate = ({ startDate, reminderDay }: LoanDates, no: number) =>
  dayInMonth(addMonths(monthOf(startDate), no), reminderDay);

/**
 * A corrected amount changes that row's interest and taxes. Only where there are none to change
 * does its principal move, and the last row makes up the difference.
 */
export function loanSchedule(terms: LoanTerms, marks: readonly Mark[] = []) {
  const interest = taxedInterest(terms);
  const markByNo = new Map(marks.map((mark) => [mark.no, mark]));
  const { instalment, rows: formulaRows } = amortise(terms);
  const computedRows = terms.printedRows ?? formulaRows;
  let balance = terms.principal;

  const rows = computedRows.map((computed, index): ScheduleRow => {
    const no = index + 1;
    const mark = markByNo.get(no);
    const amount = mark?.amount ?? computed.amount;
    const principal =
      no === terms.termMonths
        ? balance
        : Math.min(balance, amount, interest.isFree ? amount : computed.principal);
    const charges = mark?.amount ? interest.split(Math.max(0, amount - principal)) : computed;
    balance -= principal;
    return {
      no,
      dueDate: mark?.dueDate ?? terms.printedRows?.[index]?.dueDate ?? instalmentDate(terms, no),
      balance,
      paid: mark?.paid ?? false,
      mark,
      ...instalmentOf(principal, charges),
    };
  });
  return { instalment, rows };
}
