import type { Payment, Records } from '../record';
import type { Card, CardSpend, CardStatement } from './records';

/** A card with all its records. */
export interface CardAccount {
  card: Card;
  spends: readonly CardSpend[];
  payments: readonly Payment[];
  printed: readonly CardStatement[];
}

export type CardBook = Records<'Card' | 'CardSpend' | 'CardStatement' | 'Payment'>;

export const cardAccount = (book: CardBook, card: Card): CardAccount => ({
  card,
  spends: book.CardSpend.filter((spend) => spend.cardId === card.id),
  payments: book.Payment.filter((payment) => payment.targetId === card.id),
  printed: book.CardStatement.filter((statement) => statement.cardId === card.id),
});
