import { isOverdue } from '@kesedar/core/debt';
import type { LoanRepayment } from '@kesedar/core/loan';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Row, Span, Tile } from '~/shared/ui';
import { loanName } from '../../model/useLoanName';
import { LoanProgress } from '../LoanProgress';
import { LoanTile } from '../LoanTile';

export function LoanRow({ repayment }: { repayment: LoanRepayment }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const today = useToday();
  const { loan, paidCount, remainingPrincipal, instalment } = repayment;
  const [next] = repayment.unpaid;
  const row = { title: loanName(loan), onPress: () => router.navigate(`/loan/${loan.id}`) };
  if (!next)
    return (
      <Row {...row} leading={<Tile icon="checkmark-done" />} subtitle={t('paidOff')} tone="muted" />
    );

  if (loan.startDate > today)
    return (
      <Row
        {...row}
        leading={<LoanTile loan={loan} />}
        subtitle={t('notDrawn', { day: format.nearDay(loan.startDate, today) })}
        note={format.kurus(remainingPrincipal, { decimals: 0 })}
      />
    );

  const late = isOverdue({ kind: 'loan', date: next.dueDate }, today);
  return (
    <>
      <Row
        {...row}
        leading={<LoanTile loan={loan} />}
        subtitle={
          <>
            {t('progress', { paid: paidCount, term: repayment.rows.length })}
            {' · '}
            <Span tone={late ? 'loss' : 'muted'}>
              {t(late ? 'late' : 'next', { day: format.shortDay(next.dueDate) })}
            </Span>
          </>
        }
        value={format.kurus(remainingPrincipal, { decimals: 0 })}
        note={t('perMonth', { amount: format.kurus(instalment, { decimals: 0 }) })}
      />
      <View className="mb-2 ml-14">
        <LoanProgress repayment={repayment} />
      </View>
    </>
  );
}
