import type { Day } from '@kesedar/core/calendar';
import { closeOn } from '@kesedar/core/market';
import { toDecimal } from '@kesedar/core/money';
import {
  chartedIdOf,
  closesNeededFor,
  dayValueOf,
  type HeldOnDay,
  type HoldingKey,
} from '@kesedar/core/portfolio';
import { useCallback } from 'react';
import { digitsOf, useDailyCloses, useQuotes } from '~/entity/quote';
import { useServerNow, useToday } from '~/shared/lib';

/** Past prices of holdings, from the days named on. */
export function useDayValues(wanted: readonly HeldOnDay[]) {
  const quotes = useQuotes();
  const today = useToday();
  const now = useServerNow();
  const { closes, loading } = useDailyCloses(closesNeededFor(wanted, quotes));
  return {
    loading,
    closes,
    /** What a unit was worth to its holder. */
    valueOn: useCallback(
      (holding: HeldOnDay['holding'], day: Day) =>
        dayValueOf(holding, day, { quotes, closes, today, now }),
      [quotes, closes, today, now]
    ),
    /** The close as its market writes it. Forms propose it and insights compare with it. */
    closeOf(holding: HoldingKey, day: Day) {
      const close = closeOn(closes.get(chartedIdOf(holding, quotes)), day);
      return close && toDecimal(close, digitsOf(holding.instrumentId).decimals);
    },
  };
}
