import type { Quote } from '@kesedar/core/api';
import { bankOf, isSecurity } from '@kesedar/core/market';
import { priceCurrencyOf } from '@kesedar/core/portfolio';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { digitsOf, QuoteChange, useInstrumentNames, useIsStale, useQuote } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useIsNarrow } from '~/shared/lib';
import { Text, Touchable } from '~/shared/ui';
import { openInstrument } from '../../model/openInstrument';
import { DayLine } from '../DayLine';
import { PriceFlash } from '../PriceFlash';

export const QUOTE_COLUMN = 'w-[29%] min-w-[90px]';

interface QuoteRowProps {
  id: string;
  /** Shown until the row's own quote arrives. */
  known?: Quote;
  dayPrices?: readonly number[];
}

export function QuoteRow({ id, known, dayPrices = [] }: QuoteRowProps) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const { title, subtitle } = useInstrumentNames()(id);
  const quote = useQuote(id) ?? known;
  const tone = useIsStale(quote?.at) || !quote ? 'muted' : 'ink';
  const twoSided = !isSecurity(id);
  const qualifier = bankOf(id) ? subtitle : priceCurrencyOf(id) === 'USD' && 'USD';
  const hasRoom = !useIsNarrow();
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
        confined
        size="row"
        weight={side === 'ask' ? 'semibold' : 'regular'}
        tone={tone}
        aria-label={twoSided ? `${t(side)} ${price}` : undefined}
        className={clsx('pl-2 text-right', twoSided && side === 'ask' && QUOTE_COLUMN)}>
        {price}
      </Text>
    );
  }

  return (
    <Touchable onPress={() => openInstrument(id)} className="flex-row items-center py-[7px]">
      {quote && <PriceFlash price={quote.last} />}
      <View className="flex-1">
        <Text confined size="row" weight="semibold" tone={tone}>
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
}
