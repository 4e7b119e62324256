import { setTimeout as sleep } from 'node:timers/promises';
import { healthSchema } from '@kesedar/core/api';
import { istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { createApi } from '@kesedar/server/app';
import type { Db } from '@kesedar/server/db/database';
import { registerMarket } from '@kesedar/server/market/index';
import { istanbulTime, workingDayBefore } from '@kesedar/server/market/time';
import { createPoller, createSources } from '@kesedar/server/outbound/index';
import { sourceStates } from '@kesedar/server/outbound/tables';
import { readSettings } from '@kesedar/server/settings';
import { startGateway } from '../gateway';
import { hostsOver } from './hosts';
import { previousCloseTime, simulatedMarket } from './model';

const PRIMARIES = [
  'truncgil/v4',
  'truncgil/v3',
  'altinkaynak/gold',
  'canlidoviz/page',
  'dovizcom/gold',
  'dovizcom/silver',
  'isyatirim/quotes',
  'borsaistanbul',
  'nasdaqtrader',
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
 * Makes a new database one that was polled as banks last closed. They and dealers publish no close,
 * so without this their prices have no arrow.
 */
export async function storePreviousCloses(db: Db, moving: boolean) {
  const closedAt = previousCloseTime('gram-gold', Date.now(), moving);
  let clock = istanbulTime(`${workingDayBefore(istanbulDay(Date.now()))} 16:55`);
  const now = () => clock;
  const market = simulatedMarket(moving, now);
  const quote = (id: string, at = moving ? now() : closedAt) => market.quote(id, at);
  const gateway = await startGateway(hostsOver({ ...market, quote }));
  const context = { settings: readSettings({ SOURCE_GATEWAY: gateway.url }), db, now };
  const app = createApi(context);
  const sources = createSources(context, app.log);
  const poller = createPoller(context, sources);
  await registerMarket(app, context, { sources, poller });
  await poller.runDue();
  // A bank's price is set against the gram's, which the first poll may have read after it.
  clock += 3 * MINUTE_MS;
  await poller.runDue();
  await poller.resign();
  await db.delete(sourceStates);
  await gateway.close();
}
