export * from './actions';
export * from './day-values';
export * from './deposit';
export * from './draft';
export type { Figures } from './figures';
export * from './fine-gold';
export { dailyFlows } from './flows';
export * from './form';
export * from './form-values';
export * from './holding-forms';
export * from './holding-keys';
export * from './holding-kinds';
export * from './insights';
export * from './pending';
export * from './places';
export * from './positions';
export { quoteOfHolding, splitFactor, type MarketNow } from './price';
export * from './proposals';
export * from './records';
export { heldOvernight } from './replay';
export * from './refiling';
export * from './sale-proceeds';
export * from './search';
export * from './snapshot';
export * from './steps';
export {
  countedOn,
  grossOf,
  hasPendingValue,
  kindOf,
  TRANSACTION_RULES,
} from './transaction-kinds';
export * from './valuation';
export type { ValuedHolding } from './valued-holding';
export * from './withholding';
export * from './writes';
export * from './xirr';
