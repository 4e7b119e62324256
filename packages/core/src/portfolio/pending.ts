// What could not be had when a transaction was saved, and is filled in once it can.
import { uniq } from 'es-toolkit';
import type { Day } from '../calendar';
import type { LiraRates } from '../money';
import { automatic, put, type Write } from '../record';
import type { DayValue, HeldOnDay } from './day-values';
import { unitCurrencyOf } from './holding-kinds';
import type { PortfolioBook, Position } from './positions';
import type { Transaction, TransactionTerms } from './records';
import { countedOn, hasPendingValue, kindOf, transactionRulesOf } from './transaction-kinds';

/** The rates wait for a pending value, which decides the day that they are taken from. */
export const hasPendingRates = (terms: TransactionTerms) =>
  !(terms.usdTry && terms.eurTry) &&
  transactionRulesOf(terms).flow !== 'none' &&
  !hasPendingValue(terms);

export const pendingRateDays = (transactions: readonly Transaction[]) =>
  uniq(transactions.filter(hasPendingRates).map(countedOn)).sort();

/** A rate the user typed stays. */
export const planRateFill = (
  transactions: readonly Transaction[],
  ratesByDay: ReadonlyMap<Day, Required<LiraRates>>
): Write[] =>
  transactions.filter(hasPendingRates).flatMap((transaction) => {
    const rates = ratesByDay.get(countedOn(transaction));
    if (!rates) return [];
    const { usdTry = rates.usdTry, eurTry = rates.eurTry } = transaction;
    return automatic(put('Transaction', { ...transaction, usdTry, eurTry }));
  });

interface Unvalued extends HeldOnDay {
  transaction: Transaction;
}

type ValueOn = (holding: HeldOnDay['holding'], day: Day) => DayValue | undefined;

/** Those of the transactions whose value is known, with it. */
const valued = (unvalued: readonly Unvalued[], valueOn: ValueOn) =>
  unvalued.flatMap(({ holding, day, transaction }): Transaction | [] => {
    const value = valueOn(holding, day);
    if (!value) return [];
    return {
      ...transaction,
      unitPrice: value.bid,
      total: undefined,
      currency: unitCurrencyOf(holding),
      ...(value.day > day && { valuedOn: value.day, usdTry: undefined, eurTry: undefined }),
    };
  });

export const pendingValuesIn = (book: PortfolioBook): Unvalued[] =>
  book.Transaction.filter(hasPendingValue).flatMap((transaction) => {
    const holding = book.Holding.find(({ id }) => id === transaction.holdingId);
    return holding ? { holding, day: transaction.date, transaction } : [];
  });

export const planValueFill = (book: PortfolioBook, valueOn: ValueOn): Write[] =>
  valued(pendingValuesIn(book), valueOn).map((one) => automatic(put('Transaction', one)));

export const freeGiftsIn = (positions: readonly Position[]): Unvalued[] =>
  positions.flatMap(({ holding, steps }) =>
    steps
      .filter(({ transaction }) => kindOf(transaction) === 'freeGift')
      .map(({ transaction }) => ({ holding, day: transaction.date, transaction }))
  );

/** The user accepts the day's value for gifts that cost nothing. */
export const planGiftValues = (gifts: readonly Unvalued[], valueOn: ValueOn): Write[] =>
  valued(gifts, valueOn).map((gift) => put('Transaction', { ...gift, side: 'gift' }));
