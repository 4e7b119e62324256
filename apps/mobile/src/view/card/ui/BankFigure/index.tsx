import { bankComparison } from '@kesedar/core/card';
import { useMemo } from 'react';
import type { CardProps } from '~/entity/card';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Fact, Panel } from '~/shared/ui';

/** The figure of an imported mid-period summary, beside the computed one. */
export function BankFigure({ ledger }: CardProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'bank' });
  const format = useFormat();
  const comparison = useMemo(() => bankComparison(ledger), [ledger]);
  if (!comparison) return null;
  const { kind, day, bank, computed, difference } = comparison;
  return (
    <Panel tone="info" title={t('title', { day: format.nearDay(day, ledger.today) })}>
      <Fact label={t(kind)} value={format.kurus(bank)} />
      <Fact label={t('computed')} value={format.kurus(computed)} />
      <Fact
        label={t('difference')}
        value={difference === 0 ? t('same') : format.kurus(difference, { signed: true })}
        tone="info"
      />
    </Panel>
  );
}
