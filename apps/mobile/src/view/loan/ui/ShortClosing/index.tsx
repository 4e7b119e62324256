import type { ClosingRow, LoanRepayment } from '@kesedar/core/loan';
import { remove } from '@kesedar/core/record';
import { router } from 'expo-router';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { commitWithUndo, Notice } from '~/shared/ui';
import { prepayPath } from '../../model/prepayPath';

interface ShortClosingProps {
  repayment: LoanRepayment;
  closing: ClosingRow;
}

/** On a loan that is recorded as closed by far less than was owed. */
export function ShortClosing({ repayment, closing: { payment, principal } }: ShortClosingProps) {
  const { t } = useTranslation('loans');
  const format = useFormat();

  async function turnIntoPrepayment() {
    if (await commitWithUndo([remove('Payment', payment.id)], t('reopened')))
      router.navigate(prepayPath(repayment, payment));
  }

  return (
    <Notice
      icon="help-circle-outline"
      title={t('short.title')}
      message={t('short.recorded', { principal: format.kurus(principal) })}
      action={{ label: t('short.record'), onPress: turnIntoPrepayment }}
    />
  );
}
