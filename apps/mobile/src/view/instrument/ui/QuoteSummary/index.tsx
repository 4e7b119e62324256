import {
  changeOf,
  isSecurity,
  istanbulDay,
  priceCurrencyOf,
  priceNatureOf,
  type Quote,
} from '@kesedar/core';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { arrowOf, digitsOf, useIsStale, usePriceStatus } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { toneOfChange } from '~/shared/theme';
import { Badge, BigAmount, Text } from '~/shared/ui';

/** The price, its change, and what kind of price it is. */
export function QuoteSummary({ subtitle, quote }: { subtitle?: string; quote: Quote }) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const today = useToday();
  const { live } = usePriceStatus();
  const stale = useIsStale(quote.at);
  const { instrumentId: id, at, asOf = at, delayMinutes: minutes } = quote;
  const price = (value: Big.BigSource) => format.price(value, priceCurrencyOf(id), digitsOf(id));
  const { amount, percent } = changeOf(quote);
  const change = `${price(new Big(amount).abs())} · ${format.percent(percent, { decimals: 2, signed: true })}`;

  return (
    <View>
      <Text tone="muted">
        {[subtitle, !isSecurity(id) && t('instrument.askPrice')].filter(Boolean).join(' · ')}
      </Text>
      <BigAmount value={price(quote.last)} tone={stale ? 'muted' : 'ink'} />
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Badge
          size="body"
          tone={stale ? 'muted' : toneOfChange(amount)}
          label={`${arrowOf(quote)} ${change}`.trim()}
        />
        <Text figure tone="muted" className="shrink">
          {stale || !live
            ? t('priceFrom', { time: format.moment(at, today) })
            : t(`instrument.natures.${priceNatureOf(quote)}`, {
                time: format.moment(asOf, today),
                day: format.shortDay(istanbulDay(asOf)),
                minutes,
              })}
        </Text>
      </View>
    </View>
  );
}
