import {
  MAX_BACKUP_MEGABYTES,
  planRestore,
  readBackup,
  recordsOf,
  writeBackup,
  type Backup,
} from '@kesedar/core/backup';
import { reversalOf } from '@kesedar/core/record';
import { loadDevice, preferencesSchema, transact, transactLong } from '~/shared/db';
import { pickFile, readPickedText, saveText } from '~/shared/files';
import { currentDay } from '~/shared/lib';

export async function saveBackup() {
  const { book, settings } = await loadDevice();
  const text = writeBackup(recordsOf(book), preferencesSchema.parse(settings), Date.now());
  await saveText(`kesedar-${currentDay()}.json`, text, 'application/json');
}

export async function pickBackup() {
  const file = await pickFile();
  if (!file) return undefined;
  return (file.size ?? 0) > MAX_BACKUP_MEGABYTES * 2 ** 20
    ? 'tooLarge'
    : readBackup(await readPickedText(file));
}

/** All or nothing. Gives the function that undoes it. */
export const restoreBackup = (backup: Backup, removeOthers: boolean) =>
  transactLong('restore', async (device) => {
    const earlierPreferences = preferencesSchema.parse(device.settings);
    const { added, replaced, removed } = planRestore(device.book, backup);
    const changes = await device.writeAllowingOversell([
      ...added,
      ...replaced,
      ...(removeOthers ? removed : []),
    ]);
    await device.changeSettings(
      preferencesSchema.catch(earlierPreferences).parse(backup.preferences)
    );
    return () =>
      transact(async (later) => {
        await later.writeAllowingOversell(reversalOf(changes));
        await later.changeSettings(earlierPreferences);
      });
  });
