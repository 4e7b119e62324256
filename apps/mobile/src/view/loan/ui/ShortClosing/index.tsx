import type { ClosingRow } from '@kesedar/core/loan';
import { remove } from '@kesedar/core/record';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';
import { commitWithUndo, Notice } from '~/shared/ui';
import { prepayPath } from '../../model/prepayPath';

/** On a loan that is recorded as closed by far less than was owed. */
export function ShortClosing({ closing: { payment, principal } }: { closing: ClosingRow }) {
  const { t } = useTranslation('loans');
  const format = useFormat();

  async function turnIntoPrepayment() {
    if (await commitWithUndo([remove('Payment', payment.id)], t('reopened')))
      router.navigate(prepayPath(payment.targetId, payment));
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
