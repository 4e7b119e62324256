// What each kind of transaction does.
import type { TransactionKind } from '../names';
import type { TransactionTerms } from '../records';
import { bonus, dividend, split } from './corporate';
import { close, open, renew } from './deposits';
import { freeGift, gift, giveaway, owned } from './gifts';
import type { TransactionRules } from './rules';
import { buy, sell } from './trades';
import { transfer } from './transfer';

export { afterSplit } from './corporate';
export { grossOf } from './rules';
export { destinationOf } from './transfer';

export const TRANSACTION_RULES: Record<TransactionKind, TransactionRules> = {
  buy,
  sell,
  owned,
  gift,
  freeGift,
  giveaway,
  transfer,
  dividend,
  bonus,
  split,
  open,
  renew,
  close,
};

/** A kind is its stored side, but for a purchase for nothing and a split that only adds shares. */
export function kindOf(terms: TransactionTerms): TransactionKind {
  const { side } = terms;
  if (side === 'buy' && !Number(terms.total ?? terms.unitPrice) && !Number(terms.fee))
    return 'freeGift';
  return side === 'split' && !terms.divisor && Number(terms.factor) > 1 ? 'bonus' : side;
}

export const transactionRulesOf = (terms: TransactionTerms) => TRANSACTION_RULES[kindOf(terms)];

/** Saved while its day's price could not be had. */
export const hasPendingValue = (terms: TransactionTerms) =>
  !terms.unitPrice && transactionRulesOf(terms).price === 'dayValue';

/** It names a quantity but not what that was worth. */
export const isUnvalued = (terms: TransactionTerms) =>
  terms.quantity !== undefined &&
  !Number(terms.unitPrice) &&
  transactionRulesOf(terms).price !== 'paid';

/** The day whose price and rates it counts at. */
export const countedOn = ({ date, valuedOn = date }: TransactionTerms) => valuedOn;
