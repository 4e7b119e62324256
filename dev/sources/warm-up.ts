import { setTimeout as sleep } from 'node:timers/promises';
import { healthSchema } from '@kesedar/core/api';
import { createApi } from '@kesedar/server/app';
import type { Db } from '@kesedar/server/db/database';
import { registerMarket } from '@kesedar/server/market/index';
import { createPoller, createSources } from '@kesedar/server/outbound/index';
import { sourceStates } from '@kesedar/server/outbound/tables';
import { readSettings } from '@kesedar/server/settings';
import { startGateway } from '../gateway';
import { simulatedSources } from './hosts';
import { previousCloseTime } from './model';

const PRIMARIES = [
  'truncgil/v4',
  'truncgil/v3',
  'altinkaynak/gold',
  'canlidoviz/page',
  'dovizcom/gold',
  'dovizcom/silver',
  'tradingview',
  'tefas/funds',
  'tefas/pension',
  'tcmb/inflation',
];

/** Resolves once currencies, metals, bazaar pieces, banks, stocks and funds have all been read. */
export async function pricesReady(serverUrl: string): Promise<void> {
  const { sources } = healthSchema.parse(await (await fetch(`${serverUrl}/health`)).json());
  const waiting = sources.filter(
    ({ name, lastSuccess }) => PRIMARIES.includes(name) && !lastSuccess
  );
  const failed = waiting.find(({ state }) => state !== 'idle');
  if (failed) throw new Error(`${failed.name} is ${failed.state}. ${failed.problem ?? ''}`);
  if (waiting.length > 0) await sleep(100).then(() => pricesReady(serverUrl));
}

/**
 * Makes a new database one that was polled yesterday. Dealers and banks publish no close, so
 * without this their prices have no arrow.
 */
export async function storePreviousCloses(db: Db, moving: boolean) {
  const closedAt = previousCloseTime('gram-gold', Date.now(), moving);
  const now = () => closedAt;
  const gateway = await startGateway(simulatedSources({ moving, now }));
  const context = { settings: readSettings({ SOURCE_GATEWAY: gateway.url }), db, now };
  const app = createApi(context);
  const sources = createSources(context, app.log);
  const poller = createPoller(context, sources);
  await registerMarket(app, context, { sources, poller });
  await poller.runDue();
  await poller.resign();
  await db.delete(sourceStates);
  await gateway.close();
}
