import { instrumentOf } from '@kesedar/core/market';
import { priceCurrencyOf } from '@kesedar/core/portfolio';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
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
  const { kind } = instrumentOf(id);
  // Beside the price, a fund's name would run to four lines.
  const fundName = kind === 'fund' ? subtitle : undefined;
  return (
    <Row
      title={title}
      fullName={fundName}
      subtitle={fundName || !subtitle ? t(`kinds.${kind}`) : subtitle}
      leading={<InstrumentTile id={id} />}
      value={
        quote
          ? format.price(quote.last, currency, digitsOf(id))
          : unpricedName && format.unitName(currency)
      }
      valueTone={stale || !quote ? 'muted' : 'ink'}
      note={quote && <QuoteChange quote={quote} />}
      onPress={onPress}
    />
  );
}
