import type { Day } from '@kesedar/core/calendar';
import { closeOn } from '@kesedar/core/market';
import {
  alternativesTo,
  holdingKeyOf,
  leadOverGold,
  quoteOfHolding,
  verdictOn,
} from '@kesedar/core/portfolio';
import { compact } from 'es-toolkit';
import { useCallback } from 'react';
import { toneOfFigure, useDayValues, useHoldingText } from '~/entity/holding';
import { useQuotes } from '~/entity/quote';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { useInvestment } from '../../model/useInvestment';
import { LiraBars, type LiraBar } from '../LiraBars';
import { sizeOf, type MeasureProps } from '../Measures';
import { Topic } from '../Topic';

const GOLD = holdingKeyOf('gram-gold');

const ALTERNATIVES = [
  ['gold', 'amber'],
  ['USD', 'azure'],
  ['EUR', 'azure-soft'],
] as const;

function useLeadOverGold({ holdings, investment }: MeasureProps) {
  const today = useToday();
  const quote = quoteOfHolding(GOLD, useQuotes());
  const { closes, closeOf, valueOn, loading } = useDayValues([
    { holding: GOLD, day: investment.flows[0]?.date ?? today },
  ]);
  const kept = closes.get(GOLD.instrumentId);
  const reaches = useCallback(
    (day: Day) => day >= today || closeOn(kept, day) !== undefined,
    [kept, today]
  );
  const reached = useInvestment(holdings, reaches);
  const lead = leadOverGold(reached.investment, {
    now: quote?.bid,
    priceOn(day, kind) {
      if (day >= today) return kind === 'buy' ? quote?.ask : quote?.bid;
      return kind === 'gift' ? valueOn(GOLD, day)?.bid : closeOf(GOLD, day);
    },
  });
  return { loading, lead, leftOut: lead === null ? [] : reached.leftOut };
}

export function Alternatives(props: MeasureProps) {
  const { t } = useTranslation('insights', { keyPrefix: 'alternatives' });
  const text = useHoldingText();
  const gold = useLeadOverGold(props);
  if (gold.loading) return <Topic loading title={t('title')} />;
  const result = alternativesTo(props.investment, props.rates, gold.lead);
  if (!result) return null;

  const bars = ALTERNATIVES.map(([name, colour]): LiraBar => {
    const { worth = null, lead = null } = result[name] ?? {};
    const verdict =
      lead === null
        ? t('unknown')
        : t(verdictOn(lead), { amount: text.brief(sizeOf(lead), 'TRY') });
    return {
      label: t(name),
      amount: worth,
      colour,
      note: { text: verdict, tone: toneOfFigure(lead) },
    };
  });
  const footnotes = compact([
    result.takenOut !== '0' && t('takenOut', { amount: text.brief(result.takenOut, 'TRY') }),
    gold.leftOut.length > 0 && t('leftOut', { names: text.names(gold.leftOut) }),
  ]);
  return (
    <Topic title={t('title')} summary={t('summary')} footnote={footnotes.join(' ') || undefined}>
      <LiraBars bars={[{ label: t('actual'), amount: result.actual, colour: 'action' }, ...bars]} />
    </Topic>
  );
}
