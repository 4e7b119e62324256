export type { LiraRates } from './amounts';
export * from './plans';
export * from './positions';
export { isAccountMetal, LIRA_ID, priceCurrencyOf, quoteOfHolding, type MarketNow } from './price';
export * from './records';
export type { Step } from './replay';
export { valuePortfolio, type Figures, type Valuation, type ValuedHolding } from './valuation';
