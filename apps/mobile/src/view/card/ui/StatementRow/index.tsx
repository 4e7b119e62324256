import { isCutStatement, statementOutcome, type StatementSummary } from '@kesedar/core/card';
import { cardRoutes, useCardFormat, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { Row, Tile } from '~/shared/ui';
import { STATUS_TONES } from '../../model/tones';

export function StatementRow({ statement, ledger }: CardProps & { statement: StatementSummary }) {
  const { t } = useTranslation('cards', { keyPrefix: 'statement' });
  const format = useCardFormat(ledger);
  const { month, cutDate, dueDate, amount } = statement;
  const outcome = isCutStatement(statement) ? statementOutcome(statement, ledger) : undefined;
  const left = ledger.toPay.find((owed) => owed.statement === statement)?.left ?? amount;
  const state =
    outcome === 'due' && left < amount
      ? t('partlyPaid', { amount: format.kurus(left) })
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
      onPress={() => cardRoutes(ledger).statement(month)}
    />
  );
}
