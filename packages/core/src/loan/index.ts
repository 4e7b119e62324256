export { amortise } from './annuity';
export * from './forms';
export { rateWithTaxes } from './interest';
export * from './payoff';
export * from './proposals';
export * from './records';
export * from './schedule';
export * from './standing';
export * from './writes';
