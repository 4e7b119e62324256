import Big from 'big.js';
import { isPlainObject } from 'es-toolkit';

const isFigure = (value: unknown): value is string | number =>
  typeof value === 'number' ||
  (typeof value === 'string' && /^-?(0|0\.\d+|[1-9][\d.]*)$/.test(value));

function pairUp(expected: unknown[], actual: unknown[], tolerance: string) {
  const unmatched = [...actual];
  return expected.every((item) => {
    const index = unmatched.findIndex((candidate) => matches(item, candidate, tolerance));
    return index >= 0 && unmatched.splice(index, 1);
  });
}

/** Compares only the expected keys. Lists match one to one in any order. */
export function matches(expected: unknown, actual: unknown, tolerance: string): boolean {
  if (Array.isArray(expected)) {
    return (
      Array.isArray(actual) &&
      actual.length === expected.length &&
      pairUp(expected, actual, tolerance)
    );
  }
  if (isPlainObject(expected)) {
    return (
      isPlainObject(actual) &&
      Object.entries(expected).every(([key, value]) => matches(value, actual[key], tolerance))
    );
  }
  if (isFigure(expected) && isFigure(actual))
    return new Big(expected).minus(actual).abs().lte(tolerance);
  return expected === actual;
}
