import { addDays, HOUR_MS } from '@kesedar/core/calendar';
import { coversDay, type ClosesNeed } from '@kesedar/core/market';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useToday } from '~/shared/lib';
import { closesQuery, topUpCloses } from '../api/closes';
import { askAgainAfter } from '../api/past';

/**
 * Exact daily closes up to yesterday, from the device, topped up by one request. `missing` names the
 * instruments whose closes do not cover their need: they are `loading`, or else have `failed`.
 */
export function useDailyCloses(wanted: readonly ClosesNeed[]) {
  const yesterday = addDays(useToday(), -1);
  const needs = wanted.filter(({ from }) => from <= yesterday);
  const store = useQuery({ ...closesQuery(needs, yesterday), enabled: false }).data;
  const closes = useMemo(() => new Map(Object.entries(store ?? {})), [store]);

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['history', 'closes', yesterday, needs],
    queryFn: async () => {
      const kept = await topUpCloses(needs, yesterday);
      return needs.map(({ instrumentId }) => ({ state: kept[instrumentId]?.state ?? 'failed' }));
    },
    staleTime: HOUR_MS,
    refetchInterval: ({ state }) => askAgainAfter(state),
  });

  const missing = needs
    .filter(({ instrumentId, from }) =>
      [from, yesterday].some((day) => !coversDay(closes.get(instrumentId), day))
    )
    .map(({ instrumentId }) => instrumentId);
  /** The server is still fetching some from their sources, which can take minutes. */
  const pending = !isError && data !== undefined && data.some(({ state }) => state === 'pending');
  const loading = missing.length > 0 && (isFetching || pending);
  return {
    closes,
    missing,
    loading,
    pending,
    failed: missing.length > 0 && !loading,
    retry: () => refetch(),
  };
}
