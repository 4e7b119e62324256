import { bankOf, instrumentOf, isSecurity, type Currency, type ValuedHolding } from '@kesedar/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted, useHoldingText } from '~/entity/holding';
import { PriceStatus, TrendArrow, useIsStale, usePriceStatus } from '~/entity/quote';
import { BigAmount, Text } from '~/shared/ui';

function originOf(quotedId: string | undefined) {
  if (!quotedId) return 'manual';
  if (bankOf(quotedId)) return 'bank';
  if (isSecurity(quotedId)) return 'single';
  return instrumentOf(quotedId).kind === 'bazaar' ? 'bazaar' : 'market';
}

export function HoldingValue({ valued, currency }: { valued: ValuedHolding; currency: Currency }) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const { holding, quantity, price, figures } = valued;
  const stale = useIsStale(price?.quote?.at);
  const { live } = usePriceStatus();
  const pricing =
    price &&
    price.source !== 'lira' &&
    `${t(`holding.priceAt.${originOf(price.quote?.instrumentId)}`)} ${text.price(price.amount, price.currency)}`;
  return (
    <View>
      <Text tone="muted">
        {dotted(text.quantity(quantity, holding.instrumentId), pricing)}&nbsp;
        <TrendArrow quote={price?.quote} />
      </Text>
      <BigAmount
        value={text.money(figures[currency].value, currency)}
        tone={stale ? 'muted' : 'ink'}
      />
      {price?.quote && !live && <PriceStatus />}
    </View>
  );
}
