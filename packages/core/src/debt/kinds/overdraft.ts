import { range } from 'es-toolkit';
import type { Kurus } from '../../money';
import {
  overdraftEstimate,
  overdraftUsages,
  planMovement,
  type Overdraft,
  type OverdraftUsage,
} from '../../overdraft';
import { paymentIdFor } from '../payment-id';
import type { DebtSource, DueOn } from '../source';
import { inLira } from '../sums';

interface InterestDue extends DueOn<'overdraft', Overdraft> {
  used: Kurus;
}

const PERIODS_AHEAD = 12;

export const overdraftDebt: DebtSource<OverdraftUsage, InterestDue, 'balance'> = {
  rollsToWorkingDay: true,
  accountsOf: overdraftUsages,
  balancesOf: ({ used }) => [inLira(used)],

  duesOf: ({ overdraft, used }, { today }) =>
    range(PERIODS_AHEAD).map((ahead) => {
      const { statementDate: date, monthly } = overdraftEstimate(overdraft, used, today, ahead);
      return {
        kind: 'overdraft',
        debt: overdraft,
        key: date,
        date,
        ...inLira(monthly),
        minimum: monthly,
        estimated: true,
        used,
      };
    }),

  waysToPay(due, book, date) {
    const { debt, used: amount } = due;
    const id = paymentIdFor(due, 'balance', book.Payment);
    return [
      {
        name: 'balance',
        amount,
        writes: [planMovement(debt.id, { id, kind: 'payment', amount, date })],
      },
    ];
  },
};
