import { successorOf } from '@kesedar/core/book';
import { ENTITIES, remove } from '@kesedar/core/record';
import { noop } from 'es-toolkit';
import { overruled, readVersions, remains, transact } from '~/shared/db';
import { currentTime } from '~/shared/lib';
import { redeemCode, revokeTokens } from '../api/auth';
import { callAsUser } from '../api/callAsUser';
import { claimRecords } from './ownership';
import { readQueue } from './queue';
import { endSession } from './session';
import { syncNow } from './sync';

/** Gives whether sync has started: it has not when the device holds someone else's records. */
export async function signIn(email: string, code: string) {
  const tokens = await redeemCode(email, code);
  return transact(async (device) => {
    await device.changeSettings({ session: { ...tokens, email }, sessionEnded: false });
    return claimRecords(device);
  });
}

/** Works offline too: a session that the server is not told about lapses by itself. */
export async function signOut({ erase = false } = {}) {
  const ended = await transact(async (device) => {
    const { session } = device.settings;
    await endSession(device);
    if (erase) {
      await device.erase();
      await device.changeSettings({ sync: undefined, lastEmail: undefined });
    }
    return session;
  });
  if (ended) revokeTokens(ended).catch(noop);
}

/**
 * Syncs first, so that records this device has not seen yet are deleted too. Gives whether the
 * server has taken every deletion.
 */
export async function deleteEverywhere(userId: string) {
  await syncNow(userId);
  await transact(async (device) => {
    const unread = await readVersions(device.db, device.state.unread);
    await device.queue(
      unread.map((held) => successorOf(held, { ...held, deleted: true, data: {} }, currentTime()))
    );
    const { book } = device;
    await device.write(
      ENTITIES.flatMap((entity) => book[entity].map(({ id }) => remove(entity, id)))
    );
    for (const table of [remains, overruled]) await device.db.delete(table);
  });
  await syncNow(userId).catch(noop);
  return (await readQueue()).waiting === 0;
}

export async function deleteAccount(userId: string) {
  await callAsUser(userId, { method: 'delete', url: '/account' });
  await transact(async (device) => {
    const { sync } = device.settings;
    await endSession(device);
    if (sync?.userId === userId) await device.changeSettings({ sync: { ...sync, closed: true } });
  });
}
