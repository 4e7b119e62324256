import { instrumentSchema, type Instrument } from '@kesedar/core/api';
import { MINUTE_MS } from '@kesedar/core/calendar';
import { queryOptions } from '@tanstack/react-query';
import { cachedQuery } from '~/shared/db';
import { queryClient } from '~/shared/lib';
import { getTagged } from './getTagged';

export const catalogueQuery = queryOptions({
  ...cachedQuery<{ body: Instrument[]; tag?: string }>(
    ['instruments'],
    async (known = { body: [] }) =>
      (await getTagged('/instruments', instrumentSchema.array(), known.tag)) ?? known
  ),
  staleTime: MINUTE_MS,
  structuralSharing: false,
});

/** Names a US stock found by search until the server, having priced it, lists it too. */
export const addToCatalogue = (instrument: Instrument) =>
  queryClient.setQueryData(
    catalogueQuery.queryKey,
    (known) => known && { ...known, body: [...known.body, instrument] }
  );
