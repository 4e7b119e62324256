import { partition, sumBy } from 'es-toolkit';
import { daysBetween, type Day } from '../calendar';
import { percentOf, taxedInterest, totalCharges, type Kurus } from '../money';
import { HOUSING_CLOSING_FEE, ruleOn } from '../regulation';
import { deferredCharges, rowsUntilPrincipal } from './plan';
import type { Loan } from './records';
import { scheduleTotals, type ScheduleRow } from './schedule';

export interface OpenLoan {
  loan: Loan;
  rows: readonly ScheduleRow[];
  unpaid: readonly ScheduleRow[];
}

/** The most a bank may charge on principal repaid early, and the day that ceiling dates from. */
export function earlyFeeCeiling({ kind }: Loan, monthsLeft: number, day: Day) {
  const { lowUpToMonths, low, high, from } = ruleOn(HOUSING_CLOSING_FEE, day);
  const onHousing = monthsLeft <= lowUpToMonths ? low : high;
  return { feeRate: kind === 'housing' ? onHousing : '0', feeRateFrom: from };
}

/** Interest and taxes on `balance` from the instalment `last`, or from the draw, to `day`. */
export function chargesSince(loan: Loan, last: ScheduleRow | undefined, balance: Kurus, day: Day) {
  const days = Math.max(0, daysBetween(last?.dueDate ?? loan.startDate, day));
  return totalCharges(taxedInterest(loan).billDays({ balance, days }));
}

/** What closing the loan on `day` would take, and the interest and taxes that it would spare. */
export function loanPayoff({ loan, rows, unpaid }: OpenLoan, day: Day) {
  const [past, coming] = partition(rows, (row) => row.dueDate <= day);
  const [due, notDue] = partition(unpaid, (row) => row.dueDate <= day);
  const [late, early] = [scheduleTotals(due), scheduleTotals(notDue)];

  const last = past.at(-1);
  const running =
    chargesSince(loan, last, early.principal, day) +
    deferredCharges(loan, early.principal, last, coming);
  // A long first period's interest can take several instalments to bill.
  const billing = loan.firstDueDate ? rowsUntilPrincipal(coming) : coming.slice(0, 1);
  const toBill = billing.filter((row) => !row.paid);
  const accrued = Math.min(running, sumBy(toBill, totalCharges));

  const principal = late.principal + early.principal;
  const interest = late.cost + accrued;
  const saved = early.cost - accrued;
  const ceiling = earlyFeeCeiling(loan, coming.length, day);
  // The fee makes up for lost interest, so it never exceeds it.
  const fee = Math.min(percentOf(early.principal, ceiling.feeRate), saved);
  const total = principal + interest + fee;
  return { principal, interest, ...ceiling, fee, saved, total, dueCount: due.length };
}

/** A bank may let off some interest or its fee, and our figure may be a little out. No more. */
const SHORT_OF_PRINCIPAL_PERCENT = 95;

/** Whether an amount is too small to have closed a loan with this much principal left. */
export const fallsShort = ({ amount, principal }: { amount: Kurus; principal: Kurus }) =>
  amount < percentOf(principal, SHORT_OF_PRINCIPAL_PERCENT);
