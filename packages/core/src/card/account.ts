import type { Payment, Records } from '../record';
import type { Card, CardSpend, CardStatement } from './records';

export type ForeignCurrency = NonNullable<CardSpend['currency']>;

export const FOREIGN_CURRENCIES: readonly ForeignCurrency[] = ['USD', 'EUR'];

/** A card with its records in one currency. A bank bills each currency apart. */
export interface CardAccount {
  card: Card;
  /** Absent for lira. */
  currency?: ForeignCurrency;
  spends: readonly CardSpend[];
  payments: readonly Payment[];
  printed: readonly CardStatement[];
  /** On a foreign balance, the lira statements. Their dates hold where it has none of its own. */
  printedInLira?: readonly CardStatement[];
}

export type CardBook = Records<'Card' | 'CardSpend' | 'CardStatement' | 'Payment'>;

export function cardAccount(book: CardBook, card: Card, currency?: ForeignCurrency): CardAccount {
  const isOwn = (record: CardSpend | CardStatement) =>
    record.cardId === card.id && record.currency === currency;
  return {
    card,
    currency,
    spends: book.CardSpend.filter(isOwn),
    payments: book.Payment.filter(
      (paid) => paid.targetId === card.id && paid.currency === currency
    ),
    printed: book.CardStatement.filter(isOwn),
  };
}

export const hasRecords = ({ spends, payments, printed }: CardAccount) =>
  spends.length + payments.length + printed.length > 0;
