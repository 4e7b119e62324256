import { gapToPrintedTotal, type CardRow, type ReadingFields } from '@kesedar/core/document';
import type { StatementFigures, SummaryFigures } from '@kesedar/core/import';
import { toLira } from '@kesedar/core/money';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';

interface SumCheckProps {
  fields: ReadingFields;
  figures: StatementFigures | SummaryFigures;
  rows: CardRow[];
}

/** Whether the rows, as now edited, give the document's total. */
export function SumCheck({ fields: { previousBalance }, figures, rows }: SumCheckProps) {
  const { t } = useTranslation('imports', { keyPrefix: 'sum' });
  const format = useFormat();
  const [name, total] =
    'debt' in figures ? (['periodDebt', figures.debt] as const) : [figures.kind, figures.amount];
  const gap =
    total === undefined
      ? total
      : gapToPrintedTotal({ previousBalance, [name]: Number(toLira(total)) }, rows);
  if (gap === undefined) return null;
  return gap === 0 ? (
    <Notice
      icon="checkmark-done"
      tone="gain"
      title={t(name === 'periodDebt' ? 'debtAgrees' : 'totalAgrees')}
    />
  ) : (
    <Notice
      icon="warning-outline"
      title={t(gap > 0 ? 'short' : 'over', { gap: format.kurus(Math.abs(gap)) })}
      message={t('advice')}
    />
  );
}
