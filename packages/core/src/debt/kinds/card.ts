import { compact } from 'es-toolkit';
import { cardDues, cardLedgers, unitOf, type Card, type CardLedger } from '../../card';
import type { Kurus } from '../../money';
import { put } from '../../record';
import { paymentIdFor } from '../payment-id';
import type { DebtSource, DueOn } from '../source';

interface StatementDue extends DueOn<'card', Card> {
  closed: boolean;
  currency: CardLedger['currency'];
  /** This statement and those before it, since a payment goes to the oldest first. */
  toSettle: Kurus;
}

type Way = 'statement' | 'statements' | 'minimum';

const balancesOf = (ledger: CardLedger) => [ledger, ...ledger.foreign];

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
        estimated: due.estimatedInterest > 0,
        closed: due.status !== 'coming',
        currency: balance.currency,
        toSettle: due.toSettle,
      }))
    ),

  waysToPay(due, book, date) {
    const { debt, amount, minimum, closed, currency, toSettle } = due;
    const way = (name: Way, amount: Kurus) => {
      const id = paymentIdFor(due, name, book.Payment);
      const payment = put('Payment', {
        id,
        targetType: 'card',
        targetId: debt.id,
        amount,
        currency,
        date,
      });
      return { name, amount, writes: [payment] };
    };
    return compact([
      way(toSettle > amount ? 'statements' : 'statement', toSettle),
      closed && minimum > 0 && minimum < toSettle && way('minimum', minimum),
    ]);
  },
};
