import {
  headlineOf,
  offerSeriesId,
  rankOffers,
  type OfferBoard,
  type PaymentMethod,
  type ProductKey,
} from '@kesedar/core/offer';
import { AlertsOn } from '~/entity/alert';
import { PriceChart } from '~/entity/quote';
import { useServerNow, useToday } from '~/shared/lib';
import { Band, Button, dotted, EmptyState, Notice, Text } from '~/shared/ui';
import { newestTime } from '../../model/offerTimes';
import { useOfferWords } from '../../model/useOfferWords';
import { BuyingTips } from '../BuyingTips';
import { OfferPrice } from '../OfferPrice';
import { SellerList } from '../SellerList';

interface RankingProps {
  board: OfferBoard;
  productKey: ProductKey;
  method: PaymentMethod;
  isLive: boolean;
  onPick: (productKey: ProductKey) => void;
  onRetry: () => unknown;
}

export function Ranking({ board, productKey, method, isLive, onPick, onRetry }: RankingProps) {
  const { t, format, namesOf } = useOfferWords();
  const today = useToday();
  const rows = rankOffers(board.offers, productKey, method, useServerNow());
  const headline = headlineOf(rows, method);

  const unreachable = board.unreachable
    .filter(({ products }) => products.includes(productKey))
    .map(({ sellerName }) => sellerName);
  const unreachableNote = unreachable.length > 0 && (
    <Text size="caption" tone="muted" className={rows.length > 0 ? 'mt-2' : 'mt-2 text-center'}>
      {t('unreachable', { count: unreachable.length, names: unreachable.join(', ') })}
    </Text>
  );

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        tone="gold"
        title={t('empty.title')}
        message={t('empty.message')}>
        <Button variant="outlined" label={t('empty.action')} onPress={onRetry} />
        {unreachableNote}
      </EmptyState>
    );
  }

  const time = format.moment(newestTime(rows.map(({ offer }) => offer)), today);
  const product = namesOf(productKey).inSentence;
  const caption = headline?.rank
    ? dotted(
        t('cheapestOf', { product }),
        t('sellerCount', { count: rows.filter((row) => row.rank).length })
      )
    : t('lastSeen', { product });
  return (
    <>
      {!isLive && (
        <Notice
          icon="cloud-offline-outline"
          title={t('pricesFrom', { time, ns: 'markets' })}
          message={t('pricesFromHint')}
          className="mb-3"
        />
      )}
      {headline ? (
        <OfferPrice
          row={headline}
          caption={dotted(caption, format.moment(headline.offer.at, today))}
        />
      ) : (
        <Notice icon="card-outline" title={t('noCardSeller')} />
      )}
      <PriceChart
        of="cheapest"
        instrumentId={offerSeriesId(productKey, method)}
        initialRange="1W"
        tone="amber"
      />
      <Band />
      <SellerList rows={rows} />
      {unreachableNote}
      {headline?.rank && (
        <BuyingTips offers={board.offers} cheapest={headline} method={method} onPick={onPick} />
      )}
      <AlertsOn subject={productKey} method={method} />
    </>
  );
}
