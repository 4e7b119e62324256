import { View } from 'react-native';
import { useCardFormat, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { usePalette } from '~/shared/theme';
import { Text } from '~/shared/ui';

export const BALANCES = ['closed', 'open', 'accumulated'] as const;

export const BALANCE_COLOURS = {
  closed: 'amber',
  open: 'azure-mid',
  accumulated: 'azure-soft',
} as const;

/** One of a card's three balances, with the dot that keys it to the bar on the card's face. */
export function Balance({ ledger, name }: CardProps & { name: (typeof BALANCES)[number] }) {
  const { t } = useTranslation('cards');
  const format = useCardFormat(ledger);
  const backgroundColor = usePalette()[BALANCE_COLOURS[name]];
  const { open, openStatement } = ledger;
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-1.5">
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor }} />
        <Text size="caption" tone="muted">
          {t(name)}
        </Text>
      </View>
      <Text figure size={name === 'closed' ? 'heading' : 'row'} weight="semibold">
        {format.kurus(ledger[name])}
      </Text>
      {name === 'open' && openStatement.amount > open && (
        <Text figure size="caption" tone="muted">
          {t('interestAtCut', { amount: format.kurus(openStatement.amount - open) })}
        </Text>
      )}
    </View>
  );
}
