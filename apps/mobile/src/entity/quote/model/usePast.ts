import type { Day } from '@kesedar/core/calendar';
import { toDecimal } from '@kesedar/core/money';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useToday } from '~/shared/lib';
import { fetchDayRates, inflationQuery } from '../api/past';
import { useIsStale, useQuotes } from './useQuotes';

const isFirstTry = ({ isPending, failureCount }: UseQueryResult) => isPending && failureCount === 0;

/** The live bids for today, and the central bank's rates for a past day. */
export function useDayRates(day: Day) {
  const isToday = day === useToday();
  const quotes = useQuotes();
  const [usd, eur] = [quotes.get('usd'), quotes.get('eur')];
  const stale = [useIsStale(usd?.at), useIsStale(eur?.at)].includes(true);
  const live = useMemo(
    () => usd && eur && { usdTry: toDecimal(usd.bid), eurTry: toDecimal(eur.bid) },
    [usd, eur]
  );
  const published = useQuery({
    queryKey: ['rates', day],
    queryFn: () => fetchDayRates([day]),
    enabled: day !== '' && !isToday,
  });
  // Kept bids may be days old, and a missing rate is never another day's.
  if (isToday) return stale ? undefined : live;
  return published.data?.get(day);
}

export function useInflation() {
  const result = useQuery(inflationQuery);
  return { loading: isFirstTry(result), index: result.data ?? [] };
}
