import { compareWithBackup, MAX_BACKUP_MEGABYTES, type RestoreChoice } from '@kesedar/core/backup';
import { useMutation } from '@tanstack/react-query';
import { useFormat } from '~/shared/format';
import { i18n, useTranslation } from '~/shared/i18n';
import {
  ask,
  Band,
  Header,
  Notice,
  Row,
  Screen,
  SectionTitle,
  showFailure,
  showToast,
  Tile,
} from '~/shared/ui';
import { pickBackup, readEverything, restoreBackup, saveBackup } from '../../model/backupFile';
import { RestorePreview } from '../RestorePreview';
import { SheetExports } from '../SheetExports';

export function BackupView() {
  const { t } = useTranslation('backup');
  const format = useFormat();

  const restore = useMutation({
    onError: showFailure,
    mutationFn: async () => {
      const backup = await pickBackup();
      if (typeof backup !== 'object') return backup;
      const difference = compareWithBackup(await readEverything(), backup);
      const choice = await ask<RestoreChoice>(
        t('preview.title', { day: format.day(backup.savedAt) }),
        (answer) => <RestorePreview backup={backup} difference={difference} onConfirm={answer} />
      );
      if (!choice) return undefined;
      const undo = await restoreBackup(backup, choice);
      showToast(t('restored'), {
        action: { label: i18n.t('undo'), onPress: () => undo().catch(showFailure) },
      });
      return undefined;
    },
  });
  const save = useMutation({ mutationFn: saveBackup, onError: showFailure });
  const fault = restore.data ?? save.data;

  return (
    <Screen header={<Header title={t('title')} />}>
      <SectionTitle title={t('backup')} />
      <Row
        chevron
        leading={<Tile icon="download-outline" tone="gain" />}
        title={t('save')}
        subtitle={t('saveHint')}
        onPress={() => save.mutate()}
      />
      <Row
        chevron
        leading={<Tile icon="refresh-outline" tone="info" />}
        title={t('restore')}
        subtitle={t('restoreHint')}
        onPress={restore.mutate}
      />
      {fault && (
        <Notice
          icon="alert-circle-outline"
          tone="loss"
          title={t(`faults.${fault}`, { megabytes: MAX_BACKUP_MEGABYTES })}
          className="mt-2"
        />
      )}
      <Band />
      <SectionTitle title={t('spreadsheets')} />
      <SheetExports />
      <Notice icon="lock-open-outline" tone="muted" title={t('unencrypted')} className="mt-4" />
    </Screen>
  );
}
