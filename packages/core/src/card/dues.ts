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
  const { closed, closedStatement, openStatement, currency, today } = ledger;
  const carried = today > closedStatement.payBy ? closed : 0;
  const estimate = carried > 0 && !currency ? estimateCardInterest(ledger, 0) : undefined;
  const interest = estimate?.total ?? 0;
  const amount = openStatement.amount + carried + interest;
  return { ...openStatement, amount, carried, interest, ratesFrom: estimate?.from };
}

/** Earliest first. With `carryOverdue`, a missed statement joins the next, as a carried one does. */
export function cardDues(ledger: Balances, { carryOverdue = false } = {}): CardDue[] {
  const dues: CardDue[] = [];
  let [toSettle, leastSoFar] = [0, 0];
  for (const { statement, left, minimumLeft: least, status } of ledger.toPay) {
    if (status === 'carried' || (status === 'overdue' && carryOverdue)) continue;
    const amount = left - toSettle;
    const minimumLeft = clamp(least - leastSoFar, 0, amount);
    const { month, dueDate } = statement;
    dues.push({
      month,
      dueDate,
      status,
      amount,
      minimumLeft,
      toSettle: left,
      estimatedInterest: 0,
    });
    [toSettle, leastSoFar] = [left, Math.max(leastSoFar, least)];
  }

  const expected = toSettle < ledger.closed ? expectedStatement(ledger) : undefined;
  for (const coming of ledger.comingStatements) {
    const next = coming.period === expected?.period ? expected : undefined;
    const { month, dueDate, amount } = next ?? coming;
    const estimatedInterest = next?.interest ?? 0;
    const minimumLeft = ledger.estimatedMinimum(next ?? coming);
    toSettle += amount - estimatedInterest;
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
