import type { Decimal } from '@kesedar/core/money';
import {
  afterInflation,
  attributionOf,
  MIN_DAYS_TO_ANNUALISE,
  priceIndexOf,
  returnOf,
  verdictOn,
  type Investment,
  type Valuation,
  type ValuedHolding,
} from '@kesedar/core/portfolio';
import { useMemo } from 'react';
import { PerCurrencyTiles, toneOfFigure, useHoldingText } from '~/entity/holding';
import { useInflation } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { useInvestment } from '../../model/useInvestment';
import { LiraBars } from '../LiraBars';
import { Topic } from '../Topic';

export interface MeasureProps {
  holdings: readonly ValuedHolding[];
  investment: Investment;
  rates: Valuation['rates'];
}

export const sizeOf = (lead: Decimal) => lead.replace('-', '');

export function Return({ investment, footnote }: MeasureProps & { footnote?: string }) {
  const { t } = useTranslation('insights', { keyPrefix: 'returns' });
  const format = useFormat();
  const text = useHoldingText();
  const result = returnOf(investment, useToday());
  if (!result) return null;
  const { annualised, since, percent, gain } = result;
  const measure = annualised ? 'yearly' : 'soFar';
  return (
    <Topic
      first
      title={t(measure)}
      summary={t(`${measure}Why`, { day: format.day(since), days: MIN_DAYS_TO_ANNUALISE })}
      footnote={footnote}>
      <PerCurrencyTiles
        tile={(currency) => ({
          label: t('in', { currency }),
          figure: text.percent(percent[currency]),
          note: gain[currency] === null ? t('noRate') : text.change(gain[currency], currency),
          tone: toneOfFigure(gain[currency]),
        })}
      />
    </Topic>
  );
}

export function Inflation({ holdings }: MeasureProps) {
  const { t } = useTranslation('insights', { keyPrefix: 'inflation' });
  const format = useFormat();
  const text = useHoldingText();
  const { index, loading } = useInflation();
  const reaches = useMemo(() => priceIndexOf(index)?.reaches, [index]);
  const { investment, leftOut } = useInvestment(holdings, reaches);
  if (loading) return <Topic loading title={t('title')} />;
  const real = afterInflation(investment, index);
  if (!real?.percent) return <Topic title={t('title')} summary={t('unknown')} />;
  const source = t('source', { month: format.longMonth(real.lastMonth) });
  const footnote =
    leftOut.length > 0 ? `${source} ${t('leftOut', { names: text.names(leftOut) })}` : source;
  if (!real.measured) return <Topic title={t('title')} summary={`${t('tooSoon')} ${footnote}`} />;
  return (
    <Topic
      title={t('title')}
      summary={t(verdictOn(real.gain), { percent: format.percent(sizeOf(real.percent)) })}
      footnote={footnote}>
      <LiraBars
        gains
        bars={[
          { label: t('nominal'), amount: real.nominalGain, colour: 'azure-soft' },
          { label: t('real'), amount: real.gain, colour: 'action' },
        ]}
      />
    </Topic>
  );
}

export function Attribution({ investment, rates }: MeasureProps) {
  const { t } = useTranslation('insights', { keyPrefix: 'attribution' });
  const format = useFormat();
  const parts = attributionOf(investment, rates);
  if (!parts) return <Topic title={t('title')} summary={t('unknown')} />;
  const percent = format.percent(parts.dollarPercent ?? 100);
  return (
    <Topic title={t('title')} summary={t(parts.story, { percent })}>
      <LiraBars
        gains
        bars={[
          { label: t('asset'), amount: parts.asset, colour: 'action' },
          { label: t('dollar'), amount: parts.dollar, colour: 'azure' },
        ]}
      />
    </Topic>
  );
}
