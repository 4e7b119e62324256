import { groupBy, orderBy, sortBy, sumBy } from 'es-toolkit';
import { remove, type Records, type Write } from '../record';
import { foldText } from '../text';
import type { PersonDebt, PersonRepayment } from './records';

function personLedger(debt: PersonDebt, repayments: readonly PersonRepayment[] = []) {
  const repaid = sumBy(repayments, ({ amount }) => amount);
  return {
    debt,
    repayments: orderBy(repayments, ['date', 'updatedAt'], ['desc']),
    repaid,
    // Two devices can each record the same repayment before they sync.
    left: {
      unit: debt.unit,
      amount: Math.max(0, debt.amount - repaid),
      incoming: debt.direction === 'lent',
    },
  };
}

export type PersonLedger = ReturnType<typeof personLedger>;

/** What the user owes, then what they are owed, then what is settled, each by name. */
export function personLedgers(book: Records<'PersonDebt' | 'PersonRepayment'>): PersonLedger[] {
  const repayments = groupBy(book.PersonRepayment, ({ debtId }) => debtId);
  return sortBy(
    book.PersonDebt.map((debt) => personLedger(debt, repayments[debt.id])),
    [
      ({ left }) => left.amount === 0,
      ({ left }) => left.incoming,
      ({ debt }) => foldText(debt.person),
      ({ debt }) => debt.id,
    ]
  );
}

export const planPersonDebtRemoval = ({ debt, repayments }: PersonLedger): Write[] => [
  remove('PersonDebt', debt.id),
  ...repayments.map(({ id }) => remove('PersonRepayment', id)),
];
