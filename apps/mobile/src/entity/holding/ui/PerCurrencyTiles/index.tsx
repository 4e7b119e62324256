import { CURRENCIES, type Currency } from '@kesedar/core';
import { View } from 'react-native';
import type { Tone } from '~/shared/theme';
import { Text, Touchable } from '~/shared/ui';

interface PerCurrencyTilesProps {
  tile: (currency: Currency) => { label: string; figure: string; note: string | null; tone: Tone };
  onPress?: (currency: Currency) => void;
}

/** One result in lira, dollars and euros. A figure too long for a third takes a row of its own. */
export function PerCurrencyTiles({ tile, onPress }: PerCurrencyTilesProps) {
  const Box = onPress ? Touchable : View;
  return (
    <View className="flex-row flex-wrap gap-2">
      {CURRENCIES.map((currency) => {
        const { label, figure, note, tone } = tile(currency);
        return (
          <Box
            key={currency}
            accessible
            className="min-w-[30%] grow rounded-2xl bg-surface p-3"
            {...(onPress && { onPress: () => onPress(currency) })}>
            <Text confined size="caption" tone="muted">
              {label}
            </Text>
            <Text confined figure size="row" weight="semibold" tone={tone}>
              {figure}
            </Text>
            {note !== null && (
              <Text confined figure size="caption" tone={tone}>
                {note}
              </Text>
            )}
          </Box>
        );
      })}
    </View>
  );
}
