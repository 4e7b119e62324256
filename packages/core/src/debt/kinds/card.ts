import { compact, partition, sumBy } from 'es-toolkit';
import { cardLedgers, type Card, type CardDue, type CardLedger } from '../../card';
import type { Kurus } from '../../money';
import { put } from '../../record';
import { paymentIdFor } from '../payment-id';
import type { DebtSource, DueOn } from '../source';
import { inLira } from '../sums';

interface StatementDue extends DueOn<'card', Card> {
  closed: boolean;
  /** This statement and those before it, since a payment goes to the oldest first. */
  toSettle: Kurus;
}

type Way = 'statement' | 'statements' | 'minimum';

/** What is left of the closed statement joins the next one. */
function carriedForward({ dues, openStatement }: CardLedger): CardDue[] {
  const [joined, later] = partition(dues, (due) => due.cutDate <= openStatement.cutDate);
  const amount = sumBy(joined, (due) => due.amount);
  return [{ ...openStatement, status: 'coming', amount }, ...later];
}

export const cardDebt: DebtSource<CardLedger, StatementDue, Way> = {
  rollsToWorkingDay: true,
  accountsOf: cardLedgers,
  balancesOf: ({ totalOwed }) => [inLira(totalOwed)],

  duesOf(ledger, { carryOverdue }) {
    const { card, minimumLeft } = ledger;
    const carried = ledger.status === 'carried' || (ledger.status === 'overdue' && carryOverdue);
    const dues = carried ? carriedForward(ledger) : ledger.dues;
    return dues.map(({ month, dueDate, amount, status }, index) => ({
      kind: 'card',
      debt: card,
      key: month,
      date: dueDate,
      ...inLira(amount),
      minimum: status === 'coming' ? amount : minimumLeft,
      closed: status !== 'coming',
      toSettle: sumBy(dues.slice(0, index + 1), (due) => due.amount),
    }));
  },

  waysToPay(due, book, date) {
    const { debt, amount, minimum, closed, toSettle } = due;
    const way = (name: Way, amount: Kurus) => {
      const id = paymentIdFor(due, name, book.Payment);
      const payment = put('Payment', { id, targetType: 'card', targetId: debt.id, amount, date });
      return { name, amount, writes: [payment] };
    };
    return compact([
      way(toSettle > amount ? 'statements' : 'statement', toSettle),
      closed && minimum > 0 && minimum < toSettle && way('minimum', minimum),
    ]);
  },
};
