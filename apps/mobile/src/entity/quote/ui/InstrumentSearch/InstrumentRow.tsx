import { instrumentOf } from '@kesedar/core/market';
import { priceCurrencyOf } from '@kesedar/core/portfolio';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { Row } from '~/shared/ui';
import { digitsOf } from '../../model/appearance';
import { useInstrumentNames } from '../../model/useCatalogue';
import { useIsStale, useQuotes } from '../../model/useQuotes';
import { InstrumentTile } from '../InstrumentTile';
import { QuoteChange } from '../QuoteChange';

interface InstrumentRowProps {
  id: string;
  /** For a stock that nobody follows yet, whose price would cost the server a request. */
  unpricedName?: string;
  onPress: () => unknown;
}

export function InstrumentRow({ id, unpricedName, onPress }: InstrumentRowProps) {
  const format = useFormat();
  const { t } = useTranslation('markets');
  const { title, subtitle = unpricedName } = useInstrumentNames()(id);
  const quote = useQuotes(unpricedName ? [] : [id]).get(id);
  const stale = useIsStale(quote?.at);
  const currency = priceCurrencyOf(id);
  return (
    <Row
      title={title}
      subtitle={subtitle ?? t(`kinds.${instrumentOf(id).kind}`)}
      leading={
        <View aria-hidden>
          <InstrumentTile id={id} />
        </View>
      }
      value={quote ? format.price(quote.last, currency, digitsOf(id)) : unpricedName && currency}
      valueTone={stale || !quote ? 'muted' : 'ink'}
      note={quote && <QuoteChange quote={quote} />}
      onPress={onPress}
    />
  );
}
