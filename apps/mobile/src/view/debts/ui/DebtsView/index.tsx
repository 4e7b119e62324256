import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { offerNewDebt, useDebts } from '~/entity/debt';
import { Band, Button, EmptyState, IconButton, Screen, TabHeader } from '~/shared/ui';
import { DebtLists } from '../DebtLists';
import { DebtSummary } from '../DebtSummary';

const openImport = () => router.navigate('/import');

export function DebtsView() {
  const { t } = useTranslation(['debts', 'common']);
  const debts = useDebts();
  return (
    <Screen
      header={
        <TabHeader title={t('common:tabs.debts')}>
          <IconButton
            icon="calendar-outline"
            label={t('calendar.title')}
            onPress={() => router.navigate('/calendar')}
          />
          <IconButton
            icon="document-attach-outline"
            label={t('common:importDocument')}
            onPress={openImport}
          />
          <IconButton icon="add" label={t('add')} onPress={offerNewDebt} />
        </TabHeader>
      }>
      {debts.count === 0 ? (
        <EmptyState
          icon="card-outline"
          tone="info"
          title={t('empty.title')}
          message={t('empty.message')}>
          <Button label={t('add')} onPress={offerNewDebt} />
          <Button look="outlined" label={t('common:importDocument')} onPress={openImport} />
        </EmptyState>
      ) : (
        <>
          <DebtSummary debts={debts} />
          <Band />
          <DebtLists debts={debts} />
        </>
      )}
    </Screen>
  );
}
