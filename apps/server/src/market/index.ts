import type { Api, ServerContext } from '../context';
import type { Poller, Sources } from '../outbound';
import { createCharts } from './history/chart';
import { createPublishedHistory } from './history/published';
import { createRecorder } from './history/recorded';
import { serveInflation } from './inflation';
import { createBoard } from './quotes/board';
import { createFeedStore } from './quotes/feed-store';
import { quoteJob } from './quotes/job';
import { serveQuotes } from './quotes/routes';
import { createWantedStocks } from './quotes/wanted';
import { serveRates } from './rates';
import { createQuoteSources, HISTORY_SOURCES } from './sources';

export async function registerMarket(
  app: Api,
  context: ServerContext,
  { sources, poller }: { sources: Sources; poller: Poller }
) {
  const { db, now } = context;
  const quoteSources = createQuoteSources(context.settings);
  const store = createFeedStore(context);
  const board = createBoard(quoteSources, store, now);
  const wanted = createWantedStocks(context);
  await store.catchUp();
  for (const source of quoteSources) poller.add(quoteJob(source, { store, board, wanted, now }));

  for (const { name } of HISTORY_SOURCES) sources.declare(name);
  const published = createPublishedHistory(context, sources, HISTORY_SOURCES, board.bidOf);
  const chartOf = createCharts(db, board, published);
  const recordWhenDue = createRecorder(context, board);

  serveQuotes(app, board, wanted, now);
  serveRates(app, context, sources, board.bidOf);
  serveInflation(app, context, poller);

  return {
    quoteOf: board.quoteOf,
    historyOf: async (...query: Parameters<typeof chartOf>) =>
      board.knows(query[0]) ? chartOf(...query) : undefined,
    /** What every instance does every few seconds, whether it polls or not. */
    async keepUp() {
      await store.catchUp();
      await wanted.save();
      await recordWhenDue();
    },
  };
}
