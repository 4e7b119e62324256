export { debtMenu } from './model/debtMenu';
export { offerNewDebt, startDebt } from './model/newDebt';
export { RATE_DIGITS } from './model/rateDigits';
export { sumsText, sumText, totalText } from './model/sumText';
export { DEBT_DISPLAYS, debtPath, debtSummary } from './model/table';
export {
  useDebtOverview,
  useDebts,
  useLoan,
  useNextDue,
  useOverdraft,
  usePersonDebt,
} from './model/useDebts';
export { useDueWords, type DueWords } from './model/useDueWords';
export { useLoanName } from './model/useLoanName';
export { usePayDue } from './model/usePayDue';
export { BalanceGauge } from './ui/BalanceGauge';
export { DebtRows } from './ui/DebtRows';
export { DebtTile } from './ui/DebtTile';
export { DueNotice } from './ui/DueNotice';
export { DueRow } from './ui/DueRow';
export { HeadlineNotice } from './ui/HeadlineNotice';
export { LoanProgress } from './ui/LoanProgress';
