export const RATE_DIGITS = { maxDecimals: 4 };
