import { router } from 'expo-router';
import { View } from 'react-native';
import { useCardLedgers, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { Chips, dotted } from '~/shared/ui';

/** Moves the open form to another card and keeps what was typed. Absent with one card. */
export function CardChoice({ ledger }: CardProps) {
  const { t } = useTranslation('everyday');
  const cards = useCardLedgers().map(({ card }) => card);
  if (cards.length < 2) return null;
  return (
    <View className="-my-2">
      <Chips
        layout="scroll"
        label={t('card')}
        options={cards.map(({ id, name, last4 }) => ({
          value: id,
          label: dotted(
            name,
            cards.some((other) => other.id !== id && other.name === name) && last4
          ),
        }))}
        value={ledger.card.id}
        onChange={(id) => router.setParams({ id })}
      />
    </View>
  );
}
