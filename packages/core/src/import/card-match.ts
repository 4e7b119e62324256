import { compact } from 'es-toolkit';
import { cuttingLike, cycleOfDates, type Card, type CardCycle } from '../card';
import type { Reading, ReadingFields } from '../document';
import { toKurus } from '../money';
import { repeatableId } from '../record';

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

/** As much of a card's cycle as a statement's dates tell. */
export const cycleOf = ({
  cutDate,
  dueDate,
  nextCutDate,
}: Pick<ReadingFields, 'cutDate' | 'dueDate' | 'nextCutDate'>): Partial<CardCycle> => ({
  ...(cutDate && cuttingLike(cutDate, nextCutDate)),
  ...(cutDate && dueDate && cycleOfDates({ cutDate, dueDate, nextCutDate })),
});

/** As much of a new card as the document tells. */
export const cardDescribedBy = ({ bank, last4, fields }: Reading): Partial<Card> => ({
  ...cycleOf(fields),
  name: bank,
  bank,
  last4,
  limit: fields.limit ? toKurus(fields.limit) : undefined,
});

/** Two devices that each make a card from its statement must make the same one. */
export function importedCardId(cards: readonly Card[], last4: string) {
  let id = repeatableId('Card', last4);
  while (cards.some((card) => card.id === id)) id = repeatableId(id);
  return id;
}
