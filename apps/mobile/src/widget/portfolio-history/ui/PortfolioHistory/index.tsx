import { TIMELINE_RANGES, type TimelineRange } from '@kesedar/core/timeline';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Chips, TextLink } from '~/shared/ui';
import { HistoryChart } from '../HistoryChart';

/** Value against cost over time, or for a guest the way to it. `action` goes at the right. */
export function PortfolioHistory({ action }: { action?: ReactNode }) {
  const { t } = useTranslation(['history', 'markets']);
  const signedIn = useSetting('session') !== undefined;
  const [range, setRange] = useState<TimelineRange>('1Y');
  return (
    <View className={signedIn ? 'mt-2 gap-1' : undefined}>
      {signedIn && <HistoryChart range={range} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {signedIn ? (
          <Chips
            layout="bare"
            label={t('markets:chart.range')}
            options={TIMELINE_RANGES.map((value) => ({
              value,
              label: t(`markets:ranges.${value}`),
            }))}
            value={range}
            onChange={setRange}
          />
        ) : (
          <TextLink
            label={t('invite')}
            tone="muted"
            onPress={() => router.navigate('/sign-in')}
            className="flex-1"
          />
        )}
        {action}
      </View>
    </View>
  );
}
