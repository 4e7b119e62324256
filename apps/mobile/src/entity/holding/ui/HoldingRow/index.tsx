import { trendOf, unitOf } from '@kesedar/core/market';
import type { Currency } from '@kesedar/core/money';
import { currentTermOf, type ValuedHolding } from '@kesedar/core/portfolio';
import type { ComponentProps } from 'react';
import { useInstrumentNames, useIsStale } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { dotted, Row, Span } from '~/shared/ui';
import { holdingDisplayOf, type HoldingDisplay } from '../../model/displays';
import { useOpenHolding } from '../../model/links';
import { toneOfFigure, useHoldingText } from '../../model/useHoldingText';
import { DayMove } from '../DayMove';
import { HoldingTile } from '../HoldingTile';

type RowParts = Partial<ComponentProps<typeof Row>>;

interface HoldingRowProps {
  valued: ValuedHolding;
  currency: Currency;
  /** A split that is not recorded would make its profit false. */
  doubted?: boolean;
}

export function HoldingRow({ valued, currency, doubted }: HoldingRowProps) {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const text = useHoldingText();
  const today = useToday();
  const openHolding = useOpenHolding();
  const namesOf = useInstrumentNames();
  const { holding, price, oversold, sums } = valued;
  const { screen, showsName } = holdingDisplayOf(holding);
  const figures = valued.figures[currency];
  const stale = useIsStale(price?.quote?.at);

  function verdict(): RowParts {
    if (oversold) return { note: t('checkSales'), noteTone: 'loss' };
    if (doubted) return { note: t('actions.check'), noteTone: 'gold' };
    if (!price) return { note: t('noPrice') };
    if (sums.cost[currency] === null) return { note: t('ratesPending') };
    if (screen === 'money' && currency === price.currency) return {};
    return { note: text.profit(figures, currency), noteTone: toneOfFigure(figures.unrealised) };
  }

  const parts: Record<HoldingDisplay['screen'], () => RowParts> = {
    money: () => ({}),
    market() {
      const { instrumentId } = holding;
      const fullName = showsName ? namesOf(instrumentId).subtitle : undefined;
      if (!price) return { fullName, subtitle: text.quantity(valued.quantity, instrumentId) };
      const quantity = ['gram', 'ounce'].includes(unitOf(instrumentId))
        ? text.quantity(valued.quantity, instrumentId)
        : format.quantity(valued.quantity);
      const pricing = `${quantity} × ${text.price(price.amount, price.currency)}`;
      const opposed = price.quote && trendOf(price.quote) * Number(sums.unrealised[currency]) < 0;
      return {
        fullName,
        subtitle: (
          <>
            {dotted(pricing, price.source === 'manual' && t('byHand'))}
            <DayMove quote={price.quote} dated={opposed} />
          </>
        ),
      };
    },
    deposit() {
      const term = currentTermOf(valued.position);
      if (!term) return {};
      const subtitle = dotted(text.place(holding), text.maturity(term.maturity, today));
      return {
        title: text.term(term),
        subtitle: term.maturity > today ? subtitle : <Span tone="gold">{subtitle}</Span>,
      };
    },
  };

  return (
    <Row
      leading={<HoldingTile holding={holding} />}
      title={text.name(holding)}
      value={text.brief(figures.value, currency)}
      valueTone={stale ? 'muted' : 'ink'}
      onPress={() => openHolding(holding.id)}
      {...parts[screen]()}
      {...verdict()}
    />
  );
}
