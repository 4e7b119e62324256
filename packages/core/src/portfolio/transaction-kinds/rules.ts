// What a kind of transaction has to say about itself, and the parts that kinds share.
import { z } from 'zod';
import { decimalField, optionalField } from '../../form';
import { billionthsIn, convert, multiply, parseFixed, type Fixed } from '../../money';
import { currencySchema } from '../../schema';
import type { Ledger } from '../ledger';
import type { Transaction, TransactionTerms } from '../records';

export interface TransactionRules {
  /** Whether it puts value into the portfolio, takes some out, or does neither. */
  flow: 'in' | 'out' | 'none';
  /** Its units count at what was paid for them, at their bid on the day, or at no stored price. */
  price: 'paid' | 'dayValue' | 'none';
  /** What must have been held for it to make sense on its date. */
  needs?: 'heldOvernight' | 'heldOnce' | 'runningTerm';
  /** Kinds of one family share a form, which switches between them. */
  family?: 'acquiring' | 'parting' | 'splitting';
  /** From the form's text to what is stored, apart from the date and the note. A launch needs none. */
  fields: () => z.ZodType<Omit<TransactionTerms, 'date'>>;
  /** Changes quantity and cost, and records the step with the cash that it moved. */
  apply: (transaction: Transaction, ledger: Ledger, ledgerOf: (id: string) => Ledger) => void;
}

const rateField = () => optionalField(decimalField({ max: 100_000 }));

export const ratedFields = () =>
  z.object({ currency: currencySchema, usdTry: rateField(), eurTry: rateField() });

export const unitsOf = ({ quantity = '0' }: TransactionTerms) => parseFixed(quantity);

/** The amount before fees, in the transaction's own currency. */
export const grossOf = (terms: TransactionTerms, units = unitsOf(terms)) =>
  terms.total === undefined
    ? multiply(units, parseFixed(terms.unitPrice ?? '0'))
    : parseFixed(terms.total);

export const feeOf = ({ fee }: TransactionTerms) => (fee ? parseFixed(fee) : 0n);

// Only the rates' ratios count, and dividing by a number that fits one word is much faster.
const rateOf = (rate: string | undefined) => (rate ? billionthsIn(Number(rate)) : null);
const LIRA_RATE = rateOf('1');

/** An amount in the transaction's currency, in each currency at the rates of its day. */
export const atDayRates = (amount: Fixed, terms: TransactionTerms) =>
  convert(amount, terms.currency, {
    TRY: LIRA_RATE,
    USD: rateOf(terms.usdTry),
    EUR: rateOf(terms.eurTry),
  });
