import { HOUR_MS } from '@kesedar/core/calendar';
import { adoptRules, REVISED, ruleTableSchema } from '@kesedar/core/regulation';
import { queryOptions } from '@tanstack/react-query';
import { getChecked } from '~/shared/api';
import { cachedQuery, recallReply, refigure } from '~/shared/db';
import { queryClient } from '~/shared/lib';

export const rulesQuery = queryOptions({
  ...cachedQuery(['rules'], async () => {
    const table = await getChecked('/rules', ruleTableSchema);
    if (adoptRules(table)) await refigure();
    return { ...table, checkedBy: REVISED };
  }),
  staleTime: 6 * HOUR_MS,
});

/** For launch, so that the first figures drawn go by the newest table that the device has seen. */
export async function recallRules() {
  await recallReply(rulesQuery.queryKey);
  const kept = queryClient.getQueryData(rulesQuery.queryKey);
  if (!kept) return;
  // A release with another table may have kept rules of another shape.
  const table = kept.checkedBy === REVISED ? kept : ruleTableSchema.safeParse(kept).data;
  if (table) adoptRules(table);
}
