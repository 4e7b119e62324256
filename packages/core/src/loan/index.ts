export { amortise } from './annuity';
export * from './forms';
export * from './payoff';
export * from './records';
export * from './schedule';
export * from './standing';
export * from './writes';
