import { findConversion } from '@kesedar/core/card';
import type { Payment } from '@kesedar/core/record';
import { useCardFormat, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { Row, showMenu, Tile } from '~/shared/ui';
import { paymentMenu } from '../../model/menus';

export function PaymentRow({ payment, ledger }: CardProps & { payment: Payment }) {
  const { t } = useTranslation('cards');
  const format = useCardFormat(ledger);
  const title = t(findConversion(ledger, payment.id) ? 'foreign.converted' : 'payment.title');
  return (
    <Row
      leading={<Tile icon="checkmark-outline" tone="gain" />}
      title={title}
      subtitle={format.nearDay(payment.date, ledger.today)}
      value={format.kurus(-payment.amount)}
      valueTone="gain"
      onPress={() => showMenu(title, paymentMenu(payment, ledger))}
    />
  );
}
