import { CURRENCIES, type Currency } from '@kesedar/core/money';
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
    <View className="-m-1 flex-row flex-wrap">
      {CURRENCIES.map((currency) => {
        const { label, figure, note, tone } = tile(currency);
        return (
          <View key={currency} className="min-w-[33%] grow p-1">
            <Box
              accessible
              className="grow rounded-2xl bg-surface py-3 pl-3 pr-1.5"
              {...(onPress && { onPress: () => onPress(currency) })}>
              <Text size="caption" tone="muted">
                {label}
              </Text>
              <Text figure size="row" weight="semibold" tone={tone}>
                {figure}
              </Text>
              {note !== null && (
                <Text figure size="caption" tone={tone}>
                  {note}
                </Text>
              )}
            </Box>
          </View>
        );
      })}
    </View>
  );
}
