import { ENTITIES, remove } from '@kesedar/core/record';
import { eq } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import {
  changeSettings,
  commit,
  outbox,
  records,
  transact,
  useSetting,
  type DeviceTransaction,
} from '~/shared/db';
import { redeemCode, revokeTokens } from '../api/auth';
import { callAsUser } from '../api/callAsUser';
import { countRecords, totalOf } from './counts';
import { queueEverything } from './queue';
import { syncNow } from './sync';

export type Account = NonNullable<ReturnType<typeof useAccount>>;

/** The signed-in account. It does not sync while records kept from another await a decision. */
export function useAccount() {
  const session = useSetting('session');
  const sync = useSetting('sync');
  if (!session) return undefined;
  const { userId, email } = session;
  return { userId, email, syncs: sync?.userId === userId, syncedAt: sync?.syncedAt };
}

/** Makes the records on the device those of the signed-in account. */
async function adoptRecords(device: DeviceTransaction) {
  if (!device.settings.session) return;
  const { userId, email } = device.settings.session;
  // Ids repeat between accounts, so an earlier deletion here would remove the account's own record.
  await device.db.delete(records).where(eq(records.deleted, true));
  await device.db.delete(outbox);
  await queueEverything(device);
  await device.changeSettings({ sync: { userId, email, cursor: null } });
}

/** Gives whether sync has started: it has not when the device holds another account's records. */
export async function signIn(email: string, code: string) {
  const tokens = await redeemCode(email, code);
  return transact(async (device) => {
    const owner = device.settings.sync?.userId;
    await device.changeSettings({ session: { ...tokens, email } });
    if (owner === tokens.userId) return true;
    if (owner && totalOf(countRecords(device.book)) > 0) return false;
    await adoptRecords(device);
    return true;
  });
}

export const uploadKeptRecords = () => transact(adoptRecords);

export const discardKeptRecords = () =>
  transact(async (device) => {
    await device.erase();
    await adoptRecords(device);
  });

/** Works offline too: a session that the server is not told about lapses by itself. */
export async function signOut({ erase = false } = {}) {
  const ended = await transact(async (device) => {
    const { session, sync } = device.settings;
    if (erase) await device.erase();
    await device.changeSettings({ session: undefined, sync: erase ? undefined : sync });
    return session;
  });
  if (ended) revokeTokens(ended).catch(noop);
}

/** Syncs first, so that records this device has not seen yet are deleted too. */
export async function deleteEverywhere(userId: string) {
  await syncNow(userId);
  await commit((book) =>
    ENTITIES.flatMap((entity) => book[entity].map(({ id }) => remove(entity, id)))
  );
}

export async function deleteAccount(userId: string) {
  await callAsUser(userId, { method: 'delete', url: '/account' });
  await changeSettings({ session: undefined });
}
