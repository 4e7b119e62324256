import { instrumentSchema, MINUTE_MS, type Instrument } from '@kesedar/core';
import { queryOptions } from '@tanstack/react-query';
import { cachedQuery } from '~/shared/db';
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
