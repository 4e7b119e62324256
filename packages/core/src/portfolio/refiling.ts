// Another type, instrument or place is another holding: the transactions move to it.
import { uniq } from 'es-toolkit';
import type { Day } from '../calendar';
import { instrumentOf, isSecurity, isUsStock, usStockId } from '../market';
import { addAmounts, fixedToDecimal, toDecimal } from '../money';
import { put, remove, type Write } from '../record';
import { holdingIdOf, holdingKeyOf, holdingTypeFor } from './holding-keys';
import { holdingsNamedBy, positionsOf, type PortfolioBook, type Position } from './positions';
import type { Holding, HoldingKey, Transaction } from './records';
import { heldOvernight } from './replay';
import { averageOf } from './steps';
import { afterSplit } from './transaction-kinds';
import { holdingAt } from './writes';

/** By transaction id. `null` deletes it. */
type Amendments = Map<string, Partial<Transaction> | null>;

const splitStepsOf = ({ steps }: Position) =>
  steps.filter(({ transaction }) => transaction.side === 'split');

const heldAnyOn = ({ steps }: Position, day: Day) =>
  heldOvernight(steps, day) > 0n || steps.some(({ transaction }) => transaction.date === day);

const areTwins = (a: Transaction, b: Transaction, held: bigint) =>
  a.date === b.date && !a.appliesTo && !b.appliesTo && afterSplit(held, a) === afterSplit(held, b);

/**
 * What keeps two histories true as one. A split that both recorded stays once, and one that only
 * one of them recorded goes on covering only that one's units.
 */
function amendForMerge(
  book: PortfolioBook,
  moved: Position,
  kept: Position,
  amendments: Amendments
) {
  for (const [own, other] of [
    [moved, kept],
    [kept, moved],
  ] as const) {
    // Each holding had its own share of an action, which must not pass for a repeat of the other's.
    for (const found of book.Transaction) {
      if (!found.actionId || found.holdingId !== own.holding.id) continue;
      const counts = own.steps.some(({ transaction }) => transaction === found);
      amendments.set(found.id, counts ? { actionId: undefined } : null);
    }
    for (const { transaction, quantity, change } of splitStepsOf(own)) {
      const held = quantity - change;
      if (splitStepsOf(other).some((step) => areTwins(step.transaction, transaction, held))) {
        if (own === moved) amendments.set(transaction.id, null);
      } else if (heldAnyOn(other, transaction.date)) {
        const { appliesTo = toDecimal(fixedToDecimal(held > 0n ? held : 0n)) } = transaction;
        amendments.set(transaction.id, { actionId: undefined, appliesTo });
      }
    }
  }
}

/** A new code is the new code of every holding that the units have moved between. */
function movesFor(positions: readonly Position[], holding: Holding, key: HoldingKey) {
  const { instrumentId } = key;
  const linked = positions
    .filter((other) => other.holding.id !== holding.id && other.linked.includes(holding.id))
    .map(({ holding: from }) => ({
      from,
      to: { ...from, instrumentId, type: holdingTypeFor(instrumentId, from.type) },
    }));
  return [{ from: holding, to: key }, ...linked].filter(
    ({ from, to }) => holdingIdOf(to) !== from.id
  );
}

export function planHoldingChange(book: PortfolioBook, holding: Holding, key: HoldingKey): Write[] {
  const positions = positionsOf(book);
  const positionOf = (id: string) => positions.find((position) => position.holding.id === id);
  const moves = movesFor(positions, positionOf(holding.id)?.holding ?? holding, key);
  const amendments: Amendments = new Map();

  const holdingWrites = moves.flatMap(({ from, to }) => {
    const [moved, kept] = [positionOf(from.id), positionOf(holdingIdOf(to))];
    if (moved && kept) amendForMerge(book, moved, kept, amendments);
    const carried = to.instrumentId === from.instrumentId ? from : { createdAt: from.createdAt };
    return [remove('Holding', from.id), ...(kept ? [] : [put('Holding', holdingAt(to, carried))])];
  });

  const newIds = new Map(moves.map(({ from, to }) => [from.id, holdingIdOf(to)]));
  const isTouched = (one: Transaction) =>
    amendments.has(one.id) || holdingsNamedBy(one).some((id) => newIds.has(id));
  const transactionWrites = book.Transaction.filter(isTouched).map((transaction) => {
    const named = holdingsNamedBy(transaction).map((id) => newIds.get(id) ?? id);
    const [holdingId = '', toHoldingId] = named;
    const amendment = amendments.get(transaction.id);
    return amendment === null || uniq(named).length < named.length
      ? remove('Transaction', transaction.id)
      : put('Transaction', { ...transaction, ...amendment, holdingId, toHoldingId });
  });
  return [...holdingWrites, ...transactionWrites];
}

/** What the change would make of two holdings, when it merges them. */
export function previewMerge(positions: readonly Position[], holding: Holding, key: HoldingKey) {
  const [moved, kept] = [holding.id, holdingIdOf(key)].map((id) =>
    positions.find((position) => position.holding.id === id)
  );
  if (!moved || !kept || moved === kept) return undefined;
  const together = moved.quantity + kept.quantity;
  return {
    moved: fixedToDecimal(moved.quantity),
    kept: fixedToDecimal(kept.quantity),
    together: fixedToDecimal(together),
    average: averageOf(addAmounts(moved.cost, kept.cost), together)[kept.currency],
    currency: kept.currency,
  };
}

/** The US stock that a Turkish stock or fund would be, when it was only ever bought in dollars. */
export function usListingOf({ holding, steps }: Position): HoldingKey | undefined {
  const { instrumentId, bank } = holding;
  if (!isSecurity(instrumentId) || isUsStock(instrumentId)) return undefined;
  const paidIn = steps.flatMap(({ transaction: { side, currency } }) =>
    side === 'buy' ? currency : []
  );
  if (uniq(paidIn).join() !== 'USD') return undefined;
  return { ...holdingKeyOf(usStockId(instrumentOf(instrumentId).symbol)), bank };
}
