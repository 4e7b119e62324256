import { toDecimal } from '@kesedar/core/money';
import { quoteOfHolding, unitCurrencyOf } from '@kesedar/core/portfolio';
import { entriesToRepeat, type PurchaseToRepeat } from '@kesedar/core/recent';
import { useMemo } from 'react';
import { cardRoutes, CardTile } from '~/entity/card';
import { addTransaction, HoldingTile, useHoldingText } from '~/entity/holding';
import { useIsStale, useQuotes } from '~/entity/quote';
import { useBook } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Row, Text } from '~/shared/ui';
import type { OfferProps } from '../../model/offer';

/** Shows the price that its form will propose. */
function PurchaseAgain({ holding, quantity, choose }: PurchaseToRepeat & OfferProps) {
  const { t } = useTranslation('everyday');
  const text = useHoldingText();
  const quote = quoteOfHolding(holding, useQuotes([holding.instrumentId]));
  const ask = useIsStale(quote?.at) ? undefined : quote?.ask;
  return (
    <Row
      leading={<HoldingTile holding={holding} />}
      title={text.name(holding)}
      subtitle={t(ask ? 'buyAt' : 'buy', {
        quantity: text.quantity(quantity, holding.instrumentId),
        price: ask && text.price(toDecimal(ask), unitCurrencyOf(holding)),
      })}
      onPress={() => choose(() => addTransaction(holding.id, 'buy', { quantity }))}
    />
  );
}

export function Repeats({ choose }: OfferProps) {
  const { t } = useTranslation('everyday');
  const book = useBook();
  const { spends, purchase } = useMemo(() => entriesToRepeat(book), [book]);
  if (spends.length === 0 && !purchase) return null;
  return (
    <>
      <Text role="heading" tone="muted" className="mt-4">
        {t('again')}
      </Text>
      {spends.map(({ card, description }) => (
        <Row
          key={`${card.id}/${description}`}
          leading={<CardTile card={card} />}
          title={description}
          subtitle={card.name}
          onPress={() => choose(() => cardRoutes({ card }).addPurchase({ description }))}
        />
      ))}
      {purchase && <PurchaseAgain {...purchase} choose={choose} />}
    </>
  );
}
