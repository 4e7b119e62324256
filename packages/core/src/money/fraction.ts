// Rates are kept as exact fractions: (1 + r)^120 has hundreds of digits, and all of them count.
import type { Decimal } from './decimal';
import type { Kurus } from './kurus';

export type Fraction = readonly [numerator: bigint, denominator: bigint];

export function percentToFraction(percent: Decimal): Fraction {
  const [whole, decimals = ''] = percent.split('.');
  return [BigInt(whole + decimals), BigInt(`100${'0'.repeat(decimals.length)}`)];
}

export const addFractions = (a: Fraction, b: Fraction): Fraction =>
  a[1] === b[1] ? [a[0] + b[0], a[1]] : [a[0] * b[1] + b[0] * a[1], a[1] * b[1]];

export const multiplyFractions = (a: Fraction, b: Fraction): Fraction => [a[0] * b[0], a[1] * b[1]];

/** Rounds half up. */
export const roundFraction = ([numerator, denominator]: Fraction): Kurus =>
  Number((2n * numerator + denominator) / (2n * denominator));

export const shareOf = (amount: Kurus, [numerator, denominator]: Fraction) =>
  roundFraction([BigInt(amount) * numerator, denominator]);

/** `shareOf` for a fraction that is taken of many amounts. Doubles serve while they are exact. */
export function sharing(fraction: Fraction) {
  const [numerator, denominator] = [Number(fraction[0]), Number(fraction[1])];
  return (amount: Kurus): Kurus => {
    const halves = 2 * amount * numerator + denominator;
    return halves > 0 && Number.isSafeInteger(halves + denominator)
      ? (halves - (halves % (2 * denominator))) / (2 * denominator)
      : shareOf(amount, fraction);
  };
}
