import { planRestore, type Backup } from '@kesedar/core/backup';
import { countBy, pick } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCounts } from '~/entity/account';
import { useBook } from '~/shared/db';
import { Button, Row, Text, Toggle } from '~/shared/ui';

const LISTED = ['Holding', 'Transaction', 'Card', 'CardSpend', 'Loan', 'Overdraft'] as const;

interface RestorePreviewProps {
  backup: Backup;
  onConfirm: (choice: { removeOthers: boolean }) => void;
}

export function RestorePreview({ backup, onConfirm }: RestorePreviewProps) {
  const { t } = useTranslation('backup', { keyPrefix: 'preview' });
  const book = useBook();
  const [removeOthers, setRemoveOthers] = useState(false);
  const plan = useMemo(() => planRestore(book, backup), [book, backup]);
  const held = countBy(backup.records, ({ entity }) => entity);
  const changes = (['added', 'replaced'] as const).flatMap((change) =>
    plan[change].length > 0 ? t(change, { count: plan[change].length }) : []
  );
  return (
    <>
      <RecordCounts counts={pick(held, LISTED)} />
      <Text tone="muted" className="mt-3">
        {changes.join(' ') || t('unchanged')}
      </Text>
      {plan.removed.length > 0 && (
        <Row
          title={t('removeOthers')}
          subtitle={t('others', { count: plan.removed.length })}
          trailing={
            <Toggle label={t('removeOthers')} value={removeOthers} onChange={setRemoveOthers} />
          }
        />
      )}
      <Button label={t('confirm')} onPress={() => onConfirm({ removeOthers })} className="mt-4" />
    </>
  );
}
