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
import type { Step } from './ledger';
import type { Position } from './positions';
import type { TransactionTerms } from './records';
import { byReplayOrder } from './replay';
import { grossOf, kindOf, TRANSACTION_RULES } from './transaction-kinds';

export const bonusPercentOf = ({ factor = '1' }: Pick<TransactionTerms, 'factor'>) =>
  fixedToDecimal((parseFixed(factor) - ONE) * 100n);

export const averageOf = (cost: Amounts, quantity: Fixed) =>
  perCurrency((c) => amountToDecimal(quantity > 0n ? cost[c] && divide(cost[c], quantity) : null));

/** `gross`, `net` and `unitPrice` are in the transaction's own currency, and 0 while pending. */
export function describeStep({ transaction, change, quantity, cost, cash, realised }: Step) {
  const kind = kindOf(transaction);
  const gross = grossOf(transaction);
  const units = parseFixed(transaction.quantity ?? '0');
  const received = cash[transaction.currency] ?? 0n;
  return {
    kind,
    units: fixedToDecimal(units),
    gross: fixedToDecimal(gross),
    net: fixedToDecimal(TRANSACTION_RULES[kind].flow === 'in' ? -received : received),
    unitPrice: fixedToDecimal(units && divide(gross, units)),
    realised: perCurrency((c) => amountToDecimal(realised[c])),
    heldBefore: fixedToDecimal(quantity - change),
    heldAfter: fixedToDecimal(quantity),
    averageAfter: averageOf(cost, quantity),
    /** It takes out more than was held. */
    uncovered: change < 0n && quantity < 0n && units > 0n,
  };
}

/** The transactions of any number of holdings, newest first. A transfer between two is listed once. */
export function activityOf(positions: readonly Position[]) {
  const listed = new Set(positions.map(({ holding }) => holding.id));
  return positions
    .flatMap(({ holding, steps }) => steps.map((step) => ({ holding, step })))
    .filter(({ holding, step: { transaction } }) => {
      return transaction.holdingId === holding.id || !listed.has(transaction.holdingId);
    })
    .sort((a, b) => byReplayOrder(b.step.transaction, a.step.transaction));
}

export type Activity = ReturnType<typeof activityOf>[number];
