// Replayed transactions as lists show them.
import {
  amountToDecimal,
  divide,
  fixedToDecimal,
  ONE,
  parseFixed,
  perCurrency,
  type Amounts,
  type Fixed,
} from '../money';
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
  fixedToDecimal((parseFixed(factor) - ONE) * 100n);

export const averageOf = (cost: Amounts, quantity: Fixed) =>
  perCurrency((c) => amountToDecimal(quantity > 0n ? cost[c] && divide(cost[c], quantity) : null));

/** `gross`, `net` and `unitPrice` are in the transaction's own currency. */
export function describeStep({ transaction, quantity, cost, realised }: Step) {
  const [gross, cash] = [grossOf(transaction), cashOf(transaction)];
  const units = parseFixed(transaction.quantity ?? '0');
  return {
    kind: kindOf(transaction),
    gross: fixedToDecimal(gross),
    net: fixedToDecimal(transaction.side === 'buy' ? -cash : cash),
    unitPrice: fixedToDecimal(units && divide(gross, units)),
    realised: perCurrency((c) => amountToDecimal(realised[c])),
    heldAfter: fixedToDecimal(quantity),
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
