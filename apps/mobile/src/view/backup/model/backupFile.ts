import {
  fitsInBackup,
  planRestore,
  planRestoreUndo,
  readBackup,
  writeBackup,
  type Backup,
  type RestoreChoice,
} from '@kesedar/core/backup';
import { pick } from 'es-toolkit';
import { adoptOrphans } from '~/entity/account';
import {
  DEFAULT_SETTINGS,
  loadDevice,
  noteVisits,
  preferencesSchema,
  readHeld,
  readVersions,
  transact,
  transactLong,
} from '~/shared/db';
import { discardPicked, pickFile, readPickedText, saveText } from '~/shared/files';
import { currentDay, currentTime } from '~/shared/lib';

/** Deleted records and those of a later release too. */
export const readEverything = () => transact(({ db }) => readHeld(db));

export async function saveBackup() {
  const records = (await readEverything())
    .filter(({ deleted }) => !deleted)
    .map((version) => pick(version, ['entity', 'id', 'updatedAt', 'data']));
  const preferences = preferencesSchema.parse((await loadDevice()).settings);
  const text = writeBackup(records, preferences, currentTime());
  if (!fitsInBackup(new TextEncoder().encode(text).length)) return 'tooLargeToSave' as const;
  await saveText(`kesedar-${currentDay()}.json`, text, 'application/json');
  return undefined;
}

export async function pickBackup() {
  const file = await pickFile();
  if (!file) return undefined;
  if (fitsInBackup(file.size ?? 0)) return readBackup(await readPickedText(file));
  discardPicked(file);
  return 'tooLarge';
}

/** All or nothing. Gives the function that undoes it. */
export const restoreBackup = (backup: Backup, choice: RestoreChoice) =>
  transactLong('restore', async (device) => {
    const earlierPreferences = preferencesSchema.parse(device.settings);
    const earlier = await readHeld(device.db);
    const restored = planRestore(earlier, backup, choice, currentTime());
    await noteVisits(device, restored);
    await device.queue(restored);
    await adoptOrphans(device, backup.records);
    await device.changeSettings(
      preferencesSchema
        .catch(earlierPreferences)
        .parse({ ...DEFAULT_SETTINGS, ...backup.preferences })
    );
    return () =>
      transact(async (later) => {
        const current = await readVersions(later.db, restored);
        await later.queue(planRestoreUndo(restored, { earlier, current }, currentTime()));
        await later.changeSettings(earlierPreferences);
      });
  });
