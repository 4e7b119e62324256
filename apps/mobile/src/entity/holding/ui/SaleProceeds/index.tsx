import { saleProceedsOf, type ValuedHolding } from '@kesedar/core/portfolio';
import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Fact, Panel, Text } from '~/shared/ui';
import { useHoldingText } from '../../model/useHoldingText';

interface SaleProceedsProps {
  holdings: readonly ValuedHolding[];
  children?: ReactNode;
}

/** What selling would bring after withholding and forfeited interest. Absent where neither applies. */
export function SaleProceeds({ holdings, children }: SaleProceedsProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'proceeds' });
  const text = useHoldingText();
  const proceeds = saleProceedsOf(holdings, text.fullName, useToday());
  if (!proceeds) return null;
  const deduction = (name: 'withholding' | 'forfeited') =>
    proceeds[name] !== undefined && (
      <Fact label={t(name)} value={text.money(`-${proceeds[name]}`, 'TRY')} />
    );
  return (
    <Panel title={t('title')}>
      {deduction('withholding')}
      {deduction('forfeited')}
      <Fact label={t('net')} value={text.money(proceeds.net, 'TRY')} />
      {proceeds.rates.length > 0 && (
        <Text size="caption" tone="muted" className="mt-1">
          {t('how', { rates: text.datedRates(proceeds.rates) })}
        </Text>
      )}
      {children}
    </Panel>
  );
}
