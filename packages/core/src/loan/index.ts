export { amortise, feesIn, type InstalmentParts, type RepaymentPlan } from './annuity';
export { loanForm, monthlyRateField } from './forms';
export { closingDayField, instalmentForm, loanClosingForm, prepaymentForm } from './payment-forms';
export { earlyFeeCeiling, fallsShort, loanPayoff } from './payoff';
export { planAfter } from './plan';
export { previewPrepayment, principalPaidBy, typedFee, type PrepaymentPreview } from './prepayment';
export { termsOfPrintedPlan } from './printed-plan';
export { loanFormValues, loanProposals } from './proposals';
export {
  instalmentSchema,
  LOAN_KINDS,
  loanPrepaymentSchema,
  loanSchema,
  MAX_LOAN_MONTHS,
  PREPAYMENT_EFFECTS,
  type Loan,
  type LoanTerms,
  type Prepayment,
} from './records';
export {
  correctedRow,
  extraIn,
  loanLines,
  loanRepayment,
  loanRepayments,
  prepaymentsOf,
  type ClosingRow,
  type LoanLine,
  type LoanRepayment,
} from './repayment';
export { loanSchedule, scheduleTotals, type PrepaidRow, type ScheduleRow } from './schedule';
export { usualTaxes } from './taxes';
export {
  planInstalment,
  planLoan,
  planLoanClosing,
  planLoanRemoval,
  planPrepayment,
} from './writes';
