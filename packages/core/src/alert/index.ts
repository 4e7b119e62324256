export * from './check';
export * from './form';
export { inTodaysShares } from './increases';
export type { AlertMarket } from './market';
export * from './records';
