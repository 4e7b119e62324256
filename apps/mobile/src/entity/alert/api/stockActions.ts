import type { StockActions } from '@kesedar/core/api';
import { noop, retry } from 'es-toolkit';
import { stockActionsQuery } from '~/entity/quote';
import { queryClient } from '~/shared/lib';

/** Within the half minute that iOS gives a background task. */
const PATIENCE = { retries: 3, delay: 3000 };

/** Asks the server for these stocks' splits. An older list is of no use, since it may lack one. */
export async function latestStockActions(ids: readonly string[]) {
  let stocks: StockActions[] = [];
  if (ids.length === 0) return stocks;
  await retry(async () => {
    stocks = await queryClient.fetchQuery({ ...stockActionsQuery(ids), staleTime: 0 });
    if (stocks.some(({ state }) => state === 'pending')) throw new Error('Still being fetched');
  }, PATIENCE).catch(noop);
  return stocks;
}
