// Rates are kept as exact fractions: (1 + r)^120 has hundreds of digits, and all of them count.
import Big from 'big.js';
import { toDecimal, type Decimal, type Kurus } from '../money';
import type { LoanTerms } from './records';

export type InterestRates = Pick<LoanTerms, 'monthlyRate' | 'kkdf' | 'bsmv'>;

/** Interest and the two taxes on it. */
export interface Charges {
  interest: Kurus;
  kkdf: Kurus;
  bsmv: Kurus;
}

type Fraction = readonly [numerator: bigint, denominator: bigint];

/** Banks price a day as a thirtieth of a month, however long the month is. */
const BANK_MONTH_DAYS = 30n;

function fromPercent(percent: Decimal): Fraction {
  const [whole, decimals = ''] = percent.split('.');
  return [BigInt(whole + decimals), BigInt(`100${'0'.repeat(decimals.length)}`)];
}

/** Rounds half up. */
export const shareOf = (amount: Kurus, [numerator, denominator]: Fraction): Kurus =>
  Number((2n * BigInt(amount) * numerator + denominator) / (2n * denominator));

const forDays = ([numerator, denominator]: Fraction, days: number): Fraction => [
  numerator * BigInt(days),
  denominator * BANK_MONTH_DAYS,
];

export const totalCharges = ({ interest, kkdf, bsmv }: Charges): Kurus => interest + kkdf + bsmv;

export function interestRule(rates: InterestRates) {
  const rate = fromPercent(rates.monthlyRate);
  const kkdf = fromPercent(rates.kkdf);
  const bsmv = fromPercent(rates.bsmv);
  const untaxed = kkdf[1] * bsmv[1];
  const taxed = untaxed + kkdf[0] * bsmv[1] + bsmv[0] * kkdf[1];
  const effectiveRate: Fraction = [rate[0] * taxed, rate[1] * untaxed];

  const withTaxes = (interest: Kurus): Charges => ({
    interest,
    kkdf: shareOf(interest, kkdf),
    bsmv: shareOf(interest, bsmv),
  });

  return {
    effectiveRate,
    isFree: rate[0] === 0n,
    billMonth: (balance: Kurus) => withTaxes(shareOf(balance, rate)),
    billDays: (balance: Kurus, days: number) => withTaxes(shareOf(balance, forDays(rate, days))),
    /** Interest and taxes as one figure, rounded once. */
    estimateDays: (balance: Kurus, days: number) => shareOf(balance, forDays(effectiveRate, days)),
    /** Interest and taxes that add up to `total` exactly. The interest takes the rounding. */
    split(total: Kurus): Charges {
      const taxes = withTaxes(Number((BigInt(total) * untaxed) / taxed));
      return { ...taxes, interest: total - taxes.kkdf - taxes.bsmv };
    },
  };
}

export type InterestRule = ReturnType<typeof interestRule>;

/** The r of the annuity formula, as a percentage. */
export function rateWithTaxes(rates: InterestRates): Decimal {
  const [numerator, denominator] = interestRule(rates).effectiveRate;
  return toDecimal(new Big(String(100n * numerator)).div(String(denominator)));
}
