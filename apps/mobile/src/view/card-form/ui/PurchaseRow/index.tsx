import type { CardSpend } from '@kesedar/core/card';
import { useCardFormat, useSpendDate, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { dotted, Row, Tile } from '~/shared/ui';

/** The purchase that a form is about. */
export function PurchaseRow({ ledger, purchase }: CardProps & { purchase: CardSpend }) {
  const { t } = useTranslation('cards');
  const format = useCardFormat(ledger);
  const dateOf = useSpendDate(ledger);
  const { description, instalments: parts, amount } = purchase;
  return (
    <Row
      leading={<Tile icon="receipt-outline" />}
      title={description || t('kinds.purchase')}
      subtitle={dotted(dateOf(purchase, format.day), parts > 1 && t('lists.parts', { parts }))}
      value={format.kurus(amount)}
    />
  );
}
