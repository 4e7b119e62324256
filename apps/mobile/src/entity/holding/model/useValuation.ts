import { positionsOf, valuePortfolio } from '@kesedar/core/portfolio';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useQuotes } from '~/entity/quote';
import { useRecords } from '~/shared/db';
import { useToday } from '~/shared/lib';

export function usePositions() {
  const Holding = useRecords('Holding');
  const Transaction = useRecords('Transaction');
  return useMemo(() => positionsOf({ Holding, Transaction }), [Holding, Transaction]);
}

/** The whole portfolio at live prices, in all three currencies. */
export function useValuation() {
  const positions = usePositions();
  const quotes = useQuotes();
  const today = useToday();
  return useMemo(() => valuePortfolio(positions, { quotes, today }), [positions, quotes, today]);
}

/** The holding that the address names, unless it has been deleted. */
export function useRoutedHolding() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { holdings, rates } = useValuation();
  return { valued: holdings.find(({ holding }) => holding.id === id), holdings, rates };
}
