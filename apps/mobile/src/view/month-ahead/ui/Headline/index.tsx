import type { CardHabit } from '@kesedar/core/card';
import type { Forecast } from '@kesedar/core/forecast';
import { View } from 'react-native';
import { sumsText } from '~/entity/debt';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { BigAmount, Text } from '~/shared/ui';

interface HeadlineProps {
  forecasts: Record<CardHabit, Forecast>;
  habit: CardHabit;
}

export function Headline({ forecasts, habit }: HeadlineProps) {
  const { t } = useTranslation(['planning', 'debts']);
  const format = useFormat();
  const lira = useRoundLira();
  const { lowest, nextIncome, horizon, unpriced } = forecasts[habit];
  const { interest, lowest: onMinimums } = forecasts.minimum;
  const isShort = lowest.balance < 0;
  const costs = {
    left: lira(Math.abs(onMinimums.balance)),
    first: lira(interest.first),
    all: lira(interest.all),
  };

  function remark() {
    if (habit === 'minimum')
      return t(interest.first > 0 ? 'ahead.minimumsCost' : 'ahead.minimumsCostLater', costs);
    if (!isShort) return t('ahead.afterAll');
    return interest.first > 0
      ? t(onMinimums.balance < 0 ? 'ahead.minimumsShort' : 'ahead.minimumsLeave', costs)
      : t('ahead.lowestOn', { day: format.weekday(lowest.date) });
  }

  return (
    <View accessible>
      <Text tone="muted">
        {t(isShort ? (nextIncome ? 'ahead.lowest' : 'ahead.lowestUntil') : 'ahead.free', {
          day: format.shortDay(horizon),
        })}
      </Text>
      <BigAmount value={format.kurus(lowest.balance)} tone={isShort ? 'loss' : 'ink'} />
      <Text tone="muted">{remark()}</Text>
      {unpriced.length > 0 && (
        <Text size="caption" tone="gold">
          {t('debts:leavesOut', { sums: sumsText(unpriced, format) })}
        </Text>
      )}
    </View>
  );
}
