import Big from 'big.js';
import memoizeOne from 'memoize-one';
import type { Decimal } from './decimal';
import { percentToFraction, sharing } from './fraction';

/** A whole number of kuruş. Every debt is kept and summed in these. */
export type Kurus = number;

/** ₺999,999,999.99: ninety thousand such amounts still sum exactly. */
export const MAX_KURUS = 99_999_999_999;

/** Rounds a fractional number of kuruş half up. Adding 0 turns −0 into 0. */
const roundKurus = (kurus: Big.BigSource): Kurus =>
  new Big(kurus).round(0, Big.roundHalfUp).toNumber() + 0;

/** Nothing to round, and few enough digits for a double. */
const WHOLE_KURUS = /^-?\d{1,12}$|^-?\d{1,12}\.\d\d?$/;

export const toKurus = (lira: Big.BigSource): Kurus =>
  typeof lira !== 'object' && WHOLE_KURUS.test(String(lira))
    ? Math.round(Number(lira) * 100) + 0
    : roundKurus(new Big(lira).times(100));

export function toLira(kurus: Kurus): Decimal {
  if (!Number.isSafeInteger(kurus)) throw new RangeError(`Not a whole number of kuruş: ${kurus}`);
  return new Big(kurus + 0).times('0.01').toFixed(2);
}

/** One percentage is mostly taken of many amounts in a row. */
const sharingAt = memoizeOne((percent: Big.BigSource) => {
  const exact = new Big(percent);
  return exact.gt(0) ? sharing(percentToFraction(exact.toFixed())) : undefined;
});

export function percentOf(kurus: Kurus, percent: Big.BigSource): Kurus {
  const share = kurus >= 0 && Number.isSafeInteger(kurus) ? sharingAt(percent) : undefined;
  return share?.(kurus) ?? roundKurus(new Big(kurus).times(percent).times('0.01'));
}
