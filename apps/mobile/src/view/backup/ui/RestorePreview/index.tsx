import type { Backup, compareWithBackup, RestoreChoice } from '@kesedar/core/backup';
import { compact, countBy, pick } from 'es-toolkit';
import { useState } from 'react';
import { RecordCounts } from '~/entity/account';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Button, Notice, Row, Text, Toggle } from '~/shared/ui';

/** Enough to know the file by. Payments and the like would only make the list long. */
const LISTED = [
  'Holding',
  'Transaction',
  'Card',
  'CardSpend',
  'Loan',
  'Overdraft',
  'PersonDebt',
  'Asset',
  'PriceAlert',
];

interface RestorePreviewProps {
  backup: Backup;
  difference: ReturnType<typeof compareWithBackup>;
  onConfirm: (choice: RestoreChoice) => void;
}

export function RestorePreview({ backup, difference, onConfirm }: RestorePreviewProps) {
  const { t } = useTranslation('backup', { keyPrefix: 'preview' });
  const sync = useSetting('sync');
  const shared = Boolean(sync && !sync.closed);
  const [rollBack, setRollBack] = useState(false);
  const [removeOthers, setRemoveOthers] = useState(false);
  const putBack = !shared ? 'here' : rollBack ? 'everywhere' : 'no';

  const { added, updated, changedSince, others } = difference;
  const held = countBy(backup.records, ({ entity }) => entity);
  const outcomes = compact([
    added.length > 0 && t('added', { count: added.length }),
    updated.length > 0 && t('updated', { count: updated.length }),
    changedSince.length > 0 &&
      t(putBack === 'no' ? 'kept' : 'replaced', { count: changedSince.length }),
  ]);
  return (
    <>
      <RecordCounts counts={pick(held, LISTED)} />
      <Text tone="muted" className="mt-3">
        {outcomes.join(' ') || t('unchanged')}
      </Text>
      {shared && changedSince.length > 0 && (
        <Row
          title={t('rollBack')}
          subtitle={t('rollBackHint')}
          trailing={<Toggle label={t('rollBack')} value={rollBack} onChange={setRollBack} />}
        />
      )}
      {others.length > 0 && (
        <Row
          title={t('removeOthers')}
          subtitle={t('others', { count: others.length })}
          trailing={
            <Toggle label={t('removeOthers')} value={removeOthers} onChange={setRemoveOthers} />
          }
        />
      )}
      {shared && (rollBack || removeOthers) && (
        <Notice icon="cloud-upload-outline" title={t('everyDevice')} className="mt-2" />
      )}
      <Button
        label={t('confirm')}
        onPress={() => onConfirm({ putBack, removeOthers })}
        className="mt-4"
      />
    </>
  );
}
