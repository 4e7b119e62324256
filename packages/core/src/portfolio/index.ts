export * from './draft';
export * from './flows';
export * from './form';
export * from './holding-types';
export * from './insights';
export * from './positions';
export {
  isAccountMetal,
  LIRA_ID,
  priceCurrencyOf,
  quoteOfHolding,
  splitFactor,
  type MarketNow,
} from './price';
export * from './proposals';
export * from './records';
export { grossOf } from './replay';
export * from './snapshot';
export * from './steps';
export {
  explainProfit,
  gapsIn,
  valuePortfolio,
  type Figures,
  type Valuation,
  type ValuedHolding,
} from './valuation';
export * from './writes';
export * from './xirr';
