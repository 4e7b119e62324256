import Big from 'big.js';

/** An exact decimal in plain notation, such as "0.118734". */
export type Decimal = string;

export const MAX_DECIMALS = 9;

const ALREADY_PLAIN = /^[1-9]\d*$|^(?:0|[1-9]\d*)\.(\d*[1-9])$/;

/** Rounds half up and drops trailing zeros. */
export function toDecimal(value: Big.BigSource, decimals = MAX_DECIMALS): Decimal {
  const plain = typeof value === 'object' ? null : ALREADY_PLAIN.exec(String(value));
  if (plain && (plain[1]?.length ?? 0) <= decimals) return plain[0];
  const rounded = new Big(value).round(decimals, Big.roundHalfUp);
  return rounded.eq(0) ? '0' : rounded.toFixed();
}

export const signOf = (value: Big.BigSource) => new Big(value).cmp(0);
