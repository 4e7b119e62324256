import { dailyClosesSchema, MAX_BATCH_IDS } from '@kesedar/core/api';
import type { Day } from '@kesedar/core/calendar';
import { mergeCloses, topUpFor, type ClosesNeed, type KeptCloses } from '@kesedar/core/market';
import { queryOptions } from '@tanstack/react-query';
import { chunk, isEqual, limitAsync } from 'es-toolkit';
import { api } from '~/shared/api';
import { cachedQuery } from '~/shared/db';
import { queryClient } from '~/shared/lib';
import { retryParams } from './retry';

type Store = Record<string, KeptCloses>;

/** Gives the same store when the server had nothing new, so that nothing is saved or drawn again. */
async function toppedUp(store: Store, needs: readonly ClosesNeed[], through: Day) {
  const news: Store = {};
  for (const batch of chunk(needs, MAX_BATCH_IDS)) {
    const series = batch.map((need) => topUpFor(need, store[need.instrumentId]));
    const { data } = await api.post<unknown>('/closes', { series }, { params: retryParams() });
    for (const reply of dailyClosesSchema.array().parse(data)) {
      const id = reply.instrumentId;
      const asked = series.find(({ instrumentId }) => instrumentId === id);
      const merged = asked && mergeCloses(store[id], reply, { from: asked.from, through });
      if (merged && !isEqual(merged, store[id])) news[id] = merged;
    }
  }
  return Object.keys(news).length > 0 ? { ...store, ...news } : store;
}

/** Every close that the device has. Fetching it tops up those that are needed. */
export const closesQuery = (needs: readonly ClosesNeed[], through: Day) =>
  queryOptions({
    ...cachedQuery<Store>(['closes'], (store = {}) => toppedUp(store, needs, through)),
    gcTime: Infinity,
    structuralSharing: false,
  });

/** Top-ups take turns, since each builds on the store that the last one left. */
export const topUpCloses = limitAsync(
  (needs: readonly ClosesNeed[], through: Day) =>
    queryClient.fetchQuery(closesQuery(needs, through)),
  1
);
