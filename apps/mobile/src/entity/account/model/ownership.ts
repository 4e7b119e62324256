// Whose the records on the device are, and what becomes of someone else's.
import { parentIdsOf, isEntity } from '@kesedar/core/book';
import { liveData, recordKey, withoutPast, type HeldVersion } from '@kesedar/core/record';
import { sql } from 'drizzle-orm';
import { compact, countBy } from 'es-toolkit';
import {
  overruled,
  queueVersions,
  readHeld,
  records,
  remains,
  selectQueued,
  transact,
  visits,
  type DeviceTransaction,
} from '~/shared/db';
import type { Counts } from './counts';
import { queueEverything } from './queue';

const isOwner = ({ settings: { session, sync } }: DeviceTransaction) =>
  !sync || sync.email === session?.email;

/** Leaves out what the signed-in visitor made, and the parents that it needs. */
async function ownersRecords(device: DeviceTransaction) {
  const made = (await device.db.select().from(visits)).filter(
    ({ email, earlier }) => email === device.settings.session?.email && !liveData(earlier)
  );
  const keys = new Set(made.map(recordKey));
  const held = await readHeld(device.db, sql`not ${records.deleted}`);
  const parentsOf = ({ entity, data }: HeldVersion) =>
    isEntity(entity) ? parentIdsOf(entity, data) : [];
  const needed = new Set(held.filter((one) => keys.has(recordKey(one))).flatMap(parentsOf));
  return held.filter((one) => !keys.has(recordKey(one)) && !needed.has(one.id));
}

/** What is on the device and is not the signed-in user's. */
export const readKeptRecords = () =>
  transact(async (device) => {
    const { sync } = device.settings;
    const visited = isOwner(device);
    const kept = visited ? await device.db.select().from(visits) : await ownersRecords(device);
    const counts: Counts = countBy<{ entity: string }, string>(kept, ({ entity }) => entity);
    return {
      from: visited ? sync?.visitor : sync?.email,
      onlyCopy: visited || Boolean(sync?.closed),
      counts,
    };
  });

/** Makes all the records on the device those of the signed-in account. */
async function adoptRecords(device: DeviceTransaction) {
  const { db, settings } = device;
  if (!settings.session) return;
  const { userId, email } = settings.session;
  await db.delete(visits);
  if (settings.sync?.userId === userId)
    return device.changeSettings({ sync: { ...settings.sync, visitor: undefined } });

  // Ids repeat between accounts, so an earlier deletion here would remove the account's own record.
  await device.forget(await readHeld(db, sql`${records.deleted}`));
  for (const table of [remains, overruled]) await db.delete(table);
  await queueEverything(device);
  await queueVersions(db, (await selectQueued(db)).map(withoutPast));
  await device.changeSettings({ sync: { userId, email, cursor: null } });
}

/** After a sign-in. Gives whether sync can start, which it cannot over someone else's records. */
export async function claimRecords(device: DeviceTransaction) {
  const othersToo = isOwner(device)
    ? device.settings.sync?.visitor
    : await device.db.$count(records, sql`not ${records.deleted}`);
  if (!othersToo) await adoptRecords(device);
  return !othersToo;
}

export const uploadKeptRecords = () => transact(adoptRecords);

async function undoVisits(device: DeviceTransaction) {
  const visited = await device.db.select().from(visits);
  const earlier = compact(visited.map((visit) => visit.earlier));
  await device.forget(visited);
  await device.store(earlier);
  await device.queue(earlier.flatMap(({ unsent, ...one }) => (unsent ? { ...one, unsent } : [])));
}

export const discardKeptRecords = () =>
  transact(async (device) => {
    if (isOwner(device)) await undoVisits(device);
    else await device.forget(await ownersRecords(device));
    await adoptRecords(device);
  });
