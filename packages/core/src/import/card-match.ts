import { clamp, compact } from 'es-toolkit';
import { dayOfMonth, daysBetween } from '../calendar';
import type { Card } from '../card';
import type { Reading } from '../document';
import { toKurus } from '../money';

export const numbersOf = ({ last4, otherLast4 }: Pick<Reading, 'last4' | 'otherLast4'>) =>
  compact([last4, ...otherLast4]);

/** The cards that carry the document's own number, or failing that one of its further numbers. */
export function cardsMatching(cards: readonly Card[], reading: Reading) {
  const carrying = (number: string) => cards.filter((card) => numbersOf(card).includes(number));
  return (
    numbersOf(reading)
      .map(carrying)
      .find((found) => found.length > 0) ?? []
  );
}

/** As much of a new card as the document tells. */
export function cardDescribedBy({
  bank,
  last4,
  fields: { limit, cutDate, dueDate },
}: Reading): Partial<Card> {
  return {
    name: bank,
    bank,
    last4,
    limit: limit ? toKurus(limit) : undefined,
    cutDay: cutDate ? Math.min(dayOfMonth(cutDate), 28) : undefined,
    dueOffsetDays: cutDate && dueDate ? clamp(daysBetween(cutDate, dueDate), 1, 30) : undefined,
  };
}
