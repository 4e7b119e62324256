import { previewBilling, type BillingTerms } from '@kesedar/core/card';
import { useTranslation } from 'react-i18next';
import type { CardProps } from '~/entity/card';
import { useFormat } from '~/shared/format';
import { Fact, Panel, Rule, Text } from '~/shared/ui';

const MOST_LISTED = 6;
const LISTED_BEFORE_FOLD = 3;

interface BillingPreviewProps extends CardProps {
  spends: BillingTerms[];
  replaced?: BillingTerms;
}

export function BillingPreview({ ledger, spends, replaced }: BillingPreviewProps) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const { statements, settled, availableAfter } = previewBilling(ledger, spends, replaced);
  const dayOf = (cutDate: string) => format.nearDay(cutDate, ledger.today);
  const printed = statements.filter(({ inPrintedDebt }) => inPrintedDebt).pop();
  // The parts between the first and the last are equal, so a long plan shows them as one line.
  const folded = statements.length > MOST_LISTED ? statements.slice(LISTED_BEFORE_FOLD, -1) : [];
  const listed = statements.filter((statement) => folded.indexOf(statement) < 1);
  return (
    <Panel title={t('spend.billing')}>
      {settled !== 0 && (
        <Fact label={t('lists.paidEarlier')} value={format.kurus(settled)} tone="muted" />
      )}
      {listed.map((statement) => (
        <Fact
          key={statement.cutDate}
          label={
            statement === folded[0]
              ? t('spend.between', { statements: folded.length })
              : t('lists.onStatement', { day: dayOf(statement.cutDate) })
          }
          value={format.kurus(statement.amount)}
          tone={statement.inPrintedDebt ? 'muted' : 'ink'}
        />
      ))}
      {printed && (
        <Text size="caption" tone="muted" className="py-1">
          {t('spend.inPrinted', { day: dayOf(printed.cutDate) })}
        </Text>
      )}
      <Rule />
      <Fact
        label={t('spend.availableAfter')}
        value={format.kurus(availableAfter)}
        tone={availableAfter < 0 ? 'loss' : 'ink'}
      />
    </Panel>
  );
}
