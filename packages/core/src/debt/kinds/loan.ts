import {
  loanRepayments,
  planInstalment,
  type Loan,
  type LoanRepayment,
  type ScheduleRow,
} from '../../loan';
import { LIRA } from '../../market';
import type { DebtSource, DueOn } from '../source';
import { inLira } from '../sums';

interface InstalmentDue extends DueOn<'loan', Loan> {
  row: ScheduleRow;
  /** How many instalments the schedule has. */
  term: number;
}

export const loanDebt: DebtSource<LoanRepayment, InstalmentDue, 'instalment'> = {
  rollsToWorkingDay: true,
  accountsOf: loanRepayments,
  balancesOf: ({ loan, remainingPrincipal }, today) =>
    loan.startDate > today ? [] : [inLira(remainingPrincipal)],

  duesOf: ({ loan, rows, unpaid }) =>
    unpaid.map((row) => ({
      kind: 'loan',
      debt: loan,
      key: row.no,
      date: row.dueDate,
      unit: LIRA.id,
      amount: row.amount,
      minimum: row.amount,
      row,
      term: rows.length,
    })),

  waysToPay: ({ debt, row, amount }) => [
    { name: 'instalment', amount, writes: [planInstalment(debt.id, row, { paid: true })] },
  ],
};
