export {
  cardAccount,
  FOREIGN_CURRENCIES,
  hasRecords,
  type CardAccount,
  type CardBook,
  type ForeignCurrency,
} from './account';
export {
  canSplitSpend,
  deleteSpend,
  paymentAdjustment,
  spendAdjustments,
  splitSpend,
} from './adjustments';
export { CARD_HABITS, firstStatementAhead, statementAfter, type CardHabit } from './ahead';
export { statementOutcome } from './arrears';
export {
  chargesOf,
  firstSeenAtPart,
  listedIn,
  movedToCut,
  partPeriod,
  paymentPeriod,
  periodTotals,
  principalOf,
  type BillingTerms,
  type Charge,
  type PaymentTerms,
} from './billing';
export {
  cardForm,
  cardFormValues,
  cycleForm,
  editCardForm,
  editCardValues,
  limitProposal,
  newCardForm,
  newCardProposals,
  newCardValues,
  nextCutChoices,
  type CardEntry,
  type NewCardEntry,
} from './card-form';
export { addCard, canCorrectCycle, deleteBalance, deleteCard, editCard } from './card-writes';
export { findConversion } from './conversions';
export { cutCalendar, type CardCycle, type CutCalendar, type Period } from './cut-calendar';
export { cardDues, expectedStatement } from './dues';
export {
  instalmentOutlook,
  isPaidAhead,
  isRunningPlan,
  planProgress,
  spendsInListOrder,
  type RunningPlan,
} from './instalment-plans';
export { cardInterestTier, estimateCardInterest } from './interest';
export {
  balanceIn,
  bankComparison,
  cardLedger,
  cardLedgers,
  limitUsed,
  type CardLedger,
} from './ledger';
export {
  creditElsewhere,
  statementLines,
  statementNearest,
  statementOfMonth,
  type StatementLine,
} from './lines';
export { isEstimatedInterest } from './paid-interest';
export {
  bearsInterest,
  evenParts,
  monthlyRateOf,
  partsOf,
  presentValue,
  rateOfParts,
} from './parts';
export {
  cardPaymentForm,
  cardPaymentValues,
  deleteCardPayment,
  payCard,
  saveCardPayment,
} from './payment-form';
export { previewBilling, previewPayment } from './previews';
export { PRICINGS, type PricingValues } from './pricing-form';
export {
  cardSchema,
  cardSpendSchema,
  cardStatementSchema,
  last4Schema,
  MAX_CARD_INSTALMENTS,
  MAX_EARLIER_TERMS,
  MAX_OTHER_NUMBERS,
  type Card,
  type CardSpend,
  type CardStatement,
} from './records';
export { billingOf, totalRefunded } from './refunds';
export {
  addRunningPlans,
  BLANK_RUNNING_PLAN,
  FINANCED_KINDS,
  leftOfPlans,
  runningPlansForm,
} from './running-plans-form';
export {
  instalmentsField,
  isLending,
  refundable,
  SPEND_KINDS,
  spendForm,
  spendFormValues,
  spendKindOf,
  splitForm,
  splitFormValues,
  type SpendKind,
  type SpendSubject,
  type SpendValues,
} from './spend-form';
export {
  printedStatementForm,
  printedStatementProposals,
  printedStatementValues,
} from './statement-form';
export { closedStatementDates, printedStatementId, savePrintedStatement } from './statement-writes';
export { isCutStatement, type CutStatement, type StatementSummary } from './statements';
export {
  cuttingLike,
  cuttingOn,
  cycleOfDates,
  isSameCycle,
  LAST_CUT_DAY,
  withTerms,
} from './terms';
export { placeSpend, predatesTracking, undatedSince } from './timing';
export { cardTotals, unitOf } from './totals';
