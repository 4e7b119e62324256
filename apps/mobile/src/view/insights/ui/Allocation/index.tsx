import type { Currency } from '@kesedar/core/money';
import { allocationOf, type Valuation } from '@kesedar/core/portfolio';
import { View } from 'react-native';
import { HOLDING_DISPLAYS, useHoldingText } from '~/entity/holding';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { usePalette } from '~/shared/theme';
import { DonutChart, Band, dotted, Fact, Text } from '~/shared/ui';
import { Topic } from '../Topic';

const SIZE = 196;

export function Allocation({ valuation, currency }: { valuation: Valuation; currency: Currency }) {
  const { t } = useTranslation(['insights', 'portfolio']);
  const format = useFormat();
  const text = useHoldingText();
  const palette = usePalette();
  const slices = allocationOf(valuation).map(({ type, percent, figures }) => ({
    group: t(`portfolio:groups.${type}`),
    share: Number(percent),
    percent: format.percent(percent),
    value: text.brief(figures[currency].value, currency),
    colour: palette[HOLDING_DISPLAYS[type].colour],
  }));
  const [largest] = slices;
  if (!largest) return null;
  return (
    <Topic first title={t('allocation.title')} summary={t('allocation.largest', largest)}>
      <View className="mb-2 items-center">
        <DonutChart
          accessibilityLabel={t('allocation.title')}
          data={slices}
          valueKey="share"
          labelKey="group"
          colorKey="colour"
          width={SIZE}
          height={SIZE}
          innerRadiusRatio={0.7}
          legend={false}
          centerLabel={
            <Text confined figure weight="semibold" numberOfLines={1}>
              {text.brief(valuation.figures[currency].value, currency)}
            </Text>
          }
          sliceSeparator={{ visible: true, color: palette.canvas, width: 3, opacity: 1 }}
          theme={{ background: palette.canvas }}
        />
      </View>
      {slices.map(({ group, percent, value, colour }) => (
        <View key={group} className="flex-row items-center gap-2.5">
          <View className="h-3 w-3 rounded-full" style={{ backgroundColor: colour }} />
          <View className="flex-1">
            <Fact label={dotted(group, percent)} value={value} />
          </View>
        </View>
      ))}
      <Band />
    </Topic>
  );
}
