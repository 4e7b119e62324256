import { orphansOf, planAdoptions, type Remains } from '@kesedar/core/sync';
import { sql } from 'drizzle-orm';
import { readHeld, records, remains, type DeviceTransaction } from '~/shared/db';

/** Gives every child its parent, and answers with the deletions that this overruled. */
export async function adoptOrphans(device: DeviceTransaction, alsoKnown: readonly Remains[] = []) {
  if (orphansOf(device.book).length === 0) return [];
  const moves = await readHeld(device.db, sql`${records.deleted} and ${records.data} <> '{}'`);
  const known = [...alsoKnown, ...(await device.db.select().from(remains))];
  const overruled = [];
  // A parent that comes back may need its own.
  for (let changed = true; changed;) {
    const plan = planAdoptions(device.book, moves, known);
    changed = (await device.writeAllowingOversell(plan.writes)).length > 0;
    if (changed) overruled.push(...plan.overruled);
  }
  return overruled;
}
