import { differenceBy } from 'es-toolkit';
import type { Book } from '../book';
import { put, type Write } from '../record';

/**
 * Another device may delete or move a holding without having seen all of its transactions.
 * Writing the holding again keeps the rest in the portfolio.
 */
export const holdingsToKeep = (before: Book, merged: Book): Write[] =>
  differenceBy(before.Holding, merged.Holding, ({ id }) => id)
    .filter(({ id }) => merged.Transaction.some(({ holdingId }) => holdingId === id))
    .map((holding) => put('Holding', holding));
