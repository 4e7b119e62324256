import type { LoanRepayment } from '@kesedar/core/loan';
import { useTranslation } from '~/shared/i18n';
import { ProgressBar } from '~/shared/ui';

export function LoanProgress({ repayment: { rows, unpaid } }: { repayment: LoanRepayment }) {
  const { t } = useTranslation('loans');
  const paid = rows.length - unpaid.length;
  return (
    <ProgressBar
      label={t('progress', { paid, term: rows.length })}
      parts={[{ share: paid / rows.length, colour: 'action' }]}
    />
  );
}
