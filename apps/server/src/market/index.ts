import type { Api, ServerContext } from '../context';
import type { Poller, Sources } from '../outbound';
import { serveActions } from './actions/route';
import { serveBatches } from './history/batch-routes';
import { createCharts } from './history/chart';
import { createLines } from './history/lines';
import { createOvernightTopUp } from './history/overnight';
import { createPublishedHistory } from './history/published';
import { createRecorder } from './history/recorded';
import { serveInflation } from './inflation';
import { createBoard } from './quotes/board';
import { createFeedStore } from './quotes/feed-store';
import { createFirstLook, quoteJob } from './quotes/job';
import { serveMovers } from './quotes/movers';
import { serveQuotes } from './quotes/routes';
import { serveUsSearch } from './quotes/us-search';
import { createWantedStocks } from './quotes/wanted';
import { serveRates } from './rates';
import { serveRules } from './rules';
import { createQuoteSources, HISTORY_SOURCES } from './sources';

export async function registerMarket(
  app: Api,
  context: ServerContext,
  { sources, poller }: { sources: Sources; poller: Poller }
) {
  const { now } = context;
  const quoteSources = createQuoteSources(context.settings);
  const store = createFeedStore(context);
  const board = createBoard(quoteSources, store, sources.isOn, now);
  const wanted = createWantedStocks(context);
  await store.catchUp();
  const parts = { store, board, wanted, now };
  for (const source of quoteSources) poller.add(quoteJob(source, parts));

  for (const { name } of HISTORY_SOURCES) sources.declare(name);
  const published = createPublishedHistory(context, sources, HISTORY_SOURCES, board);
  const lines = createLines(context, board);
  const recordWhenDue = createRecorder(context, board);
  const topUpWhenDue = createOvernightTopUp(context, wanted, published);

  serveQuotes(app, { ...parts, firstLook: createFirstLook(quoteSources, sources, parts) });
  serveMovers(app, board);
  serveUsSearch(app, store);
  serveBatches(app, board, published, lines);
  serveActions(app, context, { sources, board, published });
  serveRates(app, context, sources, board.bidOf);
  serveInflation(app, context, poller);
  serveRules(app, context, poller);

  return {
    quoteOf: board.quoteOf,
    listings: board.listings,
    historyOf: createCharts(board, published, lines),
    /** What every instance does every few seconds, whether it polls or not. */
    async keepUp() {
      await store.catchUp();
      await wanted.save();
      await recordWhenDue();
      await topUpWhenDue();
    },
  };
}
