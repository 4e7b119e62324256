// What each change to the portfolio writes.
import { memoize, pick } from 'es-toolkit';
import type { Decimal } from '../money';
import { put, remove, withFields, type FieldsOf, type Write } from '../record';
import { holdingIdOf } from './holding-keys';
import { holdingsNamedBy, type PortfolioBook } from './positions';
import type { Holding, HoldingKey, Transaction, TransactionTerms } from './records';

const byHand = (price: Decimal | undefined, now: number) =>
  price ? { price, at: new Date(now).toISOString() } : undefined;

/** The record of the holding with that key. */
export const holdingAt = (key: HoldingKey, rest: Omit<FieldsOf<'Holding'>, keyof HoldingKey>) => ({
  ...rest,
  id: holdingIdOf(key),
  type: key.type,
  instrumentId: key.instrumentId,
  bank: key.bank || undefined,
  serial: key.serial || undefined,
});

export interface NewTransaction {
  id: string;
  holding: HoldingKey;
  terms: TransactionTerms;
  /** The holding that a transfer's `toHoldingId` names. */
  destination?: HoldingKey;
  /** A price set by hand, for an instrument with no quote. */
  currentPrice?: Decimal;
}

/** The holdings that entries need. One that has lost all its transactions starts afresh. */
export function planHoldings(
  book: PortfolioBook,
  entries: readonly Omit<NewTransaction, 'id' | 'terms'>[],
  now: number
): Write[] {
  const inUse = new Set(book.Transaction.flatMap(holdingsNamedBy));
  const held = new Map(book.Holding.filter(({ id }) => inUse.has(id)).map((one) => [one.id, one]));
  const written = new Map<string, ReturnType<typeof holdingAt>>();
  const idOf = memoize(holdingIdOf);
  function need(key: HoldingKey, price?: Decimal) {
    const id = idOf(key);
    const known = written.get(id) ?? held.get(id);
    if (known && !price) return;
    const createdAt = new Date(now).toISOString();
    written.set(id, holdingAt(key, { createdAt, ...known, manualPrice: byHand(price, now) }));
  }
  for (const { holding, destination, currentPrice } of entries) {
    need(holding, currentPrice);
    if (destination) need(destination);
  }
  return [...written.values()].map((holding) => put('Holding', holding));
}

/** Adds transactions in the order given, after all earlier entries, and any holding they need. */
export function planTransactions(
  book: PortfolioBook,
  entries: readonly NewTransaction[],
  now: number
): Write[] {
  const first = book.Transaction.reduce((next, t) => Math.max(next, t.entryOrder + 1), now);
  const idOf = memoize(holdingIdOf);
  return planHoldings(book, entries, now).concat(
    entries.map(({ id, holding, terms }, index) =>
      put(
        'Transaction',
        withFields(terms, { id, holdingId: idOf(holding), entryOrder: first + index })
      )
    )
  );
}

/** It keeps its place in its day, and the marks that stop its source from adding it again. */
export const planTransactionEdit = (transaction: Transaction, terms: TransactionTerms) =>
  put('Transaction', {
    ...terms,
    ...pick(transaction, ['id', 'holdingId', 'entryOrder', 'appliesTo']),
    ...pick(transaction, ['importBatchId', 'fingerprint', 'actionId']),
  });

/** Its transfers go too, whichever way they ran. */
export const planHoldingRemoval = (book: PortfolioBook, holdingId: string): Write[] => [
  remove('Holding', holdingId),
  ...book.Transaction.filter((one) => holdingsNamedBy(one).includes(holdingId)).map(({ id }) =>
    remove('Transaction', id)
  ),
];

/** No price clears the one set by hand. */
export const planManualPrice = (holding: Holding, price: Decimal | undefined, now: number) =>
  put('Holding', { ...holding, manualPrice: byHand(price, now) });
