import type { RecordVersion } from '@kesedar/core/record';
import { holdingsToKeep, type SyncRefusal, type SyncStore } from '@kesedar/core/sync';
import { and, count, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { outbox, readVersions, records, transact, type DeviceTransaction } from '~/shared/db';
import type { Counts } from './counts';

function isAmong(versions: RecordVersion[]) {
  const keys = JSON.stringify(versions.map(({ entity, id }) => [entity, id]));
  return sql`(entity, id) in (select value->>0, value->>1 from json_each(${keys}))`;
}

export const queueEverything = ({ db }: DeviceTransaction) =>
  db.run(sql`replace into ${outbox} select entity, id, updated_at, null from ${records}`);

export const forgetRefusals = () => transact(({ db }) => db.update(outbox).set({ refusal: null }));

/** What the server has not acknowledged, and how much of that it refused. */
export async function readQueue() {
  const { entity, refusal } = outbox;
  const groups = await transact(({ db }) =>
    db.select({ entity, refusal, count: count() }).from(outbox).groupBy(entity, refusal)
  );
  const countIn = (some: typeof groups) => sumBy(some, (group) => group.count);
  const refused = groups.filter((group) => group.refusal);
  const counts: Counts = mapValues(
    groupBy(groups, (group) => group.entity),
    countIn
  );
  return {
    counts,
    waiting: countIn(groups),
    refused: countIn(refused),
    refusal: refused[0]?.refusal as SyncRefusal | undefined,
  };
}

/** A round that outlives its session stops here, so no record crosses between accounts. */
export function syncStoreOf(userId: string): SyncStore {
  function stateOf({ settings: { session, sync } }: DeviceTransaction) {
    if (session?.userId === userId && sync?.userId === userId) return sync;
    throw new Error('The account changed');
  }

  return {
    waiting: (limit) =>
      transact(async (device) => ({
        cursor: stateOf(device).cursor,
        versions: await device.db
          .select(getTableColumns(records))
          .from(outbox)
          .innerJoin(records, and(eq(records.entity, outbox.entity), eq(records.id, outbox.id)))
          .where(isNull(outbox.refusal))
          // A holding's deletion follows its transactions', or other devices would keep it.
          .orderBy(sql`${records.entity} = 'Holding' and ${records.deleted}`, sql`${outbox}.rowid`)
          .limit(limit),
      })),

    settle: (touched, decide) =>
      transact(async (device) => {
        const { db, book } = device;
        const state = stateOf(device);
        const settlement = decide(await readVersions(db, touched));
        if (settlement.queueEverything) await queueEverything(device);
        await device.store(settlement.store);
        await db.delete(outbox).where(isAmong(settlement.dequeue));
        for (const { version, code } of settlement.refuse) {
          await db
            .update(outbox)
            .set({ refusal: code })
            .where(isAmong([version]));
        }
        await device.writeAllowingOversell(holdingsToKeep(book, device.book));
        const syncedAt = new Date().toISOString();
        await device.changeSettings({ sync: { ...state, cursor: settlement.cursor, syncedAt } });
      }),
  };
}
