import type { Card } from '@kesedar/core/card';
import { View } from 'react-native';
import { bankMarkOf } from '~/shared/theme';
import { Text, Tile } from '~/shared/ui';

/** The card's bank as letters on its colour, or a plain card where the bank is not known. */
export function CardTile({ card }: { card: Card }) {
  const mark = bankMarkOf(card.bank || card.name);
  if (!mark) return <Tile icon="card-outline" tone="info" />;
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-xl"
      style={{ backgroundColor: mark.colour }}>
      <Text size="caption" weight="semibold" tone="on-navy" confined>
        {mark.initials}
      </Text>
    </View>
  );
}
