import type { Decimal } from '@kesedar/core/money';
import { View } from 'react-native';
import { toneOfFigure, useHoldingText } from '~/entity/holding';
import type { Colour, Tone } from '~/shared/theme';
import { Fact, ProgressBar, Text } from '~/shared/ui';

export interface LiraBar {
  label: string;
  amount: Decimal | null;
  colour: Colour;
  note?: { text: string; tone: Tone };
}

/** Amounts on one scale. As `gains` they carry a sign, and a loss is drawn in red. */
export function LiraBars({ bars, gains }: { bars: readonly LiraBar[]; gains?: boolean }) {
  const text = useHoldingText();
  const longest = Math.max(1, ...bars.map(({ amount }) => Math.abs(Number(amount))));
  return (
    <View className="gap-2.5 pb-1">
      {bars.map(({ label, amount, colour, note }) => (
        <View key={label} className="gap-0.5">
          <Fact
            label={label}
            value={(gains ? text.change : text.brief)(amount, 'TRY')}
            tone={gains ? toneOfFigure(amount) : 'ink'}
          />
          <View aria-hidden>
            <ProgressBar
              label={label}
              track="surface"
              parts={[
                {
                  share: Math.abs(Number(amount)) / longest,
                  colour: Number(amount) < 0 ? 'loss' : colour,
                },
              ]}
            />
          </View>
          {note && (
            <Text size="caption" tone={note.tone} className="mt-0.5">
              {note.text}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
