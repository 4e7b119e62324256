import { sortBy, sumBy } from 'es-toolkit';
import type { Day } from '../calendar';
import { taxedInterest, type Kurus } from '../money';
import { feesIn, instalmentOf, type InstalmentParts } from './annuity';
import { instalmentDate } from './dates';
import { openingPlan, planAfter } from './plan';
import type { Instalment, LoanTerms, Prepayment } from './records';

export type Mark = Pick<Instalment, 'no' | 'paid' | 'amount' | 'dueDate'>;

export interface ScheduleRow extends InstalmentParts {
  no: number;
  dueDate: Day;
  /** Principal left once this row and those before it are paid. */
  balance: Kurus;
  paid: boolean;
  /** What the user set on this row, if anything. */
  mark?: Mark;
}

export interface PrepaidRow extends InstalmentParts {
  prepayment: Prepayment;
}

/** Each column of the given rows, summed. `cost` is everything but the principal. */
export function scheduleTotals(rows: readonly InstalmentParts[]) {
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

/**
 * A corrected amount changes that row's interest and taxes. Only where there are none to change
 * does its principal move, and the last row makes up the difference.
 */
export function loanSchedule(
  terms: LoanTerms,
  marks: readonly Mark[] = [],
  prepayments: readonly Prepayment[] = []
) {
  const interest = taxedInterest(terms);
  const markByNo = new Map(marks.map((mark) => [mark.no, mark]));
  const rows: ScheduleRow[] = [];
  let plan = openingPlan(terms);
  let balance = terms.principal;

  function addRow(planned: InstalmentParts) {
    const no = rows.length + 1;
    const mark = markByNo.get(no);
    const amount = mark?.amount ?? planned.amount;
    const principal =
      no === plan.rows.length
        ? balance
        : Math.min(balance, amount, interest.isFree && mark?.amount ? amount : planned.principal);
    const parts = instalmentOf(
      principal,
      mark?.amount ? interest.split(Math.max(0, amount - principal)) : planned
    );
    if (!mark?.amount) parts.amount += feesIn(planned);
    balance -= principal;
    const dueDate = mark?.dueDate ?? instalmentDate(terms, no);
    rows.push({ no, dueDate, balance, paid: mark?.paid ?? false, mark, ...parts });
  }

  const prepaid = sortBy(prepayments, ['after', 'date', 'id']).map((prepayment): PrepaidRow => {
    plan.rows.slice(rows.length, prepayment.after).forEach(addRow);
    plan = planAfter(prepayment, balance, plan, terms);
    const parts = instalmentOf(
      Math.min(prepayment.amount, balance),
      interest.split(prepayment.charges)
    );
    balance -= parts.principal;
    return { prepayment, ...parts, amount: parts.amount + prepayment.fee };
  });
  plan.rows.slice(rows.length).forEach(addRow);
  return { instalment: plan.instalment, rows, prepaid };
}

/** Whether a prepayment took all the principal and left no instalment after it. */
export const endsInPrepayment = ({ rows, prepaid }: ReturnType<typeof loanSchedule>) =>
  prepaid.some(({ prepayment }) => prepayment.after >= rows.length);
