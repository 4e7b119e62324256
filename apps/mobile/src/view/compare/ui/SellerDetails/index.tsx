import { MINUTE_MS } from '@kesedar/core/calendar';
import { toDecimal } from '@kesedar/core/money';
import {
  offerAsHolding,
  offerSeriesId,
  sellBackResult,
  type RankedOffer,
} from '@kesedar/core/offer';
import { router } from 'expo-router';
import { Linking, View } from 'react-native';
import { PriceChart } from '~/entity/quote';
import { useServerNow, useToday } from '~/shared/lib';
import { toneOfChange } from '~/shared/theme';
import { Button, dotted, Fact, Notice, Panel, showFailure, Text } from '~/shared/ui';
import { useOfferWords } from '../../model/useOfferWords';
import { OfferPrice } from '../OfferPrice';

function useAge(at: string) {
  const { t, format } = useOfferWords();
  const today = useToday();
  const minutes = Math.ceil((useServerNow() - Date.parse(at)) / MINUTE_MS);
  if (minutes < 1) return t('sheet.justNow');
  return minutes < 60 ? t('sheet.minutesAgo', { minutes }) : format.moment(at, today);
}

export function SellerDetails({ row, onLeave }: { row: RankedOffer; onLeave: () => void }) {
  const { t, format } = useOfferWords();
  const { offer, price, basis } = row;
  const age = useAge(offer.at);
  const [method, otherMethod] =
    basis === 'card' ? (['card', 'transfer'] as const) : (['transfer', 'card'] as const);
  const otherPrice = basis === 'listed' ? undefined : offer[`${otherMethod}Price`];
  const sellBack = sellBackResult(row);

  function recordPurchase() {
    onLeave();
    const params = { type: 'gold-physical', ...offerAsHolding(offer), total: toDecimal(price) };
    router.navigate({ pathname: '/holding/new', params });
  }

  return (
    <>
      <Text weight="medium">{offer.title}</Text>
      <Text size="caption" tone="muted" className="mb-4 mt-0.5">
        {dotted(t(`kind.${offer.sellerKind}`), offer.merchant)}
      </Text>
      {row.old && (
        <Notice
          icon="time-outline"
          title={t(offer.frozen ? 'sheet.frozen' : 'sheet.old')}
          className="mb-3"
        />
      )}
      <OfferPrice row={row} caption={t(`sheet.${basis}`)} />
      <PriceChart
        instrumentId={offerSeriesId(offer.productKey, method, offer.sellerId)}
        initialRange="1W"
        tone="amber"
      />
      <Panel className="mt-2">
        {otherPrice !== undefined && (
          <Fact label={t(`sheet.${otherMethod}`)} value={format.price(otherPrice)} />
        )}
        {sellBack && (
          <>
            <Fact label={t('buyBack')} value={format.price(sellBack.proceeds)} />
            <Fact
              label={t('sheet.sellBack')}
              value={dotted(format.price(sellBack.amount), format.percent(sellBack.percent))}
              tone={toneOfChange(sellBack.amount)}
            />
          </>
        )}
        <Fact label={t(offer.frozen ? 'sheet.sameSince' : 'sheet.checked')} value={age} />
      </Panel>
      <View className="mt-4 flex-row flex-wrap gap-3">
        <Button
          variant="outlined"
          label={t('sheet.visit')}
          onPress={() => Linking.openURL(offer.url).catch(showFailure)}
          className="flex-1"
        />
        <Button label={t('sheet.bought')} onPress={recordPurchase} className="flex-1" />
      </View>
    </>
  );
}
