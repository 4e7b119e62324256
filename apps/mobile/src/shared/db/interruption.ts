import { noop } from 'es-toolkit';
import type { Settings } from './settings';
import { changeSettings, transact, type DeviceTransaction } from './transact';

/** A transaction that leaves word of itself first, in case the app is closed before it commits. */
export async function transactLong<Result>(
  unfinished: Settings['unfinished'],
  work: (device: DeviceTransaction) => Promise<Result>
) {
  await changeSettings({ unfinished });
  return transact(async (device) => {
    await device.changeSettings({ unfinished: undefined });
    return work(device);
  }).catch(async (error: unknown) => {
    await changeSettings({ unfinished: undefined }).catch(noop);
    throw error;
  });
}

/** What was cut short when the app last ran. It is given once. */
export const takeInterruption = () =>
  transact(async (device) => {
    const { unfinished } = device.settings;
    if (unfinished) await device.changeSettings({ unfinished: undefined });
    return unfinished;
  });
