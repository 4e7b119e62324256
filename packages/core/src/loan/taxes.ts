import type { Day } from '../calendar';
import { INTEREST_TAXES, ruleOn, SECOND_HOME_TAX } from '../regulation';
import type { LoanKind } from './records';

/** The taxes of the day a loan is drawn stay for its whole life. A first home bears none. */
export function usualTaxes(kind: LoanKind, startDate: Day) {
  return kind === 'housing'
    ? { from: ruleOn(SECOND_HOME_TAX, startDate).from, kkdf: '0', bsmv: '0' }
    : ruleOn(INTEREST_TAXES, startDate);
}
