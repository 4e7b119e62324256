import type { CardSpend } from '@kesedar/core/card';
import { useTranslation } from 'react-i18next';
import { useCardFormat, type CardProps } from '~/entity/card';
import { dotted, Row, Tile } from '~/shared/ui';

/** The purchase that a form is about. */
export function PurchaseRow({ ledger, purchase }: CardProps & { purchase: CardSpend }) {
  const { t } = useTranslation('cards');
  const format = useCardFormat(ledger);
  const { description, date, instalments: parts, amount } = purchase;
  return (
    <Row
      leading={<Tile icon="receipt-outline" />}
      title={description || t('kinds.purchase')}
      subtitle={dotted(format.day(date), parts > 1 && t('lists.parts', { parts }))}
      value={format.kurus(amount)}
    />
  );
}
