import { MINUTE_MS } from '@kesedar/core/calendar';
import {
  pendingRateDays,
  pendingValuesIn,
  planRateFill,
  planValueFill,
} from '@kesedar/core/portfolio';
import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { fetchDayRates, useDayRates } from '~/entity/quote';
import { commit, useRecords } from '~/shared/db';
import { useToday } from '~/shared/lib';
import { useDayValues } from '../../model/useDayValues';

function usePendingValues() {
  const Holding = useRecords('Holding');
  const Transaction = useRecords('Transaction');
  const pending = useMemo(() => pendingValuesIn({ Holding, Transaction }), [Holding, Transaction]);
  const { valueOn } = useDayValues(pending);
  useEffect(() => {
    // A failed write is tried again with the next prices.
    if (pending.some(({ holding, day }) => valueOn(holding, day)))
      commit((book) => planValueFill(book, valueOn)).catch(noop);
  }, [pending, valueOn]);
}

/** Fills in the rates and day's values of transactions saved without them, as soon as they can be had. */
export function PendingRatesRunner() {
  const transactions = useRecords('Transaction');
  const days = useMemo(() => pendingRateDays(transactions), [transactions]);
  const today = useToday();
  const live = useDayRates(today);
  usePendingValues();

  useQuery({
    queryKey: ['pending-rates', days, today, live],
    enabled: days.length > 0,
    gcTime: 0,
    refetchInterval: MINUTE_MS,
    queryFn: async () => {
      const past = await fetchDayRates(days.filter((day) => day < today));
      const rates = new Map([...past, ...(live ? [[today, live] as const] : [])]);
      return (await commit((book) => planRateFill(book.Transaction, rates))).length;
    },
  });
  return null;
}
