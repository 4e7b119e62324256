import { MINUTE_MS } from '@kesedar/core/calendar';
import { runSyncRound } from '@kesedar/core/sync';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useBook, useSetting } from '~/shared/db';
import { queryClient } from '~/shared/lib';
import { callAsUser } from '../api/callAsUser';
import { readOverruled } from './overruled';
import { forgetRefusals, readQueue } from './queue';
import { syncStoreOf } from './store';

/** A full page on a weak signal needs longer than other calls get. */
const SYNC_CALL = { method: 'post', url: '/sync', timeout: 2 * MINUTE_MS };

// As a query, a round never overlaps another, and runs again on return and on reconnect.
const roundQuery = (userId: string) =>
  queryOptions({
    queryKey: ['sync', userId],
    queryFn: async ({ signal }) => {
      await runSyncRound(syncStoreOf(userId), (data) =>
        callAsUser(userId, { ...SYNC_CALL, data, signal })
      );
      return null;
    },
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });

export const useSyncRound = (userId: string) => useQuery(roundQuery(userId));

export const syncNow = (userId: string) => queryClient.fetchQuery(roundQuery(userId));

/** Offers refused records again too. How it went shows in the round's state. */
export const retrySync = (userId: string) =>
  forgetRefusals()
    .then(() => syncNow(userId))
    .catch(noop);

/** Read again after every edit and every reply. */
function useStored<Data>(name: string, queryFn: () => Promise<Data>) {
  const { data, refetch } = useQuery({ queryKey: [name], queryFn, gcTime: 0 });
  const book = useBook();
  const sync = useSetting('sync');
  useEffect(() => void refetch(), [book, sync, refetch]);
  return { data, refetch };
}

export const useQueue = () => useStored('sync-queue', readQueue).data;

export const useOverruled = () => useStored('sync-overruled', readOverruled);
