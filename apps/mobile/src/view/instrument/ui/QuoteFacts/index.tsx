import type { Quote } from '@kesedar/core/api';
import { bankOf, dealPrice, isSecurity, spreadOf } from '@kesedar/core/market';
import { priceCurrencyOf } from '@kesedar/core/portfolio';
import { View } from 'react-native';
import { digitsOf, useIsStale } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Fact, Notice, Panel, Text } from '~/shared/ui';
import { sourceName } from '../../model/sourceName';

const SIDES = ['bid', 'ask'] as const;

export function QuoteFacts({ quote }: { quote: Quote }) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const today = useToday();
  const tone = useIsStale(quote.at) ? 'muted' : 'ink';
  const { instrumentId: id, valuation } = quote;
  const price = (value: number | string) => format.price(value, priceCurrencyOf(id), digitsOf(id));

  return (
    <View className="mt-3">
      {quote.outOfHours && (
        <Notice
          icon="moon-outline"
          title={t('banks.outOfHours')}
          message={
            valuation
              ? t(valuation.isMarket ? 'banks.marketPrices' : 'banks.inHoursPrices', {
                  bid: price(valuation.bid),
                  ask: price(valuation.ask),
                })
              : t('banks.outOfHoursHint')
          }
          className="mb-3"
        />
      )}
      {!isSecurity(id) && (
        <>
          <View className="mb-3 flex-row flex-wrap gap-2">
            {SIDES.map((side) => (
              <Panel key={side} className="flex-1">
                <Text size="caption" tone="muted">
                  {t(side)}
                </Text>
                <Text figure size="section" tone={tone}>
                  {price(quote[side])}
                </Text>
                <Text size="caption" tone="muted">
                  {t(`instrument.${side}Means`)}
                </Text>
              </Panel>
            ))}
          </View>
          {bankOf(id) !== undefined && (
            <Fact
              label={t('instrument.afterTax')}
              value={price(dealPrice(quote, 'buy', today))}
              tone={tone}
            />
          )}
          <Fact
            label={t('instrument.spread')}
            value={format.percent(spreadOf(quote, today), { decimals: 2 })}
          />
        </>
      )}
      {quote.prevClose !== quote.last && (
        <Fact label={t('instrument.previousClose')} value={price(quote.prevClose)} />
      )}
      <Fact label={t('instrument.source')} value={sourceName(quote.source)} />
      <Fact label={t('instrument.confirmed')} value={format.moment(quote.at, today)} />
    </View>
  );
}
