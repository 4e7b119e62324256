// A time deposit's units are its principal. Interest is realised when a term ends.
import { z } from 'zod';
import { decimalField, wholeNumberField } from '../../form';
import { NOTHING, ONE, parseFixed, subtractAmounts } from '../../money';
import type { Ledger } from '../ledger';
import { MAX_TERM_DAYS } from '../names';
import type { TransactionTerms } from '../records';
import { atDayRates, ratedFields, type TransactionRules } from './rules';
import { acquiringAt } from './trades';

const termFields = () =>
  ratedFields().extend({
    yearlyRate: decimalField({ max: 200, decimals: 4, allowZero: true }),
    days: wholeNumberField(1, MAX_TERM_DAYS),
    withholding: decimalField({ max: 100, decimals: 4, allowZero: true }),
  });

const withTerm = <Fields extends z.output<ReturnType<typeof termFields>>>({
  yearlyRate,
  days,
  withholding,
  ...rest
}: Fields) => ({ ...rest, term: { yearlyRate, days, withholding } });

const interestField = () => decimalField({ decimals: 2, allowZero: true });

const interestOf = ({ interest = '0' }: TransactionTerms) => parseFixed(interest);

/** Ending a term that never began is refused like a sale of what is not held. */
function principalIn(ledger: Ledger) {
  if (ledger.quantity <= 0n) ledger.oversold += ONE;
  return ledger.quantity;
}

export const open: TransactionRules = {
  flow: 'in',
  price: 'none',
  fields: () =>
    termFields()
      .extend({ quantity: decimalField({ decimals: 2 }) })
      .transform((fields) => ({ ...withTerm(fields), side: 'open' as const, unitPrice: '1' })),
  apply: acquiringAt((transaction, principal) => atDayRates(principal, transaction)),
};

export const renew: TransactionRules = {
  flow: 'out',
  price: 'none',
  needs: 'runningTerm',
  fields: () =>
    termFields()
      .extend({ interest: interestField(), interestUse: z.enum(['added', 'paidOut']) })
      .transform((fields) => ({ ...withTerm(fields), side: 'renew' as const })),
  apply(transaction, ledger) {
    const interest = interestOf(transaction);
    const earned = atDayRates(interest, transaction);
    const isAdded = principalIn(ledger) > 0n && transaction.interestUse === 'added';
    if (isAdded) ledger.acquire(transaction, interest, earned);
    ledger.record(transaction, isAdded ? NOTHING : earned, earned);
  },
};

export const close: TransactionRules = {
  flow: 'out',
  price: 'none',
  needs: 'runningTerm',
  fields: () =>
    ratedFields()
      .extend({ interest: interestField() })
      .transform((fields) => ({ ...fields, side: 'close' as const })),
  apply(transaction, ledger) {
    const principal = principalIn(ledger);
    const proceeds = atDayRates(principal + interestOf(transaction), transaction);
    ledger.record(transaction, proceeds, subtractAmounts(proceeds, ledger.release(principal)));
  },
};
