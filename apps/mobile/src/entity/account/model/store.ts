import { restampEdits, type Settlement, type SyncStore } from '@kesedar/core/sync';
import { isNull, sql } from 'drizzle-orm';
import {
  eachOf,
  isAmong,
  outbox,
  readVersions,
  remains,
  selectQueued,
  transact,
  type DeviceTransaction,
} from '~/shared/db';
import { currentTime } from '~/shared/lib';
import { adoptOrphans } from './orphans';
import { noteOverruled, tidyOverruled } from './overruled';
import { queueEverything } from './queue';
import { syncStateOf } from './session';

async function apply(device: DeviceTransaction, settlement: Settlement) {
  const { db } = device;
  if (settlement.queueEverything) await queueEverything(device);
  await device.store(settlement.store);
  await db.delete(outbox).where(isAmong(outbox, settlement.dequeue));
  await device.queue(settlement.requeue);
  for (const { version, code } of settlement.refuse)
    await db
      .update(outbox)
      .set({ refusal: code })
      .where(isAmong(outbox, [version]));
  await db.run(
    sql`replace into ${remains} select value->>'entity', value->>'id', value->'data' from ${eachOf(settlement.remains)}`
  );
  await noteOverruled(device, settlement.overruled);
  // Until then, a child's own deletion may be on a later page.
  if (!settlement.caughtUp) return;
  await noteOverruled(device, await adoptOrphans(device));
  await tidyOverruled(device);
}

/** A round that outlives its session stops here, so no record crosses between accounts. */
export function syncStoreOf(userId: string): SyncStore {
  function stateOf({ settings }: DeviceTransaction) {
    const state = syncStateOf(settings);
    if (state?.userId === userId) return state;
    throw new Error('The account changed');
  }

  return {
    now: currentTime,

    correctClock: (error) =>
      transact(async (device) => {
        const { syncedAt } = stateOf(device);
        const now = currentTime() + error;
        const since = Math.min(syncedAt ? Date.parse(syncedAt) : 0, now);
        await device.queue(restampEdits(await selectQueued(device.db), error, { since, now }));
        await device.changeSettings({ clock: { offset: now - Date.now(), at: now } });
      }),

    waiting: (limit) =>
      transact(async (device) => ({
        cursor: stateOf(device).cursor,
        versions: await selectQueued(device.db, isNull(outbox.refusal), limit),
      })),

    settle: (touched, decide) =>
      transact(async (device) => {
        const state = stateOf(device);
        const settlement = decide(await readVersions(device.db, touched));
        await apply(device, settlement);
        const syncedAt = new Date(currentTime()).toISOString();
        await device.changeSettings({ sync: { ...state, cursor: settlement.cursor, syncedAt } });
      }),
  };
}
