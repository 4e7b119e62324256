import { rankDebts } from '@kesedar/core/payoff';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebts } from '~/entity/debt';
import { useForecast, useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { Icon, Panel, Text } from '~/shared/ui';

interface PlanningTileProps {
  title: string;
  line: string;
  path: string;
  tone?: 'muted' | 'loss';
  className?: string;
}

function PlanningTile({
  title,
  line,
  path,
  tone = 'muted',
  className = 'grow basis-36',
}: PlanningTileProps) {
  return (
    <Panel onPress={() => router.navigate(path)} className={className}>
      <View className="flex-row items-center gap-1">
        <Text weight="semibold" className="flex-1">
          {title}
        </Text>
        <Icon name="chevron-forward" size={14} tone="muted" />
      </View>
      <Text size="caption" tone={tone}>
        {line}
      </Text>
    </Panel>
  );
}

export function PlanningTiles() {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const lira = useRoundLira();
  const debts = useDebts();
  const forecast = useForecast('full');
  const { all, monthlyCost } = useMemo(() => rankDebts(debts, 'full'), [debts]);

  function outlook(): Pick<PlanningTileProps, 'line' | 'tone'> {
    if (!forecast) return { line: t('tiles.invite') };
    if (forecast.isStale) return { line: t('tiles.stale') };
    const { balance, date } = forecast.lowest;
    return balance < 0
      ? {
          line: t('tiles.short', { amount: lira(-balance), day: format.shortDay(date) }),
          tone: 'loss',
        }
      : {
          line: t('tiles.free', { amount: lira(balance), day: format.shortDay(forecast.horizon) }),
        };
  }

  return (
    <View className="mt-2 flex-row flex-wrap gap-2">
      <PlanningTile title={t('ahead.title')} path="/ahead" className="w-full" {...outlook()} />
      {all.length > 0 && (
        <PlanningTile
          title={t('payoff.title')}
          line={
            monthlyCost > 0 ? t('tiles.cost', { amount: lira(monthlyCost) }) : t('tiles.noCost')
          }
          path="/debt-free"
        />
      )}
      <PlanningTile
        title={t('purchase.title')}
        line={t('tiles.purchase')}
        path="/cash-or-instalments"
        className="grow basis-[184px]"
      />
    </View>
  );
}
