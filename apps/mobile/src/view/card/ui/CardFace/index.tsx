import { View } from 'react-native';
import { useCardFormat, useCardTotals, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { BigAmount, Text } from '~/shared/ui';
import { useLiraValue } from '../../model/useLiraValue';
import { LimitUse } from './LimitUse';

const PADDING = 40;

export function CardFace({ ledger }: CardProps) {
  const { t } = useTranslation('cards');
  const { card, currency } = ledger;
  const total = useCardFormat(ledger).kurus(useCardTotals(ledger).totalOwed);
  const inLira = useLiraValue(ledger);
  const heading = currency ? card.name : card.bank;
  return (
    <View className="rounded-2xl bg-navy px-5 py-4">
      <View className="flex-row flex-wrap-reverse justify-between gap-x-3">
        <Text tone="on-navy-muted">{t('totalDebt')}</Text>
        <View className="max-w-full flex-row gap-2">
          {heading !== '' && (
            <Text weight="semibold" tone="on-navy" numberOfLines={1} className="shrink">
              {heading}
            </Text>
          )}
          <Text figure tone="on-navy-muted" className="shrink-0">
            •••• {card.last4}
          </Text>
        </View>
      </View>
      <View className="mb-1.5">
        <BigAmount value={total} tone="on-navy" fractionTone="on-navy-muted" inset={PADDING} />
      </View>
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
