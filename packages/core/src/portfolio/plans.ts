// What each change to the portfolio writes.
import { uniq } from 'es-toolkit';
import type { Day } from '../calendar';
import type { Decimal } from '../money';
import { put, remove, repeatableId, type Write } from '../record';
import type { LiraRates } from './amounts';
import type { PortfolioBook } from './positions';
import type { Holding, HoldingKey, Transaction, TransactionTerms } from './records';

export const holdingIdOf = ({ type, instrumentId, bank }: HoldingKey) =>
  repeatableId('Holding', type, instrumentId, bank ?? '');

export const transactionsOf = (book: PortfolioBook, holdingId: string) =>
  book.Transaction.filter((transaction) => transaction.holdingId === holdingId);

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
}

/** Adds transactions in the order given, after all earlier entries, and any holding they need. */
export function planTransactions(
  book: PortfolioBook,
  entries: readonly NewTransaction[],
  now: number
): Write[] {
  const existing = new Set(book.Holding.map((holding) => holding.id));
  const firstOrder = book.Transaction.reduce((next, t) => Math.max(next, t.entryOrder + 1), now);
  return entries.flatMap(({ id, holding, terms }, index) => {
    const holdingId = holdingIdOf(holding);
    const write = put('Transaction', { ...terms, id, holdingId, entryOrder: firstOrder + index });
    if (existing.has(holdingId)) return write;
    existing.add(holdingId);
    return [putHolding(holding, { createdAt: new Date(now).toISOString() }), write];
  });
}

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
    manualPrice: price ? { price, at: new Date(now).toISOString() } : undefined,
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
    return put('Transaction', { ...transaction, usdTry, eurTry });
  });
