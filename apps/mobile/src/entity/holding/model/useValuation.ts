import type { Book } from '@kesedar/core/book';
import type { Day } from '@kesedar/core/calendar';
import {
  gapsIn,
  positionsOf,
  valuePortfolio,
  type Position,
  type ValuedHolding,
} from '@kesedar/core/portfolio';
import { useLocalSearchParams } from 'expo-router';
import memoizeOne from 'memoize-one';
import { useAwaitingQuote, useQuotes } from '~/entity/quote';
import { useRecords } from '~/shared/db';
import { useToday } from '~/shared/lib';

// Computed once for each change, however many screens are mounted.
const lastPositions = memoizeOne((Holding: Book['Holding'], Transaction: Book['Transaction']) =>
  positionsOf({ Holding, Transaction })
);
const lastValuation = memoizeOne(
  (positions: Position[], quotes: ReturnType<typeof useQuotes>, today: Day) =>
    valuePortfolio(positions, { quotes, today })
);

export const usePositions = () => lastPositions(useRecords('Holding'), useRecords('Transaction'));

/** The whole portfolio at live prices, in all three currencies. */
export const useValuation = () => lastValuation(usePositions(), useQuotes(), useToday());

/** Whether a price that these holdings lack may still be on its way. */
export const useAwaitingPrices = (holdings: readonly ValuedHolding[]) =>
  useAwaitingQuote(...gapsIn(holdings, 'TRY').unpriced.map(({ holding }) => holding.instrumentId));

/** The holding that the address names, unless it has been deleted. */
export function useRoutedHolding() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { holdings, rates } = useValuation();
  return { valued: holdings.find(({ holding }) => holding.id === id), holdings, rates };
}
