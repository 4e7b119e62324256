import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApi, registerRoutes } from '@kesedar/server/app';
import type { Api } from '@kesedar/server/context';
import type { Db } from '@kesedar/server/db/database';
import { HttpError } from '@kesedar/server/http/errors';
import { readSettings, type Environment } from '@kesedar/server/settings';
import { openScratchDatabase } from './scratch-database';

export interface StandInOptions {
  environment?: Environment;
  now?: () => number;
  /** A database to share or to restart on. Its owner closes it. */
  db?: Db;
  addHooks?: (app: Api) => void;
}

/** The real routes on loopback over a scratch database, with switches that make them misbehave. */
export async function startStandIn({
  environment,
  now = Date.now,
  db,
  addHooks,
}: StandInOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'kesedar-'));
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: dataDir,
    SOURCES_OFF: environment?.SOURCE_GATEWAY ? undefined : 'all',
    ...environment,
  });
  const database = db ? { db, close: async () => {} } : await openScratchDatabase();
  const context = { settings, db: database.db, now };
  const switches = { delayMs: 0, offline: false, unauthorised: false };

  const app = createApi(context, 'error');
  app.addHook('onClose', async () => {
    await database.close();
    await rm(dataDir, { recursive: true });
  });
  app.addHook('onRequest', async (request, reply) => {
    if (switches.delayMs) await sleep(switches.delayMs);
    if (switches.offline) reply.hijack().raw.destroy();
    else if (switches.unauthorised && /^\/(sync|account|auth\/refresh)/.test(request.url)) {
      throw new HttpError(401, 'unauthorised', 'Sign in again.');
    }
  });
  addHooks?.(app);
  await registerRoutes(app, context);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  return { app, url, context, switches, close: () => app.close() };
}
