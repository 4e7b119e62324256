import { marketPremium, pricePerGram, type RankedOffer } from '@kesedar/core/offer';
import { View } from 'react-native';
import { useQuotes } from '~/entity/quote';
import { BigAmount, dotted, Text } from '~/shared/ui';
import { useOfferWords } from '../../model/useOfferWords';

export function OfferPrice({ row, caption }: { row: RankedOffer; caption: string }) {
  const { t, format, aGram, difference } = useOfferWords();
  const quotes = useQuotes();
  // Beside today's market, an old offer would show a premium that nobody ever asked.
  const percent = row.old ? undefined : marketPremium(row, (id) => quotes.get(id)?.ask);
  const premium = percent && difference(percent);
  return (
    <View accessible>
      <Text tone="muted">{caption}</Text>
      <BigAmount value={format.price(row.price)} tone={row.old ? 'muted' : 'ink'} />
      <Text tone="muted">
        {dotted(
          aGram(pricePerGram(row.offer.productKey, row.price)),
          premium && t(`premium.${premium.side}`, premium)
        )}
      </Text>
    </View>
  );
}
