export {
  planActionDismissal,
  planActions,
  splitsDistorting,
  unansweredActions,
  type FoundAction,
} from './actions';
export { chartedIdOf, closesNeededFor, dayValueOf, type HeldOnDay } from './day-values';
export {
  accruedUnitOn,
  currentTermOf,
  depositWithholdingOf,
  extendedDaysOf,
  runningDeposits,
  type RunningDeposit,
  type RunningTerm,
} from './deposit';
export { convertPrice, exchangeTaxOn, heldOn } from './draft';
export type { Figures } from './figures';
export { fineGoldIn } from './fine-gold';
export { dailyFlows } from './flows';
export { planDraft, transactionFormSchema, type TransactionDraft } from './form';
export {
  kindsBeside,
  nextTermsOf,
  transactionFormValues,
  type TransactionFormValues,
} from './form-values';
export {
  balanceFormSchema,
  holdingFormSchema,
  holdingFormValues,
  manualPriceFormSchema,
  planBalance,
} from './holding-forms';
export {
  holdingIdOf,
  holdingKeyOf,
  holdingTypeFor,
  holdingTypesOf,
  securityCodeOf,
} from './holding-keys';
export {
  HOLDING_RULES,
  holdingKindOf,
  holdingRulesOf,
  isInvested,
  isQuoted,
  priceCurrencyOf,
  unitCurrencyOf,
  type HoldingKind,
} from './holding-kinds';
export {
  afterInflation,
  allocationOf,
  alternativesTo,
  attributionOf,
  bestAndWorst,
  hasKnownProfit,
  investmentOf,
  leadOverGold,
  measurableIn,
  MIN_DAYS_TO_ANNUALISE,
  priceIndexOf,
  returnOf,
  verdictOn,
  type Investment,
} from './insights';
export {
  freeGiftsIn,
  hasPendingRates,
  pendingRateDays,
  pendingValuesIn,
  planGiftValues,
  planRateFill,
  planValueFill,
} from './pending';
export { BROKERS, knownPlaces, placeName, placeOf } from './places';
export {
  assertNoOversell,
  positionsOf,
  replayAhead,
  type PortfolioBook,
  type Position,
} from './positions';
export { quoteOfHolding, splitFactor, type MarketNow } from './price';
export {
  doubtfulPrice,
  purchaseTaxOf,
  saleWithholdingOf,
  termWithholdingOf,
  transactionProposals,
  type DayMarket,
} from './proposals';
export { HOLDING_TYPES, TRANSACTION_KINDS, type HoldingType, type TransactionKind } from './names';
export {
  holdingSchema,
  RATE_NAMES,
  transactionSchema,
  type DepositTerm,
  type Holding,
  type HoldingKey,
  type Transaction,
  type TransactionTerms,
} from './records';
export { heldOvernight } from './replay';
export { planHoldingChange, previewMerge, usListingOf } from './refiling';
export { saleProceedsOf } from './sale-proceeds';
export { readActivityQuery } from './search';
export { portfolioSnapshotSchema, stillHolds, type PortfolioSnapshot } from './snapshot';
export { activityOf, bonusPercentOf, describeStep, type Activity } from './steps';
export {
  countedOn,
  grossOf,
  hasPendingValue,
  kindOf,
  TRANSACTION_RULES,
} from './transaction-kinds';
export {
  explainProfit,
  gapsIn,
  groupsOf,
  placesIn,
  valuePortfolio,
  type PlaceTotal,
  type Valuation,
} from './valuation';
export type { ValuedHolding } from './valued-holding';
export { isEquityHeavy, withholdingOnPart, type NameOf } from './withholding';
export {
  planHoldingRemoval,
  planManualPrice,
  planTransactionEdit,
  planTransactions,
  type NewTransaction,
} from './writes';
export { xirr } from './xirr';
