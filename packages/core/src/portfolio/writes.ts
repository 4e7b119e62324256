// What each change to the portfolio writes.
import { pick, uniq } from 'es-toolkit';
import type { Day } from '../calendar';
import type { Decimal, LiraRates } from '../money';
import { automatic, put, remove, repeatableId, type Write } from '../record';
import type { PortfolioBook } from './positions';
import type { Holding, HoldingKey, Transaction, TransactionTerms } from './records';

export const holdingIdOf = ({ type, instrumentId, bank }: HoldingKey) =>
  repeatableId('Holding', type, instrumentId, bank ?? '');

const transactionsOf = (book: PortfolioBook, holdingId: string) =>
  book.Transaction.filter((transaction) => transaction.holdingId === holdingId);

const byHand = (price: Decimal | undefined, now: number) =>
  price ? { price, at: new Date(now).toISOString() } : undefined;

const putHolding = (key: HoldingKey, rest: Pick<Holding, 'createdAt' | 'manualPrice'>) =>
  put('Holding', {
    ...rest,
    id: holdingIdOf(key),
    type: key.type,
    instrumentId: key.instrumentId,
    bank: key.bank || undefined,
  });

export interface NewTransaction {
  id: string;
  holding: HoldingKey;
  terms: TransactionTerms;
  /** A price set by hand, for an instrument with no quote. */
  currentPrice?: Decimal;
}

/** Adds transactions in the order given, after all earlier entries, and any holding they need. */
export function planTransactions(
  book: PortfolioBook,
  entries: readonly NewTransaction[],
  now: number
): Write[] {
  const createdAts = new Map(book.Holding.map(({ id, createdAt }) => [id, createdAt]));
  const firstOrder = book.Transaction.reduce((next, t) => Math.max(next, t.entryOrder + 1), now);
  return entries.flatMap(({ id, holding, terms, currentPrice }, index) => {
    const holdingId = holdingIdOf(holding);
    const write = put('Transaction', { ...terms, id, holdingId, entryOrder: firstOrder + index });
    if (createdAts.has(holdingId) && !currentPrice) return write;
    const createdAt = createdAts.get(holdingId) ?? new Date(now).toISOString();
    createdAts.set(holdingId, createdAt);
    return [putHolding(holding, { createdAt, manualPrice: byHand(currentPrice, now) }), write];
  });
}

/** It keeps its place in its day, and the marks that stop its document from adding it again. */
export const planTransactionEdit = (transaction: Transaction, terms: TransactionTerms) =>
  put('Transaction', {
    ...terms,
    ...pick(transaction, ['id', 'holdingId', 'entryOrder', 'importBatchId', 'fingerprint']),
  });

export const planHoldingRemoval = (book: PortfolioBook, holdingId: string): Write[] => [
  remove('Holding', holdingId),
  ...transactionsOf(book, holdingId).map(({ id }) => remove('Transaction', id)),
];

/** Another type, instrument or bank is another holding: the transactions move to it. */
export function planHoldingChange(book: PortfolioBook, holding: Holding, key: HoldingKey): Write[] {
  const holdingId = holdingIdOf(key);
  if (holdingId === holding.id) return [];
  const manualPrice = key.instrumentId === holding.instrumentId ? holding.manualPrice : undefined;
  const exists = book.Holding.some(({ id }) => id === holdingId);
  return [
    remove('Holding', holding.id),
    ...(exists ? [] : [putHolding(key, { createdAt: holding.createdAt, manualPrice })]),
    ...transactionsOf(book, holding.id).map((moved) => put('Transaction', { ...moved, holdingId })),
  ];
}

/** No price clears the one set by hand. */
export const planManualPrice = (holding: Holding, price: Decimal | undefined, now: number) =>
  put('Holding', {
    ...holding,
    manualPrice: byHand(price, now),
  });

export const hasPendingRates = ({ side, usdTry, eurTry }: TransactionTerms) =>
  side !== 'split' && !(usdTry && eurTry);

export const pendingRateDays = (transactions: readonly Transaction[]) =>
  uniq(transactions.filter(hasPendingRates).map(({ date }) => date)).sort();

/** A rate the user typed stays. */
export const planRateFill = (
  transactions: readonly Transaction[],
  ratesByDay: ReadonlyMap<Day, Required<LiraRates>>
): Write[] =>
  transactions.filter(hasPendingRates).flatMap((transaction) => {
    const rates = ratesByDay.get(transaction.date);
    if (!rates) return [];
    const { usdTry = rates.usdTry, eurTry = rates.eurTry } = transaction;
    return automatic(put('Transaction', { ...transaction, usdTry, eurTry }));
  });
