// The bank's own instalment arithmetic, in whole kuruş. It shares no code with the app's.
import Big from 'big.js';
import { range } from 'es-toolkit';

export interface BankPart {
  no: number;
  principal: number;
  /** With its taxes. */
  interest: number;
}

const TAX = 0.15;

const rounded = (kurus: Big) => kurus.round(0, Big.roundHalfUp).toNumber();

/** Interest for some days at a monthly percentage, with KKDF and BSMV each rounded from it. */
export function interestWithTaxes(balance: number, monthlyRate: string, days = 30) {
  const interest = rounded(new Big(balance).times(monthlyRate).times(days).div(3000));
  return interest + 2 * rounded(new Big(interest).times(TAX));
}

function freeParts(amount: number, count: number): BankPart[] {
  const each = Math.trunc(amount / count);
  return range(1, count + 1).map((no) => ({
    no,
    principal: no === 1 ? amount - each * (count - 1) : each,
    interest: 0,
  }));
}

export function scheduleParts(amount: number, count: number, monthlyRate?: string): BankPart[] {
  if (!monthlyRate) return freeParts(amount, count);
  const rate = new Big(monthlyRate).div(100).times(1 + 2 * TAX);
  const growth = rate.plus(1).pow(count);
  const level = rounded(rate.times(amount).times(growth).div(growth.minus(1)));
  let left = amount;
  return range(1, count + 1).map((no) => {
    const principal = no === count ? left : level - interestWithTaxes(left, monthlyRate);
    left -= principal;
    return { no, principal, interest: level - principal };
  });
}
