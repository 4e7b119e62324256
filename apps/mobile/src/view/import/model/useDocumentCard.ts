import { cardsMatching } from '@kesedar/core/import';
import { useRecords } from '~/shared/db';
import type { Draft } from './draft';

/** The card that the user chose, or else the only one that has the document's number. */
export function useDocumentCard({ reading, card }: Draft) {
  const cards = useRecords('Card');
  const [match, rival] = cardsMatching(cards, reading);
  return cards.find(({ id }) => id === card?.id) ?? card ?? (rival ? undefined : match);
}
