import { planLoanRemoval, type LoanRepayment } from '@kesedar/core/loan';
import { remove } from '@kesedar/core/record';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { debtMenu, useLoan, useLoanName } from '~/entity/debt';
import { useToday } from '~/shared/lib';
import { commitWithUndo, Header, List, MissingScreen, Screen, TextLink } from '~/shared/ui';
import { LoanSummary } from '../LoanSummary';
import { ScheduleLine, ScheduleTotal } from '../ScheduleLine';

const FEWEST_FOLDED = 3;

/** The schedule of a loan long under way opens at its last paid instalment. */
function rowsToFold(repayment?: LoanRepayment) {
  const earlier = (repayment?.unpaid[0]?.no ?? 0) - 2;
  return earlier < FEWEST_FOLDED ? 0 : earlier;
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
  const rows = repayment.rows.filter((row) => row.paid || !closing);
  const folded = rows.slice(0, foldable).filter(({ dueDate }) => dueDate < today).length;

  const menu = debtMenu('loan', id, (book) => planLoanRemoval(book, id));
  if (closing) {
    const onPress = () => commitWithUndo([remove('Payment', closing.id)], t('reopened'));
    menu.unshift({ label: t('reopen'), icon: 'refresh-outline', onPress });
  }

  return (
    <Screen scroll={false} header={<Header title={loanName(loan)} menu={menu} />}>
      <List
        data={rows.slice(folded)}
        keyExtractor={({ no }) => String(no)}
        ListHeaderComponent={
          <>
            <LoanSummary repayment={repayment} />
            {folded > 0 && (
              <TextLink label={t('showEarlier', { rows: folded })} onPress={() => setFoldable(0)} />
            )}
          </>
        }
        renderItem={({ item }) => <ScheduleLine loanId={id} row={item} closed={Boolean(closing)} />}
        ListFooterComponent={<ScheduleTotal rows={rows} />}
      />
    </Screen>
  );
}
