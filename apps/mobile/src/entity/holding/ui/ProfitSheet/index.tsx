import type { Currency } from '@kesedar/core/money';
import {
  explainProfit,
  isInvested,
  isQuoted,
  type Valuation,
  type ValuedHolding,
} from '@kesedar/core/portfolio';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { dotted, Fact, Panel, Rule, Sheet, Text } from '~/shared/ui';
import { toneOfFigure, useHoldingText } from '../../model/useHoldingText';
import { SaleProceeds } from '../SaleProceeds';

interface ProfitSheetProps {
  holdings: readonly ValuedHolding[];
  currency: Currency;
  rates: Valuation['rates'];
  visible: boolean;
  onClose: () => void;
}

function Working({ holdings, currency, rates }: Omit<ProfitSheetProps, 'visible' | 'onClose'>) {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const text = useHoldingText();
  const {
    value,
    valueInLira,
    cost,
    costInLira,
    averageRate,
    unrealised,
    percent,
    realised,
    total,
  } = explainProfit(holdings, currency);
  const open = holdings.filter(({ closed }) => !closed);
  const single = open.length === 1 ? open.find(({ holding }) => isQuoted(holding)) : undefined;
  const foreign = currency !== 'TRY';
  const signed = (figure: string | null) => text.money(figure, currency, { signed: true });
  return (
    <View className="gap-2">
      {open.length > 0 && (
        <>
          <Panel>
            {single && (
              <Fact
                label={t('profit.quantity')}
                value={text.quantity(single.quantity, single.holding.instrumentId)}
              />
            )}
            {single?.price && (
              <Fact
                label={t('profit.price')}
                value={`× ${format.price(single.price.amount, single.price.currency, { maxDecimals: 6 })}`}
              />
            )}
            {single?.price?.currency === 'USD' && (
              <Fact
                label={t('profit.rateNow', { currency: 'USD' })}
                value={`× ${text.rate(rates.USD)}`}
              />
            )}
            {foreign && (
              <>
                <Fact label={t('profit.valueInLira')} value={text.money(valueInLira, 'TRY')} />
                <Fact
                  label={t('profit.rateNow', { currency })}
                  value={`÷ ${text.rate(rates[currency])}`}
                />
              </>
            )}
            <Fact label={t('profit.value')} value={text.money(value, currency)} />
          </Panel>
          <Panel>
            {single && (
              <Fact
                label={t('holding.averageCost')}
                value={text.ownPrice(single.averageCost.TRY, 'TRY')}
              />
            )}
            {foreign && (
              <>
                <Fact label={t('profit.costInLira')} value={text.money(costInLira, 'TRY')} />
                {cost !== '0' && (
                  <Fact
                    label={t('profit.ratePaid', { currency })}
                    value={`÷ ${text.rate(averageRate)}`}
                  />
                )}
              </>
            )}
            <Fact label={t('profit.cost')} value={text.money(cost, currency)} />
          </Panel>
        </>
      )}
      <View className="px-4">
        <Fact
          label={t('profit.unrealised')}
          value={dotted(signed(unrealised), percent && text.percent(percent))}
          tone={toneOfFigure(unrealised)}
        />
        <Fact label={t('profit.realised')} value={signed(realised)} tone={toneOfFigure(realised)} />
        <Rule />
        <Fact label={t('profit.total')} value={signed(total)} tone={toneOfFigure(total)} />
        <Text size="caption" tone="muted" className="mt-2">
          {t(foreign ? 'profit.inForeign' : 'profit.inLira')}
          {percent !== null &&
            !open.every(({ holding }) => isInvested(holding)) &&
            ` ${t('profit.withoutCash')}`}
        </Text>
      </View>
      <SaleProceeds holdings={open} />
    </View>
  );
}

/** How a profit or loss came about. */
export function ProfitSheet({ visible, onClose, ...working }: ProfitSheetProps) {
  const { t } = useTranslation('portfolio');
  return (
    <Sheet
      title={t('profit.title', { currency: working.currency })}
      visible={visible}
      onClose={onClose}>
      <Working {...working} />
    </Sheet>
  );
}
