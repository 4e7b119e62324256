import {
  hashKey,
  notifyManager,
  type DataTag,
  type QueryKey,
  type QueryState,
} from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { useWhileShown } from './useWhileShown';

// Readers hear of a change a moment later, so that a form can leave before it is redrawn.
let tell = notifyManager.schedule;

/** For a change that must show in the frame of the tap. */
export function atOnce(change: () => unknown) {
  tell = (notify) => notify();
  change();
  tell = notifyManager.schedule;
}

/**
 * A hook for a query that something else loads. It costs far less than `useQuery`, so every row of
 * a list can have one. `select` must give a part of the state, not a new object.
 */
export function queryReader<Data>(queryKey: DataTag<QueryKey, Data, Error>, catchUpMs?: number) {
  const cache = queryClient.getQueryCache();
  const hash = hashKey(queryKey);
  const subscribe = (notify: () => void) =>
    cache.subscribe(({ type, query }) => {
      if (type === 'updated' && query.queryHash === hash) tell(notify);
    });
  return function useQueryPart<Part>(select: (state: Partial<QueryState<Data>>) => Part) {
    return useWhileShown(subscribe, () => select(cache.get<Data>(hash)?.state ?? {}), catchUpMs);
  };
}
