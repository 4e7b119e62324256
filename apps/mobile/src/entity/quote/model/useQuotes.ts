import type { Quote } from '@kesedar/core/api';
import { isSecurity, isStale } from '@kesedar/core/market';
import { useQuery } from '@tanstack/react-query';
import { maxBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useFormat } from '~/shared/format';
import { useIsOnline, useNow, useToday } from '~/shared/lib';
import { quotesQuery, watchLists } from '../api/quotes';
import { indexedBy } from './indexedBy';

/** Lets typing settle before its results are priced. */
const ASK_AFTER_MS = 200;

const byInstrument = indexedBy(({ instrumentId }: Quote) => instrumentId);

/** Only QuoteRunner polls. Everything else reads what it last got. */
const useKnownQuotes = () => useQuery({ ...quotesQuery, enabled: false });

/** Every known quote. The stocks and funds in `onScreen` are kept fresh while this is mounted. */
export function useQuotes(onScreen: readonly string[] = []) {
  const { data, dataUpdatedAt, refetch } = useKnownQuotes();
  const watched = onScreen.filter(isSecurity).join();

  useEffect(() => {
    if (!watched) return undefined;
    const ids = watched.split(',');
    watchLists.add(ids);
    const askIfNew = () =>
      ids.every((id) => data?.asked.includes(id)) || refetch({ cancelRefetch: false });
    const timer = setTimeout(askIfNew, ASK_AFTER_MS);
    return () => {
      watchLists.delete(ids);
      clearTimeout(timer);
    };
  }, [watched, data, dataUpdatedAt, refetch]);

  return byInstrument(data?.quotes);
}

export const useQuote = (id: string) => useQuotes([id]).get(id);

/** Whether the server has yet to be heard on an instrument. */
export function useAwaitingQuote(id: string) {
  const { data, isError } = useKnownQuotes();
  return !isError && (!data || (isSecurity(id) && !data.asked.includes(id)));
}

export function useIsStale(confirmedAt: string | undefined) {
  const now = useNow();
  return confirmedAt !== undefined && isStale(confirmedAt, now);
}

/** When the newest price was confirmed, and whether prices are still arriving. */
export function usePriceStatus() {
  const { data, isError, isPending } = useKnownQuotes();
  const format = useFormat();
  const today = useToday();
  const online = useIsOnline();
  const at = maxBy(data?.quotes ?? [], (quote) => Date.parse(quote.at))?.at;
  const stale = useIsStale(at);
  return {
    loading: isPending,
    stale,
    live: at !== undefined && online && !isError && !stale,
    time: at && format.moment(at, today),
  };
}
