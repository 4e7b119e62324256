import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardFormat, useCardTotals, type CardProps } from '~/entity/card';
import { Text } from '~/shared/ui';
import { useLiraValue } from '../../model/useLiraValue';
import { LimitUse } from './LimitUse';

const MOST_CHARACTERS_AT_FULL_SIZE = 11;

export function CardFace({ ledger }: CardProps) {
  const { t } = useTranslation('cards');
  const { card, currency } = ledger;
  const total = useCardFormat(ledger).kurus(useCardTotals(ledger).totalOwed);
  const inLira = useLiraValue(ledger);
  const heading = currency ? card.name : card.bank;
  return (
    <View className="rounded-2xl bg-navy px-5 py-4">
      {heading !== '' && (
        <Text weight="semibold" tone="on-navy" numberOfLines={1} className="mb-1">
          {heading}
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
      {currency ? (
        <Text figure size="caption" tone="on-navy-muted">
          {inLira}
        </Text>
      ) : (
        <LimitUse ledger={ledger} />
      )}
    </View>
  );
}
