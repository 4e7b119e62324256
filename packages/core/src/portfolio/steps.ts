// Replayed transactions as lists show them.
import { perCurrency, shown, type Amounts } from './amounts';
import { fromFixed, ONE, over, toFixed, type Fixed } from './fixed';
import type { Position } from './positions';
import type { TransactionTerms } from './records';
import { byReplayOrder, cashOf, grossOf, type Step } from './replay';

export const TRANSACTION_KINDS = ['buy', 'sell', 'gift', 'dividend', 'bonus', 'split'] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

/** A gift is a purchase for nothing, and a bonus issue is a split that only adds shares. */
export function kindOf(terms: TransactionTerms): TransactionKind {
  if (terms.side === 'buy' && cashOf(terms) === 0n) return 'gift';
  const adds = terms.side === 'split' && !terms.divisor && Number(terms.factor) > 1;
  return adds ? 'bonus' : terms.side;
}

export const bonusPercentOf = ({ factor = '1' }: Pick<TransactionTerms, 'factor'>) =>
  fromFixed((toFixed(factor) - ONE) * 100n);

export const averageOf = (cost: Amounts, quantity: Fixed) =>
  perCurrency((c) => shown(quantity > 0n ? cost[c] && over(cost[c], quantity) : null));

/** `gross`, `net` and `unitPrice` are in the transaction's own currency. */
export function describeStep({ transaction, quantity, cost, realised }: Step) {
  const [gross, cash] = [grossOf(transaction), cashOf(transaction)];
  const units = toFixed(transaction.quantity ?? '0');
  return {
    kind: kindOf(transaction),
    gross: fromFixed(gross),
    net: fromFixed(transaction.side === 'buy' ? -cash : cash),
    unitPrice: fromFixed(units && over(gross, units)),
    realised: perCurrency((c) => shown(realised[c])),
    heldAfter: fromFixed(quantity),
    averageAfter: averageOf(cost, quantity),
    /** This sale is of more than was held. */
    uncovered: transaction.side === 'sell' && quantity < 0n,
  };
}

/** The transactions of any number of holdings, newest first. */
export const activityOf = (positions: readonly Position[]) =>
  positions
    .flatMap(({ holding, steps }) => steps.map((step) => ({ holding, step })))
    .sort((a, b) => byReplayOrder(b.step.transaction, a.step.transaction));

export type Activity = ReturnType<typeof activityOf>[number];
