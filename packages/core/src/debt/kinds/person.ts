import { personLedgers, type PersonDebt, type PersonLedger } from '../../person';
import { put } from '../../record';
import { paymentIdFor } from '../payment-id';
import type { DebtSource, DueOn } from '../source';

export const personDebt: DebtSource<
  PersonLedger,
  DueOn<'person', PersonDebt>,
  'gaveBack' | 'gotBack'
> = {
  rollsToWorkingDay: false,
  accountsOf: personLedgers,
  balancesOf: ({ left }) => [left],

  duesOf: ({ debt, left }) =>
    debt.dueDate
      ? [{ kind: 'person', debt, key: 'all', date: debt.dueDate, ...left, minimum: left.amount }]
      : [],

  waysToPay(due, book, date) {
    const { debt, amount, incoming } = due;
    const id = paymentIdFor(due, 'all', book.PersonRepayment);
    const repayment = put('PersonRepayment', { id, debtId: debt.id, amount, date });
    return [{ name: incoming ? 'gotBack' : 'gaveBack', amount, writes: [repayment] }];
  },
};
