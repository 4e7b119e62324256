import { compact } from 'es-toolkit';
import type { Day } from '../../calendar';
import type { Kurus } from '../../money';
import {
  overdraftUsages,
  planEntry,
  type MovementKind,
  type Overdraft,
  type OverdraftUsage,
} from '../../overdraft';
import { paymentIdFor } from '../payment-id';
import type { DebtSource, DueOn } from '../source';
import { inLira } from '../sums';

interface InterestDue extends DueOn<'overdraft', Overdraft> {
  usage: OverdraftUsage;
}

type Way = 'interest' | 'interestAdded' | 'balance';

export const overdraftDebt: DebtSource<OverdraftUsage, InterestDue, Way> = {
  rollsToWorkingDay: true,
  movedByBank: true,
  accountsOf: overdraftUsages,
  balancesOf: ({ used }) => [inLira(used)],

  duesOf(usage) {
    const { billed, running, later } = usage.interest;
    return [billed, running, ...later].map(({ statementDate, amount }) => ({
      kind: 'overdraft',
      debt: usage.overdraft,
      key: statementDate,
      date: statementDate,
      ...inLira(amount),
      minimum: amount,
      estimated: true,
      usage,
    }));
  },

  waysToPay({ debt, usage, date: statementDate, amount }, _, today) {
    const { running } = usage.interest;
    const way = (name: Way, kind: MovementKind, amount: Kurus, date: Day) => {
      // Paying off is one act whichever row it starts from, and a statement is settled one way only.
      const [key, act] =
        kind === 'payment' ? [running.statementDate, name] : [statementDate, 'interest'];
      const id = paymentIdFor({ debt, key }, act, usage.movements);
      return { name, amount, writes: planEntry({ id, kind, amount, date, statementDate }, usage) };
    };
    return compact([
      statementDate <= running.statementDate && way('interest', 'interestPaid', amount, today),
      statementDate <= today && way('interestAdded', 'interestAdded', amount, statementDate),
      usage.used > 0 && way('balance', 'payment', usage.payoff, today),
    ]);
  },
};
