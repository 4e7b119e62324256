import type { HistoryRange, PricePoint } from '@kesedar/core/api';
import type { Day } from '@kesedar/core/calendar';
import { closesOf, joinHistories } from '@kesedar/core/market';
import { toDecimal } from '@kesedar/core/money';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useToday } from '~/shared/lib';
import { fetchDayRates, historyQuery, inflationQuery } from '../api/past';
import { useIsStale, useQuotes } from './useQuotes';

const isFirstTry = ({ isPending, failureCount }: UseQueryResult) => isPending && failureCount === 0;

function combine(results: UseQueryResult<PricePoint[]>[]) {
  const closes = new Map<string, readonly PricePoint[]>();
  for (const { data = [] } of results) {
    const id = data[0]?.instrumentId;
    if (id) closes.set(id, joinHistories(closes.get(id) ?? [], data));
  }
  return {
    closes,
    loading: results.some(isFirstTry),
    current: results.every(({ isSuccess, isStale }) => isSuccess && !isStale),
    failed: results.every(({ isLoadingError }) => isLoadingError),
  };
}

/** Each instrument's closes, joined from `ranges`, which run from the coarsest to the finest. */
export const useCloses = (ids: readonly string[], ranges: readonly HistoryRange[]) =>
  useQueries({
    queries: ids.flatMap((id) => ranges.map((range) => historyQuery(id, range))),
    combine,
  });

/** Closes of the last five years. Beyond the first, a day may get one from a few days before. */
export function usePastPrices(id: string) {
  const { closes, loading } = useCloses([id], ['5Y', '1Y']);
  const points = closes.get(id);
  return { loading, priceOn: useMemo(() => closesOf(points ?? []), [points]) };
}

/** The close of one past day. */
export function usePriceOn(id: string, day: Day) {
  const past = day < useToday() && day !== '';
  const { data } = useQuery({ ...historyQuery(id, '1W', day), enabled: past });
  return data && closesOf(data)(day);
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
