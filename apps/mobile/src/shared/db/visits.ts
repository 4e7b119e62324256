// Someone may sign in over another account's records and go on using the app. What they write
// stays theirs, also after they sign out, and never reaches that account unasked.
import { byRecordKey, recordKey, type RecordName } from '@kesedar/core/record';
import { sql } from 'drizzle-orm';
import { visits } from './tables';
import type { DeviceTransaction } from './transact';
import { eachOf, readVersions } from './versions';

/** To be called before the records change. */
export async function noteVisits(device: DeviceTransaction, names: readonly RecordName[]) {
  const { session, lastEmail, sync } = device.settings;
  const email = session?.email ?? lastEmail;
  if (!sync || !email || email === sync.email || names.length === 0) return;

  const earlier = byRecordKey(await readVersions(device.db, names));
  const rows = eachOf(names.map((name) => [name.entity, name.id, earlier.get(recordKey(name))]));
  await device.db.run(
    sql`insert or ignore into ${visits} select value->>0, value->>1, ${email}, value->>2 from ${rows}`
  );
  await device.changeSettings({ sync: { ...sync, visitor: email } });
}
