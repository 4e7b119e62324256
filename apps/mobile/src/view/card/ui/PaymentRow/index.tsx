import type { Payment } from '@kesedar/core/record';
import { useTranslation } from 'react-i18next';
import { useCardFormat, type CardProps } from '~/entity/card';
import { Row, showMenu, Tile } from '~/shared/ui';
import { paymentMenu } from '../../model/menus';

export function PaymentRow({ payment, ledger }: CardProps & { payment: Payment }) {
  const { t } = useTranslation('cards');
  const format = useCardFormat(ledger);
  return (
    <Row
      leading={<Tile icon="checkmark-outline" tone="gain" />}
      title={t('payment.title')}
      subtitle={format.nearDay(payment.date, ledger.today)}
      value={format.kurus(-payment.amount)}
      valueTone="gain"
      onPress={() => showMenu(t('payment.title'), paymentMenu(payment, ledger))}
    />
  );
}
