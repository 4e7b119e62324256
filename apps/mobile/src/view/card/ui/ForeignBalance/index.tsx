import { useTranslation } from 'react-i18next';
import { cardRoutes, NextDue, useCardFormat, type CardProps } from '~/entity/card';
import { Row, Tile } from '~/shared/ui';
import { useLiraValue } from '../../model/useLiraValue';

/** A dollar or euro balance on its card's screen. */
export function ForeignBalance({ ledger }: CardProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'foreign' });
  const format = useCardFormat(ledger);
  return (
    <Row
      leading={<Tile label={format.unit} tone="info" />}
      title={t(ledger.currency ?? 'add')}
      subtitle={<NextDue ledger={ledger} />}
      value={format.kurus(ledger.totalOwed)}
      note={useLiraValue(ledger)}
      onPress={cardRoutes(ledger).detail}
    />
  );
}
