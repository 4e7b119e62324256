import { planRestore, type Backup } from '@kesedar/core';
import { countBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBook } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { Button, Fact, Panel, Row, Rule, Toggle } from '~/shared/ui';

const LISTED = ['Holding', 'Transaction', 'Card', 'CardSpend', 'Loan', 'Overdraft'] as const;

interface RestorePreviewProps {
  backup: Backup;
  onConfirm: (choice: { removeOthers: boolean }) => void;
}

export function RestorePreview({ backup, onConfirm }: RestorePreviewProps) {
  const { t } = useTranslation('backup', { keyPrefix: 'preview' });
  const format = useFormat();
  const book = useBook();
  const [removeOthers, setRemoveOthers] = useState(false);
  const plan = useMemo(() => planRestore(book, backup), [book, backup]);
  const held = countBy(backup.records, ({ entity }) => entity);
  const count = (value = 0) => format.number(value, { decimals: 0 });
  return (
    <>
      <Panel>
        {LISTED.map((entity) => (
          <Fact key={entity} label={t(`holds.${entity}`)} value={count(held[entity])} />
        ))}
        <Rule />
        <Fact label={t('added')} value={count(plan.added.length)} />
        <Fact label={t('replaced')} value={count(plan.replaced.length)} />
      </Panel>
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
