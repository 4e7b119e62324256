import { loanLines, planLoanRemoval, type LoanLine, type LoanRepayment } from '@kesedar/core/loan';
import { remove } from '@kesedar/core/record';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { debtMenu, useLoan, useLoanName } from '~/entity/debt';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Button, commitWithUndo, Header, List, MissingScreen, Screen, TextLink } from '~/shared/ui';
import { LoanSummary } from '../LoanSummary';
import { PaymentLine } from '../PaymentLine';
import { ScheduleLine, ScheduleTotal } from '../ScheduleLine';

const FEWEST_FOLDED = 3;

/** The schedule of a loan long under way opens at its last paid instalment. */
function rowsToFold(repayment?: LoanRepayment) {
  const earlier = (repayment?.unpaid[0]?.no ?? 0) - 2;
  return earlier < FEWEST_FOLDED ? 0 : earlier;
}

function keyOf(line: LoanLine) {
  if ('no' in line) return String(line.no);
  return 'payment' in line ? line.payment.id : line.prepayment.id;
}

export function LoanView() {
  const { t } = useTranslation('loans');
  const { id } = useLocalSearchParams<{ id: string }>();
  const repayment = useLoan(id);
  const loanName = useLoanName();
  const today = useToday();
  const [foldable, setFoldable] = useState(rowsToFold(repayment));
  if (!repayment) return <MissingScreen />;
  const { loan, closing } = repayment;
  const lines = loanLines(repayment);
  const listed = lines.filter(
    (line) => !('no' in line && line.no <= foldable && line.paid && line.dueDate < today)
  );
  const folded = lines.length - listed.length;
  const canPrepay = repayment.unpaid.length > 0 && loan.startDate <= today;

  const menu = debtMenu('loan', id, (book) => planLoanRemoval(book, id));
  if (closing) {
    const onPress = () => commitWithUndo([remove('Payment', closing.payment.id)], t('reopened'));
    menu.unshift({ label: t('reopen'), icon: 'refresh-outline', onPress });
  }

  return (
    <Screen
      scroll={false}
      header={<Header title={loanName(loan)} menu={menu} />}
      footer={
        canPrepay && (
          <Button
            variant="outlined"
            label={t('prepay.title')}
            onPress={() => router.navigate(`/loan/${id}/prepay`)}
            className="flex-1"
          />
        )
      }>
      <List
        data={listed}
        keyExtractor={keyOf}
        ListHeaderComponent={
          <>
            <LoanSummary repayment={repayment} />
            {folded > 0 && (
              <TextLink label={t('showEarlier', { rows: folded })} onPress={() => setFoldable(0)} />
            )}
          </>
        }
        renderItem={({ item }) =>
          'no' in item ? (
            <ScheduleLine loanId={id} row={item} closed={Boolean(closing)} />
          ) : (
            <PaymentLine loanId={id} row={item} />
          )
        }
        ListFooterComponent={<ScheduleTotal lines={lines} />}
      />
    </Screen>
  );
}
