import { compact, groupBy, sortBy, sumBy } from 'es-toolkit';
import { percentOf, taxedInterest, type Kurus } from '../money';
import type { Payment, Records } from '../record';
import { instalmentOf, type InstalmentParts } from './annuity';
import { loanPayoff, type OpenLoan } from './payoff';
import type { Loan, Prepayment } from './records';
import { loanSchedule, type Mark, type PrepaidRow, type ScheduleRow } from './schedule';

export interface ClosingRow extends InstalmentParts {
  payment: Payment;
}

export interface LoanRepayment {
  loan: Loan;
  /** As the last prepayment left it. */
  instalment: Kurus;
  marks: readonly Mark[];
  rows: ScheduleRow[];
  prepaid: PrepaidRow[];
  /** The rows still to pay, earliest first: none once the loan is closed. */
  unpaid: ScheduleRow[];
  paidCount: number;
  remainingPrincipal: Kurus;
  /** The payment that closed the loan early. */
  closing?: ClosingRow;
}

/** It takes all the principal that was left. On a home, what passes the interest is the fee. */
function closingRow(open: OpenLoan, payment: Payment): ClosingRow {
  const { principal, interest, fee } = loanPayoff(open, payment.date);
  const rest = Math.max(0, payment.amount - principal);
  const charges = taxedInterest(open.loan).split(fee > 0 ? Math.min(rest, interest) : rest);
  return { payment, ...instalmentOf(principal, charges), amount: payment.amount };
}

export function loanRepayment(
  loan: Loan,
  marks: readonly Mark[] = [],
  prepayments: readonly Prepayment[] = [],
  closing?: Payment
): LoanRepayment {
  const schedule = loanSchedule(loan, marks, prepayments);
  const { rows } = schedule;
  const unmarked = rows.filter((row) => !row.paid);
  const moved = marks.some(({ dueDate }) => dueDate);
  const open = { loan, rows, unpaid: moved ? sortBy(unmarked, ['dueDate']) : unmarked };
  const unpaid = closing ? [] : open.unpaid;
  return {
    loan,
    marks,
    ...schedule,
    unpaid,
    paidCount: rows.length - unmarked.length,
    remainingPrincipal: sumBy(unpaid, (row) => row.principal),
    closing: closing && closingRow(open, closing),
  };
}

/** Running loans first, oldest first. */
export function loanRepayments(
  book: Records<'Loan' | 'Instalment' | 'LoanPrepayment' | 'Payment'>
) {
  const marks = groupBy(book.Instalment, (mark) => mark.parentId);
  const prepayments = groupBy(book.LoanPrepayment, (paid) => paid.loanId);
  const closings = new Map(
    book.Payment.filter((paid) => paid.targetType === 'loan').map((paid) => [paid.targetId, paid])
  );
  return sortBy(
    book.Loan.map((loan) =>
      loanRepayment(loan, marks[loan.id], prepayments[loan.id], closings.get(loan.id))
    ),
    [({ unpaid }) => unpaid.length === 0, ({ loan }) => loan.startDate, ({ loan }) => loan.id]
  );
}

export type LoanLine = ScheduleRow | PrepaidRow | ClosingRow;

/** All that was and will be paid, in order. Their principal parts sum to the loan's principal. */
export function loanLines({ rows, prepaid, closing }: LoanRepayment): LoanLine[] {
  const lines = sortBy(
    [...rows.filter(({ paid }) => paid || !closing), ...prepaid],
    [(line) => ('no' in line ? line.no : line.prepayment.after)]
  );
  return compact([...lines, closing]);
}

export const prepaymentsOf = ({ prepaid }: LoanRepayment) =>
  prepaid.map(({ prepayment }) => prepayment);

/** A row as it would stand with the bank's figure, or with none. */
export function correctedRow(repayment: LoanRepayment, row: ScheduleRow, amount?: Kurus) {
  const marks = [...repayment.marks, { ...row, amount }];
  return loanSchedule(repayment.loan, marks, prepaymentsOf(repayment)).rows[row.no - 1] ?? row;
}

/** Insurance and a few late days add less than this to an instalment. */
const MOST_ABOVE_INSTALMENT_PERCENT = 25;

/** What an amount holds beyond its row, where that is too much to be the bank's correction. */
export function extraIn(repayment: LoanRepayment, row: ScheduleRow, amount: Kurus): Kurus {
  const planned = correctedRow(repayment, row).amount;
  const extra = amount - planned;
  return row.balance > 0 && extra > percentOf(planned, MOST_ABOVE_INSTALMENT_PERCENT) ? extra : 0;
}
