import { saleProceedsOf, type ValuedHolding } from '@kesedar/core/portfolio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, Panel, Text } from '~/shared/ui';
import { useHoldingText } from '../../model/useHoldingText';

interface SaleProceedsProps {
  holdings: readonly ValuedHolding[];
  children?: ReactNode;
}

/** What selling would bring after the funds' withholding. Absent where there is no fund. */
export function SaleProceeds({ holdings, children }: SaleProceedsProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'proceeds' });
  const text = useHoldingText();
  const proceeds = saleProceedsOf(holdings, text.fullName);
  if (!proceeds) return null;
  return (
    <Panel title={t('title')}>
      <Fact label={t('withholding')} value={text.money(`-${proceeds.withholding}`, 'TRY')} />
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
