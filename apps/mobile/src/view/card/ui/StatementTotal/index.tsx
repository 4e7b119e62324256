import {
  creditElsewhere,
  expectedStatement,
  type StatementLine,
  type StatementSummary,
} from '@kesedar/core/card';
import { useCardFormat, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { Fact, Panel, Rule, Text } from '~/shared/ui';

interface StatementTotalProps extends CardProps {
  statement: StatementSummary;
  lines: readonly StatementLine[];
}

/** A statement's total, where its credit went, and what the cut will add to the open one. */
export function StatementTotal({ ledger, statement, lines }: StatementTotalProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'statement' });
  const format = useCardFormat(ledger);
  const credit = creditElsewhere(ledger, statement, lines);
  const expected = expectedStatement(ledger);
  return (
    <>
      <Rule />
      <Fact label={t('total')} value={format.kurus(statement.amount)} />
      {(['toClosed', 'toLater'] as const).map(
        (where) =>
          credit[where] > 0 && (
            <Text key={where} size="caption" tone="gain" className="py-1">
              {t(where, { amount: format.kurus(credit[where]) })}
            </Text>
          )
      )}
      {statement === ledger.openStatement && expected.carried > 0 && (
        <Panel tone="gold" title={t('atCut.title')} className="mt-3">
          <Fact label={t('atCut.carried')} value={format.kurus(expected.carried)} />
          {expected.interest > 0 && (
            <Fact label={t('atCut.interest')} value={format.kurus(expected.interest)} />
          )}
          <Fact label={t('atCut.total')} value={format.kurus(expected.amount)} />
        </Panel>
      )}
    </>
  );
}
