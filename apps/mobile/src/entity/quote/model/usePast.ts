import { addDays, type Day } from '@kesedar/core/calendar';
import { closeOn } from '@kesedar/core/market';
import { toDecimal } from '@kesedar/core/money';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useToday } from '~/shared/lib';
import { fetchDayRates, inflationQuery } from '../api/past';
import { useDailyCloses } from './useDailyCloses';
import { useIsStale, useQuotes } from './useQuotes';

const isFirstTry = ({ isPending, failureCount }: UseQueryResult) => isPending && failureCount === 0;

/** Closes of the last five years. */
export function usePastPrices(instrumentId: string) {
  const { closes, loading } = useDailyCloses([
    { instrumentId, from: addDays(useToday(), -5 * 366) },
  ]);
  return { loading, priceOn: (day: Day) => closeOn(closes.get(instrumentId), day) };
}

/** The close of one past day. */
export function usePriceOn(instrumentId: string, day: Day) {
  const { closes } = useDailyCloses(day === '' ? [] : [{ instrumentId, from: day }]);
  return closeOn(closes.get(instrumentId), day);
}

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
