import { clamp } from 'es-toolkit';
import {
  shareOf,
  taxedInterest,
  totalCharges,
  type Charges,
  type InterestRates,
  type Kurus,
  type TaxedInterest,
} from '../money';
import type { LoanTerms } from './records';

export type LoanPricing = InterestRates & Pick<LoanTerms, 'principal' | 'termMonths'>;

export interface InstalmentParts extends Charges {
  principal: Kurus;
  amount: Kurus;
}

export const instalmentOf = (principal: Kurus, charges: Charges): InstalmentParts => ({
  principal,
  interest: charges.interest,
  kkdf: charges.kkdf,
  bsmv: charges.bsmv,
  amount: principal + totalCharges(charges),
});

/** What a payment holds besides principal, interest and taxes. Below zero, it was let off. */
export const feesIn = (parts: InstalmentParts): Kurus =>
  parts.amount - parts.principal - totalCharges(parts);

/** A = P·r(1+r)^n / ((1+r)^n − 1), and the balance it leaves after each month. */
function annuityOf({ principal, termMonths }: LoanPricing, interest: TaxedInterest) {
  const [rate, one] = interest.effectiveRate;
  const growth = (months: number) =>
    (one + rate) ** BigInt(months) * one ** BigInt(termMonths - months);
  const full = growth(termMonths);
  const gain = full - growth(0);
  return {
    instalment: shareOf(principal, [rate * full, one * gain]),
    balanceAfter: (months: number) => shareOf(principal, [full - growth(months), gain]),
  };
}

function repay(
  { principal, termMonths }: LoanPricing,
  rowFor: (balance: Kurus, no: number) => InstalmentParts,
  lastCharges: (balance: Kurus) => Charges
) {
  const rows: InstalmentParts[] = [];
  let balance = principal;
  for (let no = 1; no < termMonths; no += 1) {
    const row = rowFor(balance, no);
    rows.push(row);
    balance -= row.principal;
  }
  rows.push(instalmentOf(balance, lastCharges(balance)));
  return rows;
}

export interface RepaymentPlan {
  instalment: Kurus;
  rows: readonly InstalmentParts[];
}

interface Departures {
  /** What the first period costs, where it is not a month and the instalments are still equal. */
  firstCharges?: Charges;
  /** The bank's figure, in place of the formula's. */
  instalment?: Kurus;
}

/** Banks round an instalment by up to a lira. A wider gap is a charge inside every row. */
const BANK_ROUNDING: Kurus = 1_00;

/** The principal that would come to the same after one plain month. */
function principalWith(firstCharges: Charges, principal: Kurus, interest: TaxedInterest) {
  const [rate, one] = interest.effectiveRate;
  return shareOf(principal + totalCharges(firstCharges), [one, one + rate]);
}

/** The level instalment, and what each month's payment is made of. */
export function amortise(pricing: LoanPricing, departures: Departures = {}): RepaymentPlan {
  const interest = taxedInterest(pricing);
  if (interest.isFree) {
    const { instalment = shareOf(pricing.principal, [1n, BigInt(pricing.termMonths)]) } =
      departures;
    const none = interest.split(0);
    const evenRow = (balance: Kurus) => instalmentOf(Math.min(instalment, balance), none);
    return { instalment, rows: repay(pricing, evenRow, () => none) };
  }

  const { firstCharges } = departures;
  const principal = firstCharges
    ? principalWith(firstCharges, pricing.principal, interest)
    : pricing.principal;
  const formula = annuityOf({ ...pricing, principal }, interest);
  const { instalment = formula.instalment } = departures;
  const restAfter = (principal: Kurus) => interest.split(Math.max(0, instalment - principal));

  const bankRow = (balance: Kurus, no: number) => {
    const charges = no === 1 && firstCharges ? firstCharges : interest.billMonth(balance);
    return instalmentOf(clamp(instalment - totalCharges(charges), 0, balance), charges);
  };
  const rows = repay(pricing, bankRow, restAfter);
  const nearFormula = Math.abs(instalment - formula.instalment) <= BANK_ROUNDING;
  if (nearFormula && rows.every((row) => row.amount === instalment)) return { instalment, rows };

  // Half a kuruş of rounding, compounded over a long and dear loan, can outgrow the last row, and
  // a deferral's interest can outgrow the first. Then the principal follows the annuity's exact
  // balance, the rest of each row is interest, and the instalments stay equal.
  const steadiedRow = (balance: Kurus, no: number) => {
    const principal = clamp(balance - formula.balanceAfter(no), 0, instalment);
    return instalmentOf(principal, restAfter(principal));
  };
  return { instalment, rows: repay(pricing, steadiedRow, restAfter) };
}
