import {
  dayRatesSchema,
  inflationPointSchema,
  MAX_BATCH_IDS,
  MAX_RATE_DATES,
  pricePointSchema,
  stockActionsSchema,
  type FetchState,
  type HistoryRange,
} from '@kesedar/core/api';
import { HOUR_MS, MINUTE_MS, type Day } from '@kesedar/core/calendar';
import { toDecimal } from '@kesedar/core/money';
import { queryOptions } from '@tanstack/react-query';
import { chunk, uniq } from 'es-toolkit';
import { errorCodeOf, getChecked } from '~/shared/api';
import { cachedQuery } from '~/shared/db';
import { retryParams } from './retry';

/** The server says it is busy while it fetches a history for the first time. */
const MOST_TRIES_WHILE_BUSY = 6;

export function historyQuery(instrumentId: string, range: HistoryRange) {
  const freshFor = range === '1D' ? 5 * MINUTE_MS : HOUR_MS;
  const load = () =>
    getChecked('/history', pricePointSchema.array(), {
      instrumentId,
      range,
      ...retryParams(),
    }).catch((error: unknown) => (errorCodeOf(error) === 'not_found' ? [] : Promise.reject(error)));
  return queryOptions({
    ...cachedQuery(['history', instrumentId, range], load),
    staleTime: freshFor,
    refetchInterval: freshFor,
    retry: (tries, error) => errorCodeOf(error) === 'busy' && tries < MOST_TRIES_WHILE_BUSY,
  });
}

const WAIT_MS = { pending: 3000, failed: MINUTE_MS, none: HOUR_MS, ready: HOUR_MS };

/** How long a reply about many instruments lasts. */
export const askAgainAfter = (last: { data?: { state: FetchState }[]; error: unknown }) =>
  last.error
    ? WAIT_MS.failed
    : Math.min(HOUR_MS, ...(last.data ?? []).map(({ state }) => WAIT_MS[state]));

/** The splits, rights issues and dividends of some stocks. */
export function stockActionsQuery(stockIds: readonly string[]) {
  const ids = uniq(stockIds).slice(0, MAX_BATCH_IDS).sort().join();
  return queryOptions({
    ...cachedQuery(['actions', ids], () =>
      getChecked('/actions', stockActionsSchema.array(), { ids })
    ),
    enabled: ids !== '',
    staleTime: HOUR_MS,
    refetchInterval: ({ state }) => askAgainAfter(state),
  });
}

/** The central bank's buying rates. A day with no known rate is left out. */
export async function fetchDayRates(days: readonly Day[]) {
  const replies = await Promise.all(
    chunk(days, MAX_RATE_DATES).map((dates) =>
      getChecked('/rates', dayRatesSchema.array(), { dates: dates.join() })
    )
  );
  return new Map(
    replies
      .flat()
      .map(({ date, rateDate, usdTry, eurTry }) => [
        date,
        { rateDate, usdTry: toDecimal(usdTry), eurTry: toDecimal(eurTry) },
      ])
  );
}

export const inflationQuery = queryOptions({
  ...cachedQuery(['inflation'], () => getChecked('/inflation', inflationPointSchema.array())),
  staleTime: HOUR_MS,
});
