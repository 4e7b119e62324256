import { isCutStatement, statementOutcome, type StatementSummary } from '@kesedar/core/card';
import { useTranslation } from 'react-i18next';
import { cardRoutes, type CardProps } from '~/entity/card';
import { useFormat } from '~/shared/format';
import { Row, Tile } from '~/shared/ui';
import { STATUS_TONES } from '../../model/tones';

export function StatementRow({ statement, ledger }: CardProps & { statement: StatementSummary }) {
  const { t } = useTranslation('cards', { keyPrefix: 'statement' });
  const format = useFormat();
  const { month, cutDate, dueDate, amount } = statement;
  const outcome = isCutStatement(statement) ? statementOutcome(statement, ledger) : undefined;
  const state =
    outcome === 'due' && ledger.closed < amount
      ? t('partlyPaid', { amount: format.kurus(ledger.closed) })
      : t(`outcome.${outcome ?? 'open'}`);
  return (
    <Row
      leading={
        outcome ? <Tile icon="document-text-outline" /> : <Tile icon="time-outline" tone="info" />
      }
      title={format.longMonth(month)}
      subtitle={t('dates', { cut: format.shortDay(cutDate), due: format.shortDay(dueDate) })}
      value={format.kurus(amount)}
      note={(amount > 0 || !outcome) && state}
      noteTone={outcome ? STATUS_TONES[outcome] : 'info'}
      onPress={() => cardRoutes(ledger.card.id).statement(month)}
    />
  );
}
