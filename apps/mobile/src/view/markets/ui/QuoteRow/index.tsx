import { bankOf, isSecurity } from '@kesedar/core/market';
import { priceCurrencyOf } from '@kesedar/core/portfolio';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { digitsOf, QuoteChange, useInstrumentNames, useIsStale, useQuote } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { Text, Touchable } from '~/shared/ui';
import { openInstrument } from '../../model/openInstrument';
import { PriceFlash } from '../PriceFlash';

export const QUOTE_COLUMN = 'w-[29%] min-w-[90px]';

export function QuoteRow({ id }: { id: string }) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const { title, subtitle } = useInstrumentNames()(id);
  const quote = useQuote(id);
  const tone = useIsStale(quote?.at) || !quote ? 'muted' : 'ink';
  const twoSided = !isSecurity(id);
  const qualifier = bankOf(id) ? subtitle : priceCurrencyOf(id) === 'USD' && 'USD';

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
        <Text figure size="caption" tone="muted">
          {quote ? <QuoteChange quote={quote} /> : t('noPrice')}
        </Text>
      </View>
      {twoSided && figure('bid')}
      {figure('ask')}
    </Touchable>
  );
}
