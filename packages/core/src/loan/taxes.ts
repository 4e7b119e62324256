import type { Day } from '../calendar';
import { INTEREST_TAXES, ruleOn } from '../regulation';
import type { LoanKind } from './records';

/** The taxes of the day a loan is drawn stay for its whole life. A first home bears none. */
export function usualTaxes(kind: LoanKind, startDate: Day) {
  const rule = ruleOn(INTEREST_TAXES, startDate);
  return kind === 'housing' ? { ...rule, kkdf: '0', bsmv: '0' } : rule;
}
