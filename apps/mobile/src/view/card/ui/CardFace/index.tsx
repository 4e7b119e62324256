import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CardProps } from '~/entity/card';
import { ProgressBar, Text } from '~/shared/ui';
import { useCardFormat } from '../../model/useCardFormat';
import { BALANCES, BALANCE_COLOURS } from '../Balance';

const MOST_CHARACTERS_AT_FULL_SIZE = 11;

export function CardFace({ ledger }: CardProps) {
  const { t } = useTranslation('cards');
  const format = useCardFormat();
  const { card, totalOwed, available } = ledger;
  const total = format.kurus(totalOwed);
  const parts = BALANCES.map((name) => ({
    share: ledger[name] / card.limit,
    colour: BALANCE_COLOURS[name],
  }));
  return (
    <View className="rounded-2xl bg-navy px-5 py-4">
      {card.bank !== '' && (
        <Text weight="semibold" tone="on-navy" numberOfLines={1} className="mb-1">
          {card.bank}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text tone="on-navy-muted">{t('totalDebt')}</Text>

        <Text figure tone="on-navy-muted">
          •••• {card.last4}
        </Text>
      </View>
      <Text
        figure
        confined
        size={total.length <= MOST_CHARACTERS_AT_FULL_SIZE ? 'hero' : 'title'}
        tone="on-navy"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="mb-1.5 tracking-[-0.7px]">
        {total}
      </Text>
      <ProgressBar label={t('limitUsed')} parts={parts} track="navy-line" />
      <View className="mt-2 flex-row flex-wrap justify-between gap-x-3">
        <Text figure size="caption" tone="on-navy-muted">
          {t('available', { amount: format.brief(Math.max(0, available)) })}
        </Text>
        <Text figure size="caption" tone="on-navy-muted">
          {t('limit', { amount: format.brief(card.limit) })}
        </Text>
      </View>
    </View>
  );
}
