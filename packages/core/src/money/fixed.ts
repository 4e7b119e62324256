// Scaled integers, because a replay divides too often for big.js.
import { MAX_DECIMALS, toDecimal, type Decimal } from './decimal';

/** A number times 10^30. */
export type Fixed = bigint;

const SCALE = 30;

/** Enough for any quantity times any price. The digits below absorb what divisions cut off. */
const RESULT_DECIMALS = 2 * MAX_DECIMALS;

const POWERS = Array.from({ length: SCALE + 1 }, (_, zeros) => BigInt(`1${'0'.repeat(zeros)}`));

const stepOf = (decimals: number) => POWERS[SCALE - decimals] as Fixed;

export const ONE = stepOf(0);

/** A double holds 15 digits exactly, and reading through one is the faster way. */
const integerOf = (digits: string) => BigInt(digits.length <= 15 ? Number(digits) : digits);

export function parseFixed(value: Decimal | number): Fixed {
  const text = typeof value === 'number' ? toDecimal(value) : value;
  const point = text.indexOf('.');
  if (point < 0) return integerOf(text) * ONE;
  return integerOf(text.slice(0, point) + text.slice(point + 1)) * stepOf(text.length - point - 1);
}

export const BILLIONTH = stepOf(MAX_DECIMALS);

/** Exact for a price or a rate, which has at most nine decimals and is under a million. */
export const billionthsIn = (value: number) => BigInt(Math.round(value * 1e9));

export const multiply = (a: Fixed, b: Fixed): Fixed => (a * b) / ONE;

export const divide = (a: Fixed, b: Fixed): Fixed => (a * ONE) / b;

/** Rounds half away from zero. */
export function roundFixed(value: Fixed, decimals: number): Fixed {
  const step = stepOf(decimals);
  return ((value + (value < 0n ? -step : step) / 2n) / step) * step;
}

export function fixedToDecimal(value: Fixed): Decimal {
  const rounded = roundFixed(value, RESULT_DECIMALS);
  const digits = (rounded < 0n ? -rounded : rounded).toString().padStart(SCALE + 1, '0');
  const fraction = digits.slice(-SCALE, RESULT_DECIMALS - SCALE).replace(/0+$/, '');
  return `${rounded < 0n ? '-' : ''}${digits.slice(0, -SCALE)}${fraction && '.'}${fraction}`;
}
