import { priceCurrencyOf } from '@kesedar/core';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { Text, Touchable } from '~/shared/ui';
import { digitsOf } from '../../model/looks';
import { useInstrumentNames } from '../../model/useCatalogue';
import { useIsStale, useQuote } from '../../model/useQuotes';
import { InstrumentTile } from '../InstrumentTile';
import { QuoteChange } from '../QuoteChange';

export function InstrumentRow({ id, onPress }: { id: string; onPress: () => unknown }) {
  const format = useFormat();
  const { title, subtitle } = useInstrumentNames()(id);
  const quote = useQuote(id);
  const stale = useIsStale(quote?.at);
  return (
    <Touchable onPress={onPress} className="min-h-16 flex-row items-center gap-3 py-2">
      <View aria-hidden>
        <InstrumentTile id={id} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text size="row" weight="semibold">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {quote && (
        <View className="items-end gap-0.5">
          <Text figure confined size="row" weight="semibold" tone={stale ? 'muted' : 'ink'}>
            {format.price(quote.last, priceCurrencyOf(id), digitsOf(id))}
          </Text>
          <Text figure confined size="caption">
            <QuoteChange quote={quote} />
          </Text>
        </View>
      )}
    </Touchable>
  );
}
