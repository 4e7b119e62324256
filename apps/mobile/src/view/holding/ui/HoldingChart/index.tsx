import { isSecurity } from '@kesedar/core/market';
import type { ValuedHolding } from '@kesedar/core/portfolio';
import { union } from 'es-toolkit';
import { EVERY_RANGE, PriceChart } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';

/** The price history, with the user's trades on it and a line at average cost. */
export function HoldingChart({
  valued: { holding, position, price, averageCost },
}: {
  valued: ValuedHolding;
}) {
  const { t } = useTranslation('portfolio');
  const { hidden } = useFormat();
  const average = Number(averageCost[position.currency]);
  return (
    <PriceChart
      instrumentId={price?.quote?.instrumentId ?? holding.instrumentId}
      ranges={EVERY_RANGE}
      of={isSecurity(holding.instrumentId) ? 'price' : 'askPrice'}
      trades={union(
        position.steps.map(({ transaction }) => transaction),
        position.splits
      )}
      reference={
        average > 0 && !hidden ? { value: average, label: t('holding.averageCost') } : undefined
      }
    />
  );
}
