import { kindOf, type TransactionKind, type ValuedHolding } from '@kesedar/core/portfolio';

const hasA =
  (kind: TransactionKind) =>
  ({ position }: ValuedHolding) =>
    position.steps.some(({ transaction }) => kindOf(transaction) === kind);

/** What only ever came as a gift has no outlay to measure a return on. */
export const wasBought = hasA('buy');

export const hasGift = hasA('gift');
