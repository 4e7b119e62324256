import { toKurus } from '../../money';
import { runningDeposits, type Holding, type RunningDeposit } from '../../portfolio';
import type { DueOn, DueSource } from '../source';

/** No debt, but its maturity belongs in the calendar until it is renewed or closed. */
export const depositMaturity: DueSource<RunningDeposit, DueOn<'deposit', Holding>> = {
  rollsToWorkingDay: false,
  movedByBank: true,
  accountsOf: runningDeposits,
  duesOf: ({ holding, term }) => [
    {
      kind: 'deposit',
      debt: holding,
      key: term.id,
      date: term.maturity,
      unit: holding.instrumentId,
      amount: toKurus(term.atMaturity),
      incoming: true,
      minimum: 0,
    },
  ],
  waysToPay: () => [],
};
