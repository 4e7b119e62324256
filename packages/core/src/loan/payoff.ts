import { partition } from 'es-toolkit';
import { daysBetween, type Day } from '../calendar';
import { percentOf, taxedInterest, totalCharges } from '../money';
import { HOUSING_CLOSING_FEE, ruleOn } from '../regulation';
import type { Loan } from './records';
import { scheduleTotals, type LoanRepayment } from './repayment';

function closingFeeRate({ kind }: Loan, monthsLeft: number, day: Day) {
  if (kind !== 'housing') return '0';
  const { lowUpToMonths, low, high } = ruleOn(HOUSING_CLOSING_FEE, day);
  return monthsLeft <= lowUpToMonths ? low : high;
}

/** What closing the loan on `day` would take, and the interest and taxes that it would spare. */
export function loanPayoff({ loan, rows, unpaid, remainingPrincipal }: LoanRepayment, day: Day) {
  const [past, coming] = partition(rows, (row) => row.dueDate <= day);
  const late = scheduleTotals(unpaid.filter((row) => row.dueDate <= day));
  const early = scheduleTotals(unpaid.filter((row) => row.dueDate > day));

  const [current] = coming;
  const days = Math.max(0, daysBetween(past.at(-1)?.dueDate ?? loan.startDate, day));
  const running = totalCharges(taxedInterest(loan).billDays({ balance: early.principal, days }));
  const accrued = current && !current.paid ? Math.min(running, totalCharges(current)) : 0;

  const interest = late.cost + accrued;
  const saved = early.cost - accrued;
  const feeRate = closingFeeRate(loan, coming.length, day);
  // The fee makes up for lost interest, so it never exceeds it.
  const fee = Math.min(percentOf(early.principal, feeRate), saved);
  return { interest, feeRate, fee, saved, total: remainingPrincipal + interest + fee };
}
