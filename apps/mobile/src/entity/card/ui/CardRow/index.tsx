import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';
import { Row, Tile } from '~/shared/ui';
import { cardRoutes } from '../../model/routes';
import type { CardProps } from '../withRoutedCard';

export function CardRow({ ledger }: CardProps) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const { card, totalOwed, available, status, openStatement } = ledger;
  const overdue = status === 'overdue';
  const amount = format.kurus(Math.abs(available), { decimals: 0 });
  return (
    <Row
      leading={<Tile icon="card-outline" tone="info" />}
      title={card.name}
      subtitle={t('row', { last4: card.last4, day: format.shortDay(openStatement.cutDate) })}
      value={format.kurus(totalOwed, { decimals: 0 })}
      note={overdue ? t('overdue') : t(available < 0 ? 'overLimit' : 'available', { amount })}
      noteTone={overdue || available < 0 ? 'loss' : 'muted'}
      onPress={cardRoutes(card.id).detail}
    />
  );
}
