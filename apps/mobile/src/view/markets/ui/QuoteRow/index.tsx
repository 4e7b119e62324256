import type { Quote } from '@kesedar/core/api';
import { bankOf, isSecurity } from '@kesedar/core/market';
import { priceCurrencyOf } from '@kesedar/core/portfolio';
import { memo } from 'react';
import { View } from 'react-native';
import { digitsOf, QuoteChange, useInstrumentNames, useIsStale, useQuote } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useTextScale } from '~/shared/theme';
import { Text, Touchable } from '~/shared/ui';
import { openInstrument } from '../../model/openInstrument';
import { useQuoteLayout } from '../../model/tableLayouts';
import { DayLine } from '../DayLine';
import { PriceFlash } from '../PriceFlash';

interface QuoteRowProps {
  id: string;
  /** Shown until the row's own quote arrives. */
  known?: Quote;
  dayPrices?: readonly number[];
}

export const QuoteRow = memo(function QuoteRow({ id, known, dayPrices = [] }: QuoteRowProps) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const { title, subtitle } = useInstrumentNames()(id);
  const quote = useQuote(id) ?? known;
  const tone = useIsStale(quote?.at) || !quote ? 'muted' : 'ink';
  const twoSided = !isSecurity(id);
  const qualifier = bankOf(id) ? subtitle : priceCurrencyOf(id) === 'USD' && 'USD';
  const hasRoom = !useTextScale().narrow;
  const layout = useQuoteLayout();
  const dayLine = (width: number, height: number) =>
    quote &&
    hasRoom &&
    tone === 'ink' &&
    dayPrices.length > 1 && <DayLine prices={dayPrices} {...{ quote, width, height }} />;
  const change = (
    <Text figure size="caption" tone="muted" className="shrink">
      {quote ? <QuoteChange quote={quote} /> : t('noPrice')}
    </Text>
  );

  function figure(side: 'bid' | 'ask') {
    if (!quote) return null;
    const price = format.number(quote[side], digitsOf(id));
    return (
      <Text
        figure
        size="row"
        weight={side === 'ask' ? 'semibold' : 'regular'}
        tone={tone}
        aria-label={twoSided ? `${t(side)} ${price}` : undefined}
        className="pl-2 text-right"
        style={twoSided && side === 'ask' && layout.lastColumn}>
        {price}
      </Text>
    );
  }

  return (
    <Touchable
      onPress={() => openInstrument(id)}
      className="flex-row flex-wrap items-center justify-end py-[7px]">
      {quote && <PriceFlash price={quote.last} />}
      <View className="flex-1" style={twoSided && layout.name}>
        <Text size="row" weight="semibold" tone={tone}>
          {qualifier ? `${title} (${qualifier})` : title}
        </Text>
        {twoSided ? (
          <View className="flex-row items-center gap-2">
            {change}
            {dayLine(48, 14)}
          </View>
        ) : (
          <Text size="caption" tone="muted" numberOfLines={1} className="pr-3">
            {subtitle}
          </Text>
        )}
      </View>
      {twoSided ? (
        <>
          {figure('bid')}
          {figure('ask')}
        </>
      ) : (
        <>
          {dayLine(56, 26)}
          <View className="min-w-[29%] items-end">
            {figure('ask')}
            {change}
          </View>
        </>
      )}
    </Touchable>
  );
});
