import { healthSchema } from '@kesedar/core/api';
import type { Api, ServerContext } from './context';
import { registerMarket } from './market';
import { serveHistory } from './market/history/route';
import { registerOffers } from './offers';
import { createPoller, createSources, repeat } from './outbound';

const TICK_MS = 2000;

/** The price routes, and the background work behind them for the caller to drive. */
export async function servePrices(app: Api, context: ServerContext) {
  const sources = createSources(context, app.log);
  const poller = createPoller(context, sources);
  const market = await registerMarket(app, context, { sources, poller });
  const offers = registerOffers(app, context, { poller, quoteOf: market.quoteOf });
  sources.checkSwitches();

  serveHistory(app, context.now, market.historyOf, offers.historyOf);
  app.get(
    '/health',
    {
      schema: { summary: "Each source's state and last success", response: { 200: healthSchema } },
    },
    async () => ({ status: 'ok' as const, sources: await sources.health() })
  );

  return {
    tick: () => market.keepUp().finally(poller.runDue),
    abort: sources.stop,
    resign: poller.resign,
    listings: market.listings,
  };
}

export async function registerPrices(app: Api, context: ServerContext) {
  const { tick, abort, resign, listings } = await servePrices(app, context);
  const logFailure = (err: unknown) => app.log.error({ err }, 'Background work failed');
  const stopTicking = repeat(TICK_MS, tick, logFailure);
  app.addHook('preClose', async () => {
    abort();
    await stopTicking();
    await resign().catch(logFailure);
  });
  return { listings };
}
