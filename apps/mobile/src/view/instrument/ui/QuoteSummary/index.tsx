import type { Quote } from '@kesedar/core/api';
import { changeOf, isSecurity, isWidenedQuote } from '@kesedar/core/market';
import { Big } from '@kesedar/core/money';
import { priceCurrencyOf } from '@kesedar/core/portfolio';
import { View } from 'react-native';
import { arrowOf, digitsOf, useIsStale, useQuoteAge } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { toneOfChange } from '~/shared/theme';
import { Badge, BigAmount, dotted, Text } from '~/shared/ui';

/** The price, its change, and what kind of price it is. */
export function QuoteSummary({ subtitle, quote }: { subtitle?: string; quote: Quote }) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const age = useQuoteAge(quote);
  const stale = useIsStale(quote.at);
  const id = quote.instrumentId;
  const price = (value: Big.BigSource) => format.price(value, priceCurrencyOf(id), digitsOf(id));
  const { amount, percent } = changeOf(quote);
  const change = `${price(new Big(amount).abs())} · ${format.percent(percent, { decimals: 2, signed: true })}`;

  return (
    <View>
      <Text tone="muted">{dotted(subtitle, !isSecurity(id) && t('instrument.askPrice'))}</Text>
      <BigAmount value={price(quote.last)} tone={stale ? 'muted' : 'ink'} />
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {!isWidenedQuote(quote) && (
          <Badge
            size="body"
            tone={stale ? 'muted' : toneOfChange(amount)}
            label={`${arrowOf(quote)} ${change}`.trim()}
          />
        )}
        <Text figure tone="muted" className="shrink">
          {age?.text}
        </Text>
      </View>
    </View>
  );
}
