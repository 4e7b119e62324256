import type { SyncRefusal } from '@kesedar/core/sync';
import { count, sql } from 'drizzle-orm';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { outbox, records, transact, type DeviceTransaction } from '~/shared/db';
import type { Counts } from './counts';

export async function queueEverything({ db }: DeviceTransaction) {
  const unsent = sql`json_object('lineage', json_object('base', updated_at, 'drafts', json_array()))`;
  await db.update(outbox).set({ refusal: null });
  await db.run(
    sql`insert or ignore into ${outbox} select entity, id, updated_at, null, ${unsent} from ${records}`
  );
}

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
