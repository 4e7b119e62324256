import { instrumentSchema, searchQuerySchema } from '@kesedar/core/api';
import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { getChecked } from '~/shared/api';

const TYPING_PAUSE_MS = 250;

export const usStocksQuery = (q: string) =>
  queryOptions({
    queryKey: ['us-stocks', q],
    queryFn: async ({ signal }) => {
      await delay(TYPING_PAUSE_MS, { signal });
      return getChecked('/instruments/search', instrumentSchema.array(), { q });
    },
    enabled: searchQuerySchema.safeParse({ q }).success,
    placeholderData: keepPreviousData,
  });
