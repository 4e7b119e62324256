import { partition } from 'es-toolkit';
import { daysBetween, type Day } from '../calendar';
import { percentOf } from '../money';
import { HOUSING_CLOSING_FEE, ruleOn } from '../regulation';
import { interestRule, totalCharges } from './interest';
import type { Loan } from './records';
import { scheduleTotals, type LoanStanding } from './standing';

function closingFeeRate({ kind }: Loan, monthsLeft: number, day: Day) {
  if (kind !== 'housing') return '0';
  const { lowUpToMonths, low, high } = ruleOn(HOUSING_CLOSING_FEE, day);
  return monthsLeft <= lowUpToMonths ? low : high;
}

/** What closing the loan on `day` would take, and the interest and taxes that it would spare. */
export function loanPayoff({ loan, rows, unpaid, remainingPrincipal }: LoanStanding, day: Day) {
  const [past, coming] = partition(rows, (row) => row.dueDate <= day);
  const late = scheduleTotals(unpaid.filter((row) => row.dueDate <= day));
  const early = scheduleTotals(unpaid.filter((row) => row.dueDate > day));

  const [current] = coming;
  const daysRun = Math.max(0, daysBetween(past.at(-1)?.dueDate ?? loan.startDate, day));
  const running = totalCharges(interestRule(loan).billDays(early.principal, daysRun));
  const accrued = current && !current.paid ? Math.min(running, totalCharges(current)) : 0;

  const interest = late.cost + accrued;
  const saved = early.cost - accrued;
  const feeRate = closingFeeRate(loan, coming.length, day);
  // The fee makes up for lost interest, so it never exceeds it.
  const fee = Math.min(percentOf(early.principal, feeRate), saved);
  return { interest, feeRate, fee, saved, total: remainingPrincipal + interest + fee };
}
