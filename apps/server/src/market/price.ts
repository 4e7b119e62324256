export const isPrice = (value: unknown): value is number =>
  typeof value === 'number' && value > 0 && value < Infinity;

/** How many times the larger is the smaller. */
export const factorBetween = (one: number, other: number) => Math.max(one / other, other / one);

export const withoutFloatNoise = (value: number, digits = 12) => Number(value.toPrecision(digits));
