import { unitOf } from '@kesedar/core/market';
import type { Currency } from '@kesedar/core/money';
import type { ValuedHolding } from '@kesedar/core/portfolio';
import { useTranslation } from 'react-i18next';
import { InstrumentTile, TrendArrow, useIsStale } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { dotted, Row } from '~/shared/ui';
import { openHolding } from '../../model/links';
import { toneOfFigure, useHoldingText } from '../../model/useHoldingText';

export function HoldingRow({ valued, currency }: { valued: ValuedHolding; currency: Currency }) {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const text = useHoldingText();
  const { holding, price, oversold } = valued;
  const figures = valued.figures[currency];
  const stale = useIsStale(price?.quote?.at);

  const weighed = ['gram', 'ounce'].includes(unitOf(holding.instrumentId));
  const quantity =
    weighed || !price
      ? text.quantity(valued.quantity, holding.instrumentId)
      : format.quantity(valued.quantity);
  const pricing = price ? `${quantity} × ${text.price(price.amount, price.currency)}` : quantity;
  const gap = !price ? t('noPrice') : figures.cost === null && t('ratesPending');
  const cannotGain = price?.source === 'lira' && currency === 'TRY';

  return (
    <Row
      leading={<InstrumentTile id={holding.instrumentId} />}
      title={text.name(holding)}
      subtitle={
        price?.source !== 'lira' && (
          <>
            {dotted(pricing, price?.source === 'manual' && t('byHand'))}&nbsp;
            <TrendArrow quote={price?.quote} />
          </>
        )
      }
      value={text.brief(figures.value, currency)}
      valueTone={stale ? 'muted' : 'ink'}
      note={oversold ? t('checkSales') : gap || (!cannotGain && text.profit(figures, currency))}
      noteTone={oversold ? 'loss' : toneOfFigure(figures.unrealised)}
      onPress={() => openHolding(holding.id)}
    />
  );
}
