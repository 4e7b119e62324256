import { MINUTE_MS } from '@kesedar/core/calendar';
import { pendingRateDays, planRateFill } from '@kesedar/core/portfolio';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchDayRates, useDayRates } from '~/entity/quote';
import { commit, useRecords } from '~/shared/db';
import { useToday } from '~/shared/lib';

/** Fills in the rates of transactions saved without them, as soon as they can be had. */
export function PendingRatesRunner() {
  const transactions = useRecords('Transaction');
  const days = useMemo(() => pendingRateDays(transactions), [transactions]);
  const today = useToday();
  const live = useDayRates(today);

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
