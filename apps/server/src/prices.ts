import { healthSchema } from '@kesedar/core';
import type { Api, ServerContext } from './context';
import { createPoller, createSources, repeat } from './outbound';

const TICK_MS = 2000;

export async function registerPrices(app: Api, context: ServerContext) {
  const sources = createSources(context, app.log);
  const poller = createPoller(context, sources);

  app.get(
    '/health',
    {
      schema: { summary: "Each source's state and last success", response: { 200: healthSchema } },
    },
    async () => ({ status: 'ok' as const, sources: await sources.health() })
  );

  sources.checkSwitches();
  const logFailure = (err: unknown) => app.log.error({ err }, 'Background work failed');
  const stopPolling = repeat(TICK_MS, poller.runDue, logFailure);
  app.addHook('preClose', async () => {
    sources.stop();
    await stopPolling();
    await poller.resign().catch(logFailure);
  });
}
