import { groupBy, sortBy, sumBy } from 'es-toolkit';
import type { Kurus } from '../money';
import type { Payment, Records } from '../record';
import type { Instalment, Loan } from './records';
import { loanSchedule, type ScheduleRow } from './schedule';

export interface LoanRepayment {
  loan: Loan;
  instalment: Kurus;
  rows: ScheduleRow[];
  /** The rows still to pay: none once the loan is closed. */
  unpaid: ScheduleRow[];
  paidCount: number;
  remainingPrincipal: Kurus;
  /** The payment that closed the loan early. */
  closing?: Payment;
}

/** Each column of the given rows, summed. `cost` is everything but the principal. */
export function scheduleTotals(rows: readonly ScheduleRow[]) {
  const amount = sumBy(rows, (row) => row.amount);
  const principal = sumBy(rows, (row) => row.principal);
  return {
    amount,
    principal,
    cost: amount - principal,
    interest: sumBy(rows, (row) => row.interest),
    kkdf: sumBy(rows, (row) => row.kkdf),
    bsmv: sumBy(rows, (row) => row.bsmv),
  };
}

function loanRepayment(loan: Loan, marks?: Instalment[], closing?: Payment): LoanRepayment {
  const { instalment, rows } = loanSchedule(loan, marks);
  const unpaid = closing ? [] : rows.filter((row) => !row.paid);
  return {
    loan,
    instalment,
    rows,
    unpaid,
    paidCount: rows.filter((row) => row.paid).length,
    remainingPrincipal: sumBy(unpaid, (row) => row.principal),
    closing,
  };
}

/** Running loans first, oldest first. */
export function loanRepayments(book: Records<'Loan' | 'Instalment' | 'Payment'>) {
  const marks = groupBy(book.Instalment, (mark) => mark.parentId);
  const closings = new Map(
    book.Payment.filter((paid) => paid.targetType === 'loan').map((paid) => [paid.targetId, paid])
  );
  return sortBy(
    book.Loan.map((loan) => loanRepayment(loan, marks[loan.id], closings.get(loan.id))),
    [({ unpaid }) => unpaid.length === 0, ({ loan }) => loan.startDate, ({ loan }) => loan.id]
  );
}

/** A row as it would stand with the bank's figure, or with none. */
export function correctedRow({ loan, rows }: LoanRepayment, row: ScheduleRow, amount?: Kurus) {
  const marks = [...rows.flatMap(({ mark }) => mark ?? []), { ...row, amount }];
  return loanSchedule(loan, marks).rows[row.no - 1] ?? row;
}
