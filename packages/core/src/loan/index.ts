export { amortise } from './annuity';
export * from './forms';
export * from './payoff';
export * from './proposals';
export * from './records';
export * from './schedule';
export * from './repayment';
export * from './writes';
