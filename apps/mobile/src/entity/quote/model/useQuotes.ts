import type { Quote } from '@kesedar/core/api';
import { isSecurity, isStale } from '@kesedar/core/market';
import { maxBy } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import { useEffect } from 'react';
import { useFormat } from '~/shared/format';
import {
  queryClient,
  queryReader,
  serverTime,
  useClock,
  useIsOnline,
  useToday,
} from '~/shared/lib';
import { quotesQuery, watchLists } from '../api/quotes';
import { indexedBy } from './indexedBy';

/** Lets typing settle before its results are priced. */
const ASK_AFTER_MS = 200;
/** A screen that is returned to slides in first, and then takes the new prices. */
export const CATCH_UP_MS = 250;

const byInstrument = indexedBy(({ instrumentId }: Quote) => instrumentId);

const newestTime = memoizeOne(
  (quotes: readonly Quote[] | undefined) => maxBy(quotes ?? [], ({ at }) => Date.parse(at))?.at
);

/** Only QuoteRunner polls. Everything else reads what it last got. */
const useKnownQuotes = queryReader(quotesQuery.queryKey, CATCH_UP_MS);

function useKeptFresh(instrumentIds: readonly string[]) {
  const ids = instrumentIds.filter(isSecurity);
  const watched = ids.join();
  const unaskedAt = useKnownQuotes(({ data, dataUpdatedAt = 0 }) =>
    ids.every((id) => data?.asked.includes(id)) ? undefined : dataUpdatedAt
  );

  useEffect(() => {
    if (!watched) return undefined;
    const list = watched.split(',');
    watchLists.add(list);
    const ask = () => queryClient.prefetchQuery(quotesQuery);
    const timer = unaskedAt === undefined ? undefined : setTimeout(ask, ASK_AFTER_MS);
    return () => {
      watchLists.delete(list);
      clearTimeout(timer);
    };
  }, [watched, unaskedAt]);
}

/** Every known quote. The stocks and funds in `onScreen` are kept fresh while this is mounted. */
export function useQuotes(onScreen: readonly string[] = []) {
  useKeptFresh(onScreen);
  return useKnownQuotes(({ data }) => byInstrument(data?.quotes));
}

export function useQuote(id: string) {
  useKeptFresh([id]);
  return useKnownQuotes(({ data }) => byInstrument(data?.quotes).get(id));
}

/** Whether the server has yet to be heard on any of these instruments. */
export const useAwaitingQuote = (...ids: string[]) =>
  useKnownQuotes(
    ({ data, status }) =>
      status !== 'error' && ids.some((id) => !data || (isSecurity(id) && !data.asked.includes(id)))
  );

export const useIsStale = (confirmedAt: string | undefined) =>
  useClock((now) => confirmedAt !== undefined && isStale(confirmedAt, now), serverTime);

/** When the newest price was confirmed, and whether prices are still arriving. */
export function usePriceStatus() {
  const status = useKnownQuotes((query) => query.status ?? 'pending');
  const at = useKnownQuotes(({ data }) => newestTime(data?.quotes));
  const format = useFormat();
  const today = useToday();
  const online = useIsOnline();
  const stale = useIsStale(at);
  return {
    loading: status === 'pending',
    stale,
    live: at !== undefined && online && status !== 'error' && !stale,
    time: at && format.moment(at, today),
  };
}
