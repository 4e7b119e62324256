import { cardRoutes, NextDue, useCardFormat, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { Row, Tile } from '~/shared/ui';
import { useLiraValue } from '../../model/useLiraValue';

/** A dollar or euro balance on its card's screen. */
export function ForeignBalance({ ledger }: CardProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'foreign' });
  const format = useCardFormat(ledger);
  return (
    <Row
      leading={<Tile repeated label={format.unit} tone="info" />}
      title={t(ledger.currency ?? 'add')}
      subtitle={<NextDue ledger={ledger} />}
      value={format.kurus(ledger.totalOwed)}
      note={useLiraValue(ledger)}
      onPress={cardRoutes(ledger).detail}
    />
  );
}
