export { ruleOn } from './dated-rule';
export { adoptRules, ruleTable } from './served';
export { ruleTableSchema } from './table-schema';
export {
  CARD_INTEREST,
  CARD_TIERS,
  DEPOSIT_WITHHOLDING,
  EXCHANGE_TAX,
  FUND_WITHHOLDING,
  HOUSING_CLOSING_FEE,
  INTEREST_TAXES,
  MINIMUM_PAYMENT,
  REVISED,
  SECOND_HOME_TAX,
} from './tables';
export { feastOn, isWorkingDay, waitsOnComputedFeast, workingDayFrom } from './working-day';
