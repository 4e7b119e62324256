export { debtPath, offerNewDebt, startDebt, type DebtKind } from './model/kinds';
export { useDebts, useLoan, useOverdraft } from './model/useDebts';
export { useDueWords, type DueWords } from './model/useDueWords';
export { useLoanName } from './model/useLoanName';
export { markInstalmentPaid, usePayDue } from './model/usePayDue';
export { DebtTile } from './ui/DebtTile';
export { DueNotice } from './ui/DueNotice';
export { LoanProgress } from './ui/LoanProgress';
