export { dueKey, duesOf, hasPassed, isOverdue, lastDayFor, waysToPay } from './dues';
export { dueHeadline, nextPayments, SOON_DAYS, type DueHeadline } from './headline';
export { comingMonths, dueGroups, type DueGroup } from './months';
export {
  debtOverview,
  debtsOf,
  openAccounts,
  priceDebts,
  type DebtOverview,
  type Debts,
} from './overview';
export {
  inLira,
  isOutgoing,
  liraTotalOf,
  liraValueOf,
  sumsByUnit,
  type Hundredths,
  type LiraTotal,
  type Sum,
} from './sums';
export {
  DEBT_KINDS,
  DUE_SOURCES,
  type AccountOf,
  type DebtKind,
  type Due,
  type DueKind,
  type DueOf,
} from './table';
