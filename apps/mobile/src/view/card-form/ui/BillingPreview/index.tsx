import { previewBilling } from '@kesedar/core/card';
import type { FieldsOf } from '@kesedar/core/record';
import { sumBy, uniqBy } from 'es-toolkit';
import { useCardFormat, useCardTotals, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { Fact, Panel, Rule, Text } from '~/shared/ui';

const MOST_LISTED = 6;
const LISTED_BEFORE_FOLD = 3;

interface BillingPreviewProps extends CardProps {
  spend: FieldsOf<'CardSpend'>;
  editedId?: string;
}

export function BillingPreview({ ledger, spend, editedId }: BillingPreviewProps) {
  const { t } = useTranslation('cards');
  const format = useCardFormat(ledger);
  const preview = previewBilling(ledger, spend, editedId);
  const { statements, settled, cancelled, interest, monthlyRate } = preview;
  const availableAfter = useCardTotals(ledger).available - preview.limitTaken;
  const dayOf = (cutDate: string) => format.nearDay(cutDate, ledger.today);
  const printed = statements.filter(({ inPrintedDebt }) => inPrintedDebt).pop();
  // A long plan shows the parts between its first few and its last as one line.
  const folded = statements.length > MOST_LISTED ? statements.slice(LISTED_BEFORE_FOLD, -1) : [];
  const isLevel = uniqBy(folded, ({ amount }) => amount).length === 1;
  const listed = statements.filter((statement) => folded.indexOf(statement) < 1);
  return (
    <Panel title={t(cancelled > 0 ? 'spend.planEnds' : 'spend.billing')}>
      {settled !== 0 && (
        <Fact label={t('lists.paidEarlier')} value={format.kurus(settled)} tone="muted" />
      )}
      {cancelled > 0 && <Fact label={t('spend.cancelled')} value={format.kurus(cancelled)} />}
      {spend.takesOver !== undefined && (
        <Fact label={t('spend.takesOver')} value={format.kurus(-spend.takesOver)} tone="gain" />
      )}
      {listed.map((statement) =>
        statement === folded[0] ? (
          <Fact
            key={statement.cutDate}
            label={t(isLevel ? 'spend.between' : 'spend.betweenInAll', {
              statements: folded.length,
            })}
            value={format.kurus(isLevel ? statement.amount : sumBy(folded, ({ amount }) => amount))}
          />
        ) : (
          <Fact
            key={statement.cutDate}
            label={
              statement.amount < 0 && spend.instalments === 1
                ? t('spend.comesBack')
                : t('lists.onStatement', { day: dayOf(statement.cutDate) })
            }
            value={format.kurus(statement.amount)}
            tone={statement.inPrintedDebt ? 'muted' : statement.amount < 0 ? 'gain' : 'ink'}
          />
        )
      )}
      {printed && (
        <Text size="caption" tone="muted" className="py-1">
          {t('spend.inPrinted', { day: dayOf(printed.cutDate) })}
        </Text>
      )}
      {!ledger.currency && (
        <>
          <Rule />
          {monthlyRate !== undefined && (
            <Fact
              label={t('spend.interest', { rate: format.percent(monthlyRate, { maxDecimals: 2 }) })}
              value={format.kurus(interest)}
            />
          )}
          <Fact
            label={t('spend.availableAfter')}
            value={format.kurus(availableAfter)}
            tone={availableAfter < 0 && spend.kind !== 'restructuring' ? 'loss' : 'ink'}
          />
        </>
      )}
    </Panel>
  );
}
