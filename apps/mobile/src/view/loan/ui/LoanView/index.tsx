import { planLoanRemoval, remove } from '@kesedar/core';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { debtMenu, useLoan, useLoanName } from '~/entity/debt';
import { commitWithUndo, Header, List, MissingScreen, Screen } from '~/shared/ui';
import { LoanSummary } from '../LoanSummary';
import { ScheduleLine, ScheduleTotal } from '../ScheduleLine';

export function LoanView() {
  const { t } = useTranslation('loans');
  const { id } = useLocalSearchParams<{ id: string }>();
  const standing = useLoan(id);
  const loanName = useLoanName();
  if (!standing) return <MissingScreen />;
  const { loan, closing } = standing;
  const rows = standing.rows.filter((row) => row.paid || !closing);

  const menu = debtMenu('loan', id, (book) => planLoanRemoval(book, id));
  if (closing) {
    const onPress = () => commitWithUndo([remove('Payment', closing.id)], t('reopened'));
    menu.unshift({ label: t('reopen'), icon: 'refresh-outline', onPress });
  }

  return (
    <Screen scroll={false} header={<Header title={loanName(loan)} menu={menu} />}>
      <List
        data={rows}
        keyExtractor={({ no }) => String(no)}
        ListHeaderComponent={<LoanSummary standing={standing} />}
        renderItem={({ item }) => <ScheduleLine loanId={id} row={item} closed={Boolean(closing)} />}
        ListFooterComponent={<ScheduleTotal rows={rows} />}
      />
    </Screen>
  );
}
