export { METAL_UNITS, PERSON_DEBT_UNITS, personDebtForm, personRepaymentForm } from './forms';
export { personLedgers, planPersonDebtRemoval, type PersonLedger } from './ledger';
export {
  DEBT_DIRECTIONS,
  personDebtSchema,
  personRepaymentSchema,
  type PersonDebt,
  type PersonRepayment,
} from './records';
