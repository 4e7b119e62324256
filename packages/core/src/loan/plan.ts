// What each instalment is made of: as the loan is drawn, and again after part of it is paid off.
import { maxBy, minBy } from 'es-toolkit';
import { daysBetween } from '../calendar';
import { shareOf, taxedInterest, totalCharges, type Charges, type Kurus } from '../money';
import {
  amortise,
  instalmentOf,
  type InstalmentParts,
  type LoanPricing,
  type RepaymentPlan,
} from './annuity';
import type { LoanTerms, Prepayment } from './records';

export const commonest = (values: readonly number[]) =>
  maxBy(values, (value) => values.filter((other) => other === value).length) ?? 0;

const firstPeriodCharges = (terms: LoanTerms, balance: Kurus) =>
  terms.firstDueDate
    ? taxedInterest(terms).billDays({
        balance,
        days: daysBetween(terms.startDate, terms.firstDueDate),
      })
    : undefined;

/** The first instalment alone bears the difference between its period and a month. */
function withFirstCharges(
  plan: RepaymentPlan,
  pricing: LoanPricing,
  charges?: Charges
): RepaymentPlan {
  const [first, ...later] = plan.rows;
  if (!first || !charges) return plan;
  const interest = taxedInterest(pricing);
  const besides = totalCharges(first) - totalCharges(interest.billMonth(pricing.principal));
  const billed =
    besides === 0 ? charges : interest.split(Math.max(0, totalCharges(charges) + besides));
  return { ...plan, rows: [instalmentOf(first.principal, billed), ...later] };
}

/**
 * Some banks put an odd first period into the first instalment and others spread it over all of
 * them. The bank's own instalment tells which.
 */
export function openingPlan(terms: LoanTerms): RepaymentPlan {
  const { printedRows, bankInstalment: instalment } = terms;
  if (printedRows)
    return { instalment: commonest(printedRows.map(({ amount }) => amount)), rows: printedRows };

  const firstCharges = firstPeriodCharges(terms, terms.principal);
  const spread =
    firstCharges &&
    instalment &&
    minBy([undefined, firstCharges], (firstCharges) =>
      Math.abs(amortise(terms, { firstCharges }).instalment - instalment)
    );
  return spread
    ? amortise(terms, { firstCharges, instalment })
    : withFirstCharges(amortise(terms, { instalment }), terms, firstCharges);
}

/** The rows up to the first that repays any principal. */
export const rowsUntilPrincipal = <Row extends InstalmentParts>(rows: readonly Row[]) =>
  rows.slice(0, rows.findIndex(({ principal }) => principal > 0) + 1);

/** A deferral's interest that was too much for the instalments so far, and waits in `coming`. */
export function deferredCharges(
  terms: LoanTerms,
  balance: Kurus,
  last: InstalmentParts | undefined,
  coming: readonly InstalmentParts[]
): Kurus {
  if (!terms.firstDueDate || last?.principal !== 0) return 0;
  const {
    billMonth,
    effectiveRate: [rate, one],
  } = taxedInterest(terms);
  const monthly = totalCharges(billMonth(balance));
  return rowsUntilPrincipal(coming).reduceRight(
    (later, row) => shareOf(Math.max(0, later + totalCharges(row) - monthly), [one, one + rate]),
    0
  );
}

/** Pays `instalment` a month until nothing is left. The last payment is whatever remains. */
function repayAt(instalment: Kurus, pricing: LoanPricing, firstCharges?: Charges): RepaymentPlan {
  const interest = taxedInterest(pricing);
  const rows: InstalmentParts[] = [];
  let balance = pricing.principal;
  let waiting = 0;
  while (balance > 0) {
    const charges = rows.length === 0 && firstCharges ? firstCharges : interest.billMonth(balance);
    const owed = totalCharges(charges) + waiting + shareOf(waiting, interest.effectiveRate);
    const isLast = rows.length + 1 === pricing.termMonths || balance + owed <= instalment;
    const taken = isLast ? owed : Math.min(owed, instalment);
    const principal = isLast ? balance : instalment - taken;
    rows.push(
      instalmentOf(principal, taken === totalCharges(charges) ? charges : interest.split(taken))
    );
    balance -= principal;
    waiting = owed - taken;
  }
  return { instalment, rows };
}

/** The plan once `prepayment` has come off `balance`. The rows before it stay as they are. */
export function planAfter(
  prepayment: Prepayment,
  balance: Kurus,
  plan: RepaymentPlan,
  terms: LoanTerms
): RepaymentPlan {
  const { after, amount, lowers, bankInstalment } = prepayment;
  const before = plan.rows.slice(0, after);
  const coming = plan.rows.slice(after);
  const pricing = { ...terms, principal: balance - amount, termMonths: coming.length };
  if (pricing.principal <= 0) return { ...plan, rows: before };

  const interest = taxedInterest(terms);
  const deferred = deferredCharges(terms, balance, before.at(-1), coming);
  const carried =
    deferred > 0
      ? interest.split(deferred + totalCharges(interest.billMonth(pricing.principal + deferred)))
      : undefined;
  const firstCharges = after === 0 ? firstPeriodCharges(terms, pricing.principal) : carried;

  const repaid = (firstCharges?: Charges) =>
    lowers === 'term'
      ? repayAt(plan.instalment, pricing, firstCharges)
      : amortise(pricing, { firstCharges, instalment: bankInstalment });
  const { instalment, rows } =
    coming[0]?.amount === plan.instalment
      ? repaid(firstCharges)
      : withFirstCharges(repaid(), pricing, firstCharges);
  return { instalment, rows: [...before, ...rows] };
}
