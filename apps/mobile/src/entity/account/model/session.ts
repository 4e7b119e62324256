import { useSetting, type DeviceTransaction, type Settings } from '~/shared/db';

/** Sync waits while records that are not the signed-in user's await a decision. */
export const syncStateOf = ({ session, sync }: Pick<Settings, 'session' | 'sync'>) =>
  session && sync?.userId === session.userId && !sync.visitor ? sync : undefined;

export type Account = NonNullable<ReturnType<typeof useAccount>>;

export function useAccount() {
  const session = useSetting('session');
  const state = syncStateOf({ session, sync: useSetting('sync') });
  if (!session) return undefined;
  const { userId, email } = session;
  return { userId, email, syncs: Boolean(state), syncedAt: state?.syncedAt };
}

/** The clock's correction goes too, since nothing would renew it. */
export const endSession = (device: DeviceTransaction, { byServer = false } = {}) =>
  device.changeSettings({
    session: undefined,
    clock: undefined,
    sessionEnded: byServer,
    lastEmail: device.settings.session?.email ?? device.settings.lastEmail,
  });
