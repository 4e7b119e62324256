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

/** The level instalment, and what each month's payment is made of. */
export function amortise(pricing: LoanPricing): { instalment: Kurus; rows: InstalmentParts[] } {
  const interest = taxedInterest(pricing);
  if (interest.isFree) {
    const instalment = shareOf(pricing.principal, [1n, BigInt(pricing.termMonths)]);
    const none = interest.split(0);
    const evenRow = (balance: Kurus) => instalmentOf(Math.min(instalment, balance), none);
    return { instalment, rows: repay(pricing, evenRow, () => none) };
  }

  const { instalment, balanceAfter } = annuityOf(pricing, interest);
  const restAfter = (principal: Kurus) => interest.split(Math.max(0, instalment - principal));

  const bankRow = (balance: Kurus) => {
    const charges = interest.billMonth(balance);
    return instalmentOf(clamp(instalment - totalCharges(charges), 0, balance), charges);
  };
  const rows = repay(pricing, bankRow, restAfter);
  if (rows.every((row) => row.amount === instalment)) return { instalment, rows };

  // Half a kuruş of rounding, compounded over a long and dear loan, can outgrow the last row.
  // Then every row takes its own rounding in its interest, and the instalments stay equal.
  const steadiedRow = (balance: Kurus, no: number) => {
    const principal = Math.min(balance - balanceAfter(no), instalment);
    return instalmentOf(principal, restAfter(principal));
  };
  return { instalment, rows: repay(pricing, steadiedRow, restAfter) };
}
