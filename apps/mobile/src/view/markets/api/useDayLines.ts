import { dayLineSchema, MAX_BATCH_IDS } from '@kesedar/core/api';
import { MINUTE_MS } from '@kesedar/core/calendar';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { getChecked } from '~/shared/api';

const FRESH_MS = 10 * MINUTE_MS;

/** The small charts of a whole list, from one request. */
export function useDayLines(shown: readonly string[]) {
  const ids = uniq(shown).slice(0, MAX_BATCH_IDS).sort().join();
  const isShown = useDeferredValue(useIsFocused());
  return useQuery({
    queryKey: ['history', 'day-lines', ids],
    queryFn: () => getChecked('/day-lines', dayLineSchema.array(), { ids }),
    enabled: isShown && ids !== '',
    placeholderData: keepPreviousData,
    staleTime: FRESH_MS,
    refetchInterval: FRESH_MS,
  }).data;
}
