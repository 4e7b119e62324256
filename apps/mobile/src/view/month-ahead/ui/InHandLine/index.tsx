import type { Forecast } from '@kesedar/core/forecast';
import { View } from 'react-native';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Icon, Text, Touchable } from '~/shared/ui';
import { openInHand } from '../../model/routes';

export function InHandLine({ forecast: { hand, start, today } }: { forecast: Forecast }) {
  const { t } = useTranslation('planning', { keyPrefix: 'inHand' });
  const format = useFormat();
  const lira = useRoundLira();
  return (
    <Touchable onPress={openInHand} className="mt-1 min-h-11 flex-row items-center gap-2">
      <View className="flex-1">
        <Text tone="muted">{t('today')}</Text>
        {(hand.amount !== start || hand.date !== today) && (
          <Text size="caption" tone="muted">
            {t('from', { amount: lira(hand.amount), day: format.nearDay(hand.date, today) })}
          </Text>
        )}
      </View>
      <Text figure size="row" weight="semibold">
        {lira(start)}
      </Text>
      <Icon name="pencil-outline" size={16} tone="muted" />
    </Touchable>
  );
}
