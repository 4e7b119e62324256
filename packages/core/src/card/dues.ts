import { clamp } from 'es-toolkit';
import type { Kurus } from '../money';
import type { Arrears } from './arrears';
import { estimateCardInterest } from './interest';
import type { DatedAccount, Statements, StatementSummary } from './statements';

/** A statement with something to pay. Here `amount` is what it adds to the dues before it. */
export interface CardDue extends Pick<StatementSummary, 'month' | 'dueDate' | 'amount'> {
  status: 'overdue' | 'due' | 'coming';
  minimumLeft: Kurus;
  /** What pays it off today, since a payment goes to the oldest statement first. */
  toSettle: Kurus;
  /** The share of `amount` that is an estimate. */
  estimatedInterest: Kurus;
}

type Balances = DatedAccount & Statements & Arrears;

/** The open statement as it will be cut if nothing more is spent or paid of a late one. */
export function expectedStatement(ledger: Balances) {
  const { closed, billedInterest, closedStatement, openStatement, currency, today } = ledger;
  const carried = today > closedStatement.payBy ? closed : 0;
  const estimate = carried > 0 && !currency ? estimateCardInterest(ledger, 0) : undefined;
  const interest = estimate ? billedInterest + estimate.total : 0;
  const amount = openStatement.amount + carried + interest;
  return { ...openStatement, amount, carried, interest, accruing: estimate };
}

/** Earliest first. With `carryOverdue`, a missed statement joins the next, as a carried one does. */
export function cardDues(ledger: Balances, { carryOverdue = false } = {}): CardDue[] {
  const dues: CardDue[] = [];
  let [toSettle, leastSoFar, interestSoFar] = [0, 0, 0];
  for (const { statement, left, interest, minimumLeft: least, status } of ledger.toPay) {
    if (status === 'carried' || (status === 'overdue' && carryOverdue)) continue;
    const amount = left + interest - toSettle;
    const minimumLeft = clamp(least - leastSoFar, 0, amount);
    const { month, dueDate } = statement;
    dues.push({
      month,
      dueDate,
      status,
      amount,
      minimumLeft,
      toSettle: left + interest,
      estimatedInterest: interest - interestSoFar,
    });
    toSettle += amount;
    [leastSoFar, interestSoFar] = [Math.max(leastSoFar, least), interest];
  }

  const expected = toSettle < ledger.closed ? expectedStatement(ledger) : undefined;
  for (const coming of ledger.comingStatements) {
    const next = coming.period === expected?.period ? expected : undefined;
    const { month, dueDate, amount } = next ?? coming;
    const estimatedInterest = next?.interest ?? 0;
    const minimumLeft = ledger.estimatedMinimum(next ?? coming);
    toSettle += amount - (next?.accruing?.total ?? 0);
    dues.push({
      month,
      dueDate,
      status: 'coming',
      amount,
      minimumLeft,
      toSettle,
      estimatedInterest,
    });
  }
  return dues.filter(({ amount }) => amount > 0);
}
