import { compact } from 'es-toolkit';
import { cardDues, cardLedgers, payCard, unitOf, type Card, type CardLedger } from '../../card';
import type { Kurus } from '../../money';
import { paymentIdFor } from '../payment-id';
import type { DebtSource, DueOn } from '../source';

interface StatementDue extends DueOn<'card', Card> {
  closed: boolean;
  currency: CardLedger['currency'];
  ledger: CardLedger;
  /** The share of `amount` that is an estimate. */
  interest: Kurus;
  /** This statement and those before it, since a payment goes to the oldest first. */
  toSettle: Kurus;
}

type Way = 'statement' | 'statements' | 'minimum' | 'onTime';

const balancesOf = (ledger: CardLedger) => [ledger, ...ledger.foreign];

/** What a missed statement left at the next cut. Dated today, paying it would leave its interest. */
function missedBeforeCut({ ledger, date, toSettle, interest }: StatementDue): Kurus {
  const { pastStatements, billedInterest } = ledger;
  const missed = pastStatements.slice(0, -1).find(({ dueDate }) => dueDate === date);
  return missed && billedInterest > 0 ? Math.min(missed.unpaid, toSettle - interest) : 0;
}

export const cardDebt: DebtSource<CardLedger, StatementDue, Way> = {
  rollsToWorkingDay: true,
  accountsOf: cardLedgers,
  balancesOf: (ledger) =>
    balancesOf(ledger).map((balance) => ({ unit: unitOf(balance), amount: balance.totalOwed })),

  duesOf: (ledger, options) =>
    balancesOf(ledger).flatMap((balance) =>
      cardDues(balance, options).map((due) => ({
        kind: 'card',
        debt: balance.card,
        key: due.month + (balance.currency ?? ''),
        date: due.dueDate,
        unit: unitOf(balance),
        amount: due.amount,
        minimum: due.minimumLeft,
        minimumPaid:
          due.status === 'due' && due.minimumLeft === 0 && balance.closedStatement.paid > 0,
        estimated: due.estimatedInterest > 0,
        closed: due.status !== 'coming',
        currency: balance.currency,
        ledger: balance,
        interest: due.estimatedInterest,
        toSettle: due.toSettle,
      }))
    ),

  waysToPay(due, book, today) {
    const { debt, amount, minimum, closed, currency, ledger, toSettle } = due;
    const missed = missedBeforeCut(due);
    const way = (name: Way, amount: Kurus, date = today) => {
      const id = paymentIdFor(due, name, book.Payment);
      const writes = payCard(ledger, {
        id,
        targetType: 'card',
        targetId: debt.id,
        amount,
        currency,
        date,
      });
      return { name, amount, writes };
    };
    return compact([
      way(toSettle > amount ? 'statements' : 'statement', toSettle),
      closed && minimum > 0 && minimum < toSettle && way('minimum', minimum),
      missed > 0 && way('onTime', missed, due.date),
    ]);
  },
};
