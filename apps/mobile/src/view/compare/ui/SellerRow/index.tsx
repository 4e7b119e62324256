import type { RankedOffer } from '@kesedar/core/offer';
import clsx from 'clsx';
import { View } from 'react-native';
import { useToday } from '~/shared/lib';
import { TINT_CLASS, useTextScale } from '~/shared/theme';
import { dotted, Text, Touchable } from '~/shared/ui';
import { useOfferWords } from '../../model/useOfferWords';

export function SellerRow({ row, onPress }: { row: RankedOffer; onPress: () => void }) {
  const { t, format, wholeLira } = useOfferWords();
  const { narrow, stacked } = useTextScale();
  const today = useToday();
  const { offer, rank } = row;
  const tone = rank ? 'ink' : 'muted';
  const accent = rank?.place === 1 ? 'gain' : 'muted';

  function describeRank() {
    if (!rank) return row.old ? format.moment(offer.at, today) : t('noCard');
    if (rank.place === 1) return t('cheapest');
    return format.price(rank.gap, 'TRY', {
      signed: true,
      decimals: Number(rank.gap) < 1 ? 2 : 0,
    });
  }

  const detail = dotted(
    t(offer.variant ? `variant.${offer.variant}` : `kind.${offer.sellerKind}`),
    row.old ? t(offer.frozen ? 'frozenPrice' : 'oldPrice') : t(`basis.${row.basis}`)
  );
  const price = wholeLira(row.price);
  const note = describeRank();
  const buyBack = offer.buyBackPrice !== undefined && wholeLira(offer.buyBackPrice);
  const namedBuyBack = buyBack && `${t('buyBack')} ${buyBack}`;
  return (
    <Touchable
      aria-label={dotted(offer.sellerName, price, note, detail, namedBuyBack)}
      onPress={onPress}
      className="min-h-[60px] flex-row flex-wrap content-center items-center gap-x-2 py-2">
      <View
        className={clsx(
          'mr-0.5 h-7 w-7 items-center justify-center rounded-lg',
          TINT_CLASS[accent]
        )}>
        <Text figure confined size="caption" weight="semibold" tone={accent}>
          {rank?.place ?? '–'}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text size="row" weight="semibold" tone={tone}>
          {offer.sellerName}
        </Text>
        <Text size="caption" tone="muted">
          {detail}
          {narrow && namedBuyBack && `\n${namedBuyBack}`}
        </Text>
      </View>
      {!narrow && (
        <Text figure tone="muted">
          {buyBack || '–'}
        </Text>
      )}
      <View
        className={
          stacked
            ? 'w-full flex-row flex-wrap items-baseline gap-x-3 pl-[38px]'
            : 'min-w-20 items-end gap-0.5'
        }>
        <Text figure size="row" weight="semibold" tone={tone}>
          {price}
        </Text>
        <Text figure size="caption" tone={accent}>
          {note}
        </Text>
      </View>
    </Touchable>
  );
}
