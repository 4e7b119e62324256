import { orphansOf, planAdoptions, type Remains } from '@kesedar/core/sync';
import { sql } from 'drizzle-orm';
import { isAmong, readHeld, records, remains, type DeviceTransaction } from '~/shared/db';

/** Gives every child its parent, and answers with the deletions that this overruled. */
export async function adoptOrphans(device: DeviceTransaction, alsoKnown: readonly Remains[] = []) {
  if (orphansOf(device.book).length === 0) return [];
  const known = [...alsoKnown, ...(await device.db.select().from(remains))];
  const isMovedOrKnown = sql`${records.data} <> '{}' or ${isAmong(records, known)}`;
  const deletions = await readHeld(device.db, sql`${records.deleted} and (${isMovedOrKnown})`);
  const overruled = [];
  // A parent that comes back may need its own.
  for (let changed = true; changed;) {
    const plan = planAdoptions(device.book, deletions, known);
    changed = (await device.writeAllowingOversell(plan.writes)).length > 0;
    if (changed) overruled.push(...plan.overruled);
  }
  return overruled;
}
