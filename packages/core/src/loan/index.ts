export { amortise } from './annuity';
export * from './payoff';
export * from './records';
export * from './schedule';
export * from './standing';
export * from './writes';
