// A card's statements from the closed one on, when less than the whole may be paid of each.
import type { Kurus } from '../money';
import type { Period } from './cut-calendar';
import { estimateCardInterest } from './interest';
import type { CardLedger } from './ledger';
import type { StatementSummary } from './statements';

export const CARD_HABITS = ['full', 'minimum'] as const;
export type CardHabit = (typeof CARD_HABITS)[number];

/** A share of what is left never reaches zero, so a statement up to this is paid whole. */
const SMALLEST_CARRIED: Kurus = 100_00;

export interface StatementAhead extends Pick<
  StatementSummary,
  'period' | 'cutDate' | 'dueDate' | 'amount'
> {
  left: Kurus;
  minimum: Kurus;
  /** The share of `amount` that is interest and taxes on what the statement before left. */
  interest: Kurus;
}

/** What a period bills beyond the records, or short of them. */
type Added = (period: Period) => Kurus;

/** The closed statement as the bank will have cut it, with interest that no record holds yet. */
export function firstStatementAhead(ledger: CardLedger, spent: Kurus = 0): StatementAhead {
  const { closedStatement, closed, minimumLeft, toPay, billedInterest: interest } = ledger;
  const { period, cutDate, paid } = closedStatement;
  const added = spent + interest;
  const amount = closedStatement.amount + added;
  const { dueDate } = toPay[0]?.statement ?? closedStatement;
  const left = closed + added;
  const isMet = paid > 0 && minimumLeft === 0;
  const least =
    spent && !isMet
      ? Math.max(minimumLeft, ledger.estimatedMinimum({ period, cutDate, amount }) - paid)
      : minimumLeft;
  return { period, cutDate, dueDate, amount, left, minimum: Math.min(least, left), interest };
}

/** The next statement, once `paid` has met at least this one's minimum. */
export function statementAfter(
  ledger: CardLedger,
  before: StatementAhead,
  paid: Kurus,
  added: Added
): StatementAhead {
  const { calendar, comingStatements, openStatement } = ledger;
  const period = before.period + 1;
  const cutDate = calendar.cutDate(period);
  const carrying = {
    closed: before.left,
    minimumLeft: 0,
    closedStatement: { cutDate: before.cutDate, payBy: before.dueDate, amount: before.amount },
    openStatement: { cutDate },
  };
  const interest = estimateCardInterest(carrying, paid)?.total ?? 0;
  const billed = (comingStatements[period - openStatement.period]?.amount ?? 0) + added(period);
  const amount = before.left - paid + interest + Math.max(0, billed);
  const minimum =
    amount <= SMALLEST_CARRIED ? amount : ledger.estimatedMinimum({ period, cutDate, amount });
  return {
    period,
    cutDate,
    dueDate: calendar.dueDate(period),
    amount,
    left: amount,
    minimum,
    interest,
  };
}
