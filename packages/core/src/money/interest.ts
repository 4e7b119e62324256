// Interest as Turkish banks bill it on cards, loans and overdrafts: by the month, with two taxes.
import Big from 'big.js';
import { toDecimal, type Decimal } from './decimal';
import {
  addFractions,
  multiplyFractions,
  percentToFraction,
  roundFraction,
  sharing,
  type Fraction,
} from './fraction';
import type { Kurus } from './kurus';

/** All three are percentages. */
export interface InterestRates {
  monthlyRate: Decimal;
  kkdf: Decimal;
  bsmv: Decimal;
}

/** Interest and the two taxes on it. */
export interface Charges {
  interest: Kurus;
  kkdf: Kurus;
  bsmv: Kurus;
}

/** A balance that stood for some days, at a rate of its own where that is not the usual one. */
export interface BalanceDays {
  balance: Kurus;
  days: number;
  monthlyRate?: Decimal;
}

/** Banks price a day as a thirtieth of a month, however long the month is. */
const BANK_MONTH_DAYS = 30n;

const accrue = ({ balance, days }: BalanceDays, rate: Fraction) =>
  multiplyFractions(rate, [BigInt(balance) * BigInt(days), BANK_MONTH_DAYS]);

export const totalCharges = ({ interest, kkdf, bsmv }: Charges): Kurus => interest + kkdf + bsmv;

export function taxedInterest(rates: InterestRates) {
  const rate = percentToFraction(rates.monthlyRate);
  const kkdf = percentToFraction(rates.kkdf);
  const bsmv = percentToFraction(rates.bsmv);
  const [taxed, untaxed] = [kkdf, bsmv].reduce(addFractions, [1n, 1n]);
  const effectiveRate = multiplyFractions(rate, [taxed, untaxed]);
  const [interestOn, kkdfOn, bsmvOn] = [sharing(rate), sharing(kkdf), sharing(bsmv)];

  const withTaxes = (interest: Kurus): Charges => ({
    interest,
    kkdf: kkdfOn(interest),
    bsmv: bsmvOn(interest),
  });

  return {
    effectiveRate,
    isFree: rate[0] === 0n,
    billMonth: (balance: Kurus) => withTaxes(interestOn(balance)),
    /** The days are summed exactly, and the interest is rounded once. */
    billDays(...stretches: BalanceDays[]) {
      const accrued = stretches.map((stretch) =>
        accrue(stretch, stretch.monthlyRate ? percentToFraction(stretch.monthlyRate) : rate)
      );
      return withTaxes(roundFraction(accrued.reduce(addFractions, [0n, 1n])));
    },
    /** Interest and taxes as one figure, rounded once. */
    estimateDays: (balance: Kurus, days: number) =>
      roundFraction(accrue({ balance, days }, effectiveRate)),
    /** Interest and taxes that add up to `total` exactly. The interest takes the rounding. */
    split(total: Kurus): Charges {
      const taxes = withTaxes(Number((BigInt(total) * untaxed) / taxed));
      return { ...taxes, interest: total - taxes.kkdf - taxes.bsmv };
    },
  };
}

export type TaxedInterest = ReturnType<typeof taxedInterest>;

/** The r of the annuity formula, as a percentage. */
export function rateWithTaxes(rates: InterestRates): Decimal {
  const [numerator, denominator] = taxedInterest(rates).effectiveRate;
  return toDecimal(new Big(String(100n * numerator)).div(String(denominator)));
}
