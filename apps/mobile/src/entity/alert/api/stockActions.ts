import { noop, retry } from 'es-toolkit';
import { stockActionsQuery } from '~/entity/quote';
import { queryClient } from '~/shared/lib';

/** Within the half minute that iOS gives a background task. */
const PATIENCE = { retries: 3, delay: 3000 };

/** Asks the server for these stocks' splits. Failing that, gives those last heard. */
export async function latestStockActions(ids: readonly string[]) {
  if (ids.length === 0) return [];
  const query = stockActionsQuery(ids);
  await retry(async () => {
    const stocks = await queryClient.fetchQuery({ ...query, staleTime: 0 });
    if (stocks.some(({ state }) => state === 'pending')) throw new Error('Still being fetched');
  }, PATIENCE).catch(noop);
  return queryClient.getQueryData(query.queryKey) ?? [];
}
