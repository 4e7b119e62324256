import {
  againstRecentDays,
  cheapestPerGram,
  offerSeriesId,
  type PaymentMethod,
  type ProductKey,
  type RankedOffer,
  type SellerOffer,
} from '@kesedar/core/offer';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { historyQuery } from '~/entity/quote';
import { useServerNow } from '~/shared/lib';
import type { Tone } from '~/shared/theme';
import { Icon, Panel, Sheet, Text } from '~/shared/ui';
import { useOfferWords } from '../../model/useOfferWords';
import { WeightList } from '../WeightList';

const BUYERS_TONE = { under: 'gain', level: 'ink', over: 'loss' } as const;

interface TipProps {
  question: string;
  answer: string;
  detail: string;
  tone?: Tone;
  onPress?: () => unknown;
}

function Tip({ question, answer, detail, tone, onPress }: TipProps) {
  return (
    <Panel onPress={onPress} className="min-w-[150px] flex-1 gap-0.5">
      <Text size="caption" tone="muted">
        {question}
      </Text>
      <View className="flex-row items-center">
        <Text size="row" weight="semibold" tone={tone} className="flex-1">
          {answer}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
      </View>
      <Text size="caption" tone="muted">
        {detail}
      </Text>
    </Panel>
  );
}

interface BuyingTipsProps {
  offers: SellerOffer[];
  cheapest: RankedOffer;
  method: PaymentMethod;
  onPick: (productKey: ProductKey) => void;
}

/** When to buy, and which weight. */
export function BuyingTips({ offers, cheapest, method, onPick }: BuyingTipsProps) {
  const { t, aGram, namesOf, difference } = useOfferWords();
  const now = useServerNow();
  const month = useQuery(historyQuery(offerSeriesId(cheapest.offer.productKey, method), '1M'));
  const recent = againstRecentDays(cheapest.price, month.data ?? [], now);
  const timing = recent && { ...recent, ...difference(recent.percent) };
  const weights = cheapestPerGram(offers, method, now);
  const [best] = weights;
  const [choosing, setChoosing] = useState(false);

  function pick(productKey: ProductKey) {
    setChoosing(false);
    onPick(productKey);
  }

  return (
    <View className="mt-4 flex-row flex-wrap gap-2">
      <Tip
        question={t('timing.title')}
        answer={timing ? t(`timing.${timing.side}`, timing) : '–'}
        detail={timing ? t('timing.against', timing) : t(`timing.without.${month.status}`)}
        onPress={!timing && month.isError ? () => month.refetch() : undefined}
        tone={timing ? BUYERS_TONE[timing.side] : 'muted'}
      />
      {best && (
        <Tip
          question={t('weights.title')}
          answer={namesOf(best.offer.productKey).title}
          detail={aGram(best.perGram)}
          onPress={() => setChoosing(true)}
        />
      )}
      <Sheet title={t('weights.title')} visible={choosing} onClose={() => setChoosing(false)}>
        <WeightList weights={weights} onPick={pick} />
      </Sheet>
    </View>
  );
}
