import type { RecordChange } from '@kesedar/core/record';
import { isLost, planPutBack, recordsById } from '@kesedar/core/sync';
import { sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { eachOf, overruled, remains, transact, type DeviceTransaction } from '~/shared/db';
import { adoptOrphans } from './orphans';

export type Overruled = typeof overruled.$inferSelect;

export const readOverruled = () => transact(({ db }) => db.select().from(overruled));

export async function noteOverruled({ db }: DeviceTransaction, changes: RecordChange[]) {
  if (changes.length > 0)
    await db.run(sql`insert into ${overruled} (change) select value from ${eachOf(changes)}`);
}

const drop = ({ db }: DeviceTransaction, entries: readonly Overruled[]) =>
  db
    .delete(overruled)
    .where(sql`number in (select value from ${eachOf(entries.map(({ number }) => number))})`);

/** Forgets the changes that are no longer lost, and deleted fields once nothing can need them. */
export async function tidyOverruled(device: DeviceTransaction) {
  const [lost, present] = partition(await device.db.select().from(overruled), ({ change }) =>
    isLost(change, recordsById(device.book).get(change.id) ?? null)
  );
  if (present.length > 0) await drop(device, present);
  if (lost.length === 0) await device.db.delete(remains);
}

export const letGo = (entries: readonly Overruled[]) =>
  transact(async (device) => {
    await drop(device, entries);
  });

export const putBack = (entry: Overruled) =>
  transact(async (device) => {
    await device.write(planPutBack(device.book, entry.change));
    await adoptOrphans(device);
    await drop(device, [entry]);
  });
