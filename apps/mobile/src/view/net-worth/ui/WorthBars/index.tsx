import type { WorthPart, WorthSheet } from '@kesedar/core/worth';
import { sumBy } from 'es-toolkit';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { usePalette, type Colour } from '~/shared/theme';
import { ChartTitle } from '~/shared/ui';
import { CLASS_DISPLAYS } from '../../model/classes';

function colourOf(part: WorthPart): Colour {
  if (part.of === 'holdings') return CLASS_DISPLAYS[part.kind].bar;
  return ({ asset: 'outline', lent: 'azure-soft', debts: 'loss' } as const)[part.of];
}

function Bar({
  segments,
  whole,
}: {
  segments: { amount: number; colour: Colour }[];
  whole: number;
}) {
  const palette = usePalette();
  const total = sumBy(segments, ({ amount }) => amount);
  if (total <= 0) return null;
  return (
    <View
      className="h-3.5 min-w-3.5 flex-row gap-0.5 overflow-hidden rounded-full"
      style={{ width: `${(100 * total) / whole}%` }}>
      {segments
        .filter(({ amount }) => amount > 0)
        .map(({ amount, colour }, index) => (
          <View key={index} style={{ flex: amount / total, backgroundColor: palette[colour] }} />
        ))}
    </View>
  );
}

/** What the user has, and under it what they owe, on one scale. */
export function WorthBars({ sheet: { have, owe } }: { sheet: WorthSheet }) {
  const { t } = useTranslation('worth');
  const whole = Math.max(have.total, owe.total);
  return (
    <View accessible role="img" aria-label={t('chart')} className="mt-3 gap-1.5">
      <ChartTitle title={t('chart')} />
      <Bar
        whole={whole}
        segments={have.parts.map((part) => ({ amount: part.amount, colour: colourOf(part) }))}
      />
      <Bar whole={whole} segments={[{ amount: owe.total, colour: 'loss' }]} />
    </View>
  );
}
