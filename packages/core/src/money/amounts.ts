import type { Currency } from './currency';
import type { Decimal } from './decimal';
import { fixedToDecimal, ONE, parseFixed, type Fixed } from './fixed';

export type PerCurrency<Value> = Readonly<Record<Currency, Value>>;

/** `null` is unknown, and whatever is computed from an unknown is unknown too. */
export type Amount = Fixed | null;

/** One sum of money, in each display currency. */
export type Amounts = PerCurrency<Amount>;

export const perCurrency = <Value>(valueIn: (currency: Currency) => Value): PerCurrency<Value> => ({
  TRY: valueIn('TRY'),
  USD: valueIn('USD'),
  EUR: valueIn('EUR'),
});

export const NOTHING: Amounts = perCurrency(() => 0n);
export const UNKNOWN: Amounts = perCurrency(() => null);

export const addOrUnknown = (a: Amount, b: Amount) => (a === null || b === null ? null : a + b);
const subtractOrUnknown = (a: Amount, b: Amount) => (a === null || b === null ? null : a - b);

// These and `convert` run for every transaction replayed, where a closure costs more than the sum.
const pairwise =
  (combine: typeof addOrUnknown) =>
  (a: Amounts, b: Amounts): Amounts => ({
    TRY: combine(a.TRY, b.TRY),
    USD: combine(a.USD, b.USD),
    EUR: combine(a.EUR, b.EUR),
  });
export const addAmounts = pairwise(addOrUnknown);
export const subtractAmounts = pairwise(subtractOrUnknown);
export const sumAmounts = (amounts: readonly Amounts[]) => amounts.reduce(addAmounts, NOTHING);

export const amountToDecimal = (amount: Amount) =>
  amount === null ? null : fixedToDecimal(amount);

export interface LiraRates {
  usdTry?: Decimal;
  eurTry?: Decimal;
}

/** What one unit of each currency is worth in lira. */
export const ratesOf = ({ usdTry, eurTry }: LiraRates): Amounts => ({
  TRY: ONE,
  USD: usdTry ? parseFixed(usdTry) : null,
  EUR: eurTry ? parseFixed(eurTry) : null,
});

export function convert(amount: Fixed, from: Currency, rates: Amounts): Amounts {
  if (amount === 0n) return NOTHING;
  const fromRate = rates[from];
  const lira = fromRate && amount * fromRate;
  const { TRY, USD, EUR } = rates;
  return {
    TRY: from === 'TRY' ? amount : lira && TRY && lira / TRY,
    USD: from === 'USD' ? amount : lira && USD && lira / USD,
    EUR: from === 'EUR' ? amount : lira && EUR && lira / EUR,
  };
}
