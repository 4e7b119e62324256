import { bookAfter, EMPTY_BOOK } from '@kesedar/core/book';
import { addMonths, dayInMonth, monthOf, type Day } from '@kesedar/core/calendar';
import { loanRepayments, planLoan, planPrepayment, previewPrepayment } from '@kesedar/core/loan';
import { repeatableId } from '@kesedar/core/record';

const INSTALMENT_DAY = 26;

/** Deferred for three months, and shortened by a prepayment since. */
export function sampleCarLoan(today: Day) {
  const monthsAgo = (months: number) =>
    dayInMonth(addMonths(monthOf(today), -months), INSTALMENT_DAY);
  const drawn = planLoan(
    repeatableId('sample', 'car loan'),
    {
      kind: 'vehicle',
      principal: 150_000_00,
      monthlyRate: '3.19',
      termMonths: 36,
      startDate: monthsAgo(9),
      firstDueDate: monthsAgo(6),
      reminderDay: INSTALMENT_DAY,
      bankInstalment: 8_750_00,
      kkdf: '15',
      bsmv: '15',
    },
    monthsAgo(0) < today ? 7 : 6
  );
  const id = repeatableId('sample', 'prepayment');
  const entry = { id, date: monthsAgo(2), amount: 40_000_00, lowers: 'term' } as const;
  const prepaid = loanRepayments(bookAfter(EMPTY_BOOK, drawn)).flatMap((repayment) =>
    planPrepayment(previewPrepayment(repayment, entry, today).prepayment, repayment.unpaid)
  );
  return [...drawn, ...prepaid];
}
