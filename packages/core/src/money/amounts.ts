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

export const addAmounts = (a: Amounts, b: Amounts) => perCurrency((c) => addOrUnknown(a[c], b[c]));
export const subtractAmounts = (a: Amounts, b: Amounts) =>
  perCurrency((c) => subtractOrUnknown(a[c], b[c]));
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
  return perCurrency((to) => {
    const toRate = rates[to];
    return to === from ? amount : lira && toRate && lira / toRate;
  });
}
