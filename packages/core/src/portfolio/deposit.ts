// A time deposit's interest and maturity.
import { addDays, addMonths, dayInMonth, dayOfMonth, daysBetween, type Day } from '../calendar';
import {
  divide,
  fixedToDecimal,
  multiply,
  ONE,
  parseFixed,
  roundFixed,
  type Currency,
  type Fixed,
} from '../money';
import { DEPOSIT_WITHHOLDING, ruleOn, workingDayFrom } from '../regulation';
import type { Step } from './ledger';
import { positionsOf, type PortfolioBook } from './positions';
import type { DepositTerm } from './records';

/** 365 days, times 100 for a percentage. */
const YEAR_PERCENT = 36_500n;

function interestAfter(principal: Fixed, term: DepositTerm, days: number) {
  const yearly = multiply(principal, parseFixed(term.yearlyRate));
  const gross = roundFixed((yearly * BigInt(days)) / YEAR_PERCENT, 2);
  const withheld = roundFixed(multiply(gross, parseFixed(term.withholding)) / 100n, 2);
  return { gross, withheld, net: gross - withheld };
}

/** The term that a step began, if it began one. */
export function termBegunBy(step: Step | undefined) {
  const term = step?.transaction.term;
  if (!term) return undefined;
  const { gross, withheld, net } = interestAfter(step.quantity, term, term.days);
  return {
    ...term,
    id: step.transaction.id,
    start: step.transaction.date,
    maturity: addDays(step.transaction.date, term.days),
    principal: fixedToDecimal(step.quantity),
    gross: fixedToDecimal(gross),
    withheld: fixedToDecimal(withheld),
    net: fixedToDecimal(net),
    atMaturity: fixedToDecimal(step.quantity + net),
  };
}
export type RunningTerm = NonNullable<ReturnType<typeof termBegunBy>>;

/** The term that an open deposit is in, or has finished and not yet renewed. */
export const currentTermOf = ({ steps }: { steps: readonly Step[] }) => termBegunBy(steps.at(-1));

/** What each unit of principal has become, net, when a day ends. Nothing accrues after maturity. */
export function accruedUnitOn(steps: readonly Step[], day: Day) {
  const step = steps.findLast(({ transaction }) => transaction.date <= day);
  const term = step?.transaction.term;
  if (!term || step.quantity <= 0n) return ONE;
  const days = Math.min(term.days, daysBetween(step.transaction.date, day));
  return ONE + divide(interestAfter(step.quantity, term, days).net, step.quantity);
}

/** The term's length had it been set to end on a working day, as banks do. */
export const extendedDaysOf = ({ start, maturity }: RunningTerm) =>
  daysBetween(start, workingDayFrom(maturity));

/** Ending a term before it matures forfeits its interest. */
export const interestPaidOn = ({ maturity, net }: RunningTerm, day: Day) =>
  day < maturity ? '0' : net;

export function depositWithholdingOf(currency: Currency, start: Day, days: number) {
  const rule = ruleOn(DEPOSIT_WITHHOLDING, start);
  const lastsOver = (months: number) =>
    addDays(start, days) > dayInMonth(addMonths(start, months), dayOfMonth(start));
  const inLira = lastsOver(12) ? rule.longer : lastsOver(6) ? rule.upToYear : rule.upToSixMonths;
  return { rate: currency === 'TRY' ? inLira : rule.foreign, from: rule.from };
}

export const runningDeposits = (book: PortfolioBook) =>
  positionsOf(book).flatMap((position) => {
    const term = currentTermOf(position);
    return term ? [{ holding: position.holding, term }] : [];
  });
export type RunningDeposit = ReturnType<typeof runningDeposits>[number];
