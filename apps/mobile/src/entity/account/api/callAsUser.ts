import { isAxiosError, type AxiosRequestConfig } from 'axios';
import { api } from '~/shared/api';
import { loadDevice, transact, type Settings } from '~/shared/db';
import { i18n } from '~/shared/i18n';
import { showToast } from '~/shared/ui';
import { endSession } from '../model/session';
import { renewTokens } from './auth';

type Session = NonNullable<Settings['session']>;

const isUnauthorised = (error: unknown) => isAxiosError(error) && error.response?.status === 401;

/** Does nothing, and says so, when the user signed out or in while the server was answering. */
const replaceSession = (used: Session, session: Session | undefined) =>
  transact(async (device) => {
    const current = device.settings.session?.refreshToken === used.refreshToken;
    if (current && session) await device.changeSettings({ session });
    else if (current) await endSession(device, { byServer: true });
    return current;
  });

/**
 * The only calls that carry a token, so prices and documents are never tied to an account.
 * A 401 gets one refresh; another signs out and keeps the records.
 */
export async function callAsUser(userId: string, request: AxiosRequestConfig) {
  let { session } = (await loadDevice()).settings;
  if (session?.userId !== userId) throw new Error('No longer signed in');
  const call = async ({ accessToken }: Session) =>
    (await api<unknown>({ ...request, headers: { Authorization: `Bearer ${accessToken}` } })).data;

  try {
    return await call(session);
  } catch (error) {
    if (!isUnauthorised(error)) throw error;
  }
  try {
    const renewed = { ...session, ...(await renewTokens(session)) };
    await replaceSession(session, renewed);
    session = renewed;
    return await call(session);
  } catch (error) {
    if (isUnauthorised(error) && (await replaceSession(session, undefined))) {
      showToast(i18n.t('account:expired'), { icon: 'log-out-outline' });
    }
    throw error;
  }
}
