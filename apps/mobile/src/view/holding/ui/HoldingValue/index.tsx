import { bankOf, instrumentOf, isSecurity } from '@kesedar/core/market';
import type { Currency } from '@kesedar/core/money';
import { currentTermOf, isQuoted, type ValuedHolding } from '@kesedar/core/portfolio';
import { View } from 'react-native';
import { DayMove, toneOfFigure, useHoldingText } from '~/entity/holding';
import { useInstrumentNames, useIsStale, useQuoteAge } from '~/entity/quote';
import { useTranslation } from '~/shared/i18n';
import { BigAmount, dotted, Text } from '~/shared/ui';

function originOf(quotedId: string | undefined) {
  if (!quotedId) return 'manual';
  if (bankOf(quotedId)) return 'bank';
  if (isSecurity(quotedId)) return 'single';
  return instrumentOf(quotedId).kind === 'bazaar' ? 'bazaar' : 'market';
}

export function HoldingValue({ valued, currency }: { valued: ValuedHolding; currency: Currency }) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const { holding, position, closed, quantity, price } = valued;
  const { value, realised } = valued.figures[currency];
  const { subtitle } = useInstrumentNames()(holding.instrumentId);
  const stale = useIsStale(price?.quote?.at);
  const age = useQuoteAge(price?.quote);
  const footnote = dotted(subtitle, !closed && !age?.live && age?.text);
  const term = currentTermOf(position);
  const pricing =
    price &&
    isQuoted(holding) &&
    `${t(`holding.priceAt.${originOf(price.quote?.instrumentId)}`)} ${text.price(price.amount, price.currency)}`;
  return (
    <View>
      {closed ? (
        <>
          <Text tone="muted">{text.closedOn(position)}</Text>
          <BigAmount
            value={text.money(realised, currency, { signed: true })}
            tone={toneOfFigure(realised)}
          />
        </>
      ) : (
        <>
          <Text tone="muted">
            {term
              ? text.term(term)
              : dotted(text.quantity(quantity, holding.instrumentId), pricing)}
            <DayMove dated quote={price?.quote} />
          </Text>
          <BigAmount value={text.money(value, currency)} tone={stale ? 'muted' : 'ink'} />
        </>
      )}
      {footnote !== '' && (
        <Text size="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}
