import type { Month } from '@kesedar/core/calendar';
import type { Forecast } from '@kesedar/core/forecast';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { SideScroll, Text, Touchable } from '~/shared/ui';

interface MonthStripProps {
  months: Forecast['months'];
  /** The lowest point of the days ahead, which come first and are chosen while no month is. */
  lowestAhead: number;
  chosen: Month | undefined;
  onChoose: (month: Month | undefined) => void;
}

export function MonthStrip({ months, lowestAhead, chosen, onChoose }: MonthStripProps) {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const lira = useRoundLira();
  return (
    <View role="radiogroup" aria-label={t('ahead.months')}>
      <SideScroll className="gap-2 px-6">
        {[{ month: undefined, lowest: lowestAhead }, ...months.slice(1)].map(
          ({ month, lowest }) => (
            <Touchable
              key={month ?? ''}
              role="radio"
              aria-checked={month === chosen}
              onPress={() => onChoose(month)}
              className={clsx(
                'rounded-xl border-2 px-3 py-1.5',
                lowest < 0 ? 'bg-loss-tint' : 'bg-surface',
                month === chosen ? 'border-ink' : lowest < 0 ? 'border-loss-tint' : 'border-surface'
              )}>
              <Text weight="semibold">{month ? format.month(month) : t('ahead.fromToday')}</Text>
              <Text figure size="caption" tone={lowest < 0 ? 'loss' : 'muted'}>
                {t(lowest < 0 ? 'line.short' : 'line.atLeast', { amount: lira(Math.abs(lowest)) })}
              </Text>
            </Touchable>
          )
        )}
      </SideScroll>
    </View>
  );
}
