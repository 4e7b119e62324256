import { signOf, type Decimal } from '@kesedar/core/money';
import {
  afterInflation,
  alternativesTo,
  attributionOf,
  MIN_DAYS_TO_ANNUALISE,
  returnOf,
  type Investment,
  type Valuation,
} from '@kesedar/core/portfolio';
import { useTranslation } from 'react-i18next';
import { PerCurrencyTiles, toneOfFigure, useHoldingText } from '~/entity/holding';
import { useInflation, usePastPrices, useQuote } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { LiraBars, type LiraBar } from '../LiraBars';
import { Topic } from '../Topic';

interface Props {
  investment: Investment;
  rates: Valuation['rates'];
}

const sideOf = (lead: Decimal) => (signOf(lead) < 0 ? 'behind' : 'ahead');
const sizeOf = (lead: Decimal) => lead.replace('-', '');

export function Return({ investment, gifts }: Pick<Props, 'investment'> & { gifts: boolean }) {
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
      footnote={gifts ? t('gifts') : undefined}>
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

export function Inflation({ investment }: Pick<Props, 'investment'>) {
  const { t } = useTranslation('insights', { keyPrefix: 'inflation' });
  const format = useFormat();
  const { index, loading } = useInflation();
  if (loading) return <Topic loading title={t('title')} />;
  const real = afterInflation(investment, index);
  if (!real?.percent) return <Topic title={t('title')} summary={t('unknown')} />;
  const footnote = t('source', { month: format.longMonth(real.lastMonth) });
  if (!real.measured) return <Topic title={t('title')} summary={`${t('tooSoon')} ${footnote}`} />;
  return (
    <Topic
      title={t('title')}
      summary={t(sideOf(real.gain), { percent: format.percent(sizeOf(real.percent)) })}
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

export function Attribution({ investment, rates }: Props) {
  const { t } = useTranslation('insights', { keyPrefix: 'attribution' });
  const format = useFormat();
  const parts = attributionOf(investment, rates);
  if (!parts) return <Topic title={t('title')} summary={t('unknown')} />;
  const story =
    Number(parts.dollar) < 1 ? 'noLift' : Number(parts.asset) <= -1 ? 'onlyLift' : 'shared';
  const percent = format.percent(parts.dollarPercent ?? 100);
  return (
    <Topic title={t('title')} summary={t(story, { percent })}>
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

const ALTERNATIVES = [
  ['gold', 'amber'],
  ['USD', 'azure'],
  ['EUR', 'azure-soft'],
] as const;

export function Alternatives({ investment, rates }: Props) {
  const { t } = useTranslation('insights', { keyPrefix: 'alternatives' });
  const text = useHoldingText();
  const { priceOn, loading } = usePastPrices('gram-gold');
  const gold = { priceOn, now: useQuote('gram-gold')?.bid };
  if (loading) return <Topic loading title={t('title')} />;
  const result = alternativesTo(investment, rates, gold);
  if (!result) return null;

  const bars = ALTERNATIVES.map(([name, colour]): LiraBar => {
    const { worth = null, lead = null } = result[name] ?? {};
    const verdict =
      lead === null ? t('unknown') : t(sideOf(lead), { amount: text.brief(sizeOf(lead), 'TRY') });
    return {
      label: t(name),
      amount: worth,
      colour,
      note: { text: verdict, tone: toneOfFigure(lead) },
    };
  });
  return (
    <Topic
      title={t('title')}
      summary={t('summary')}
      footnote={
        result.takenOut === '0'
          ? undefined
          : t('takenOut', { amount: text.brief(result.takenOut, 'TRY') })
      }>
      <LiraBars bars={[{ label: t('actual'), amount: result.actual, colour: 'action' }, ...bars]} />
    </Topic>
  );
}
