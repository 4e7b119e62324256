import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { offerNewDebt, useDebtOverview } from '~/entity/debt';
import {
  Band,
  Button,
  EmptyState,
  IconButton,
  ImportButton,
  ImportOfflineNote,
  Screen,
  TabHeader,
} from '~/shared/ui';
import { DebtLists } from '../DebtLists';
import { DebtSummary } from '../DebtSummary';
import { PlanningTiles } from '../PlanningTiles';

export function DebtsView() {
  const { t } = useTranslation(['debts', 'common']);
  const debts = useDebtOverview();
  return (
    <Screen
      header={
        <TabHeader title={t('common:tabs.debts')}>
          <IconButton
            icon="calendar-outline"
            label={t('calendar.title')}
            onPress={() => router.navigate('/calendar')}
          />
          <ImportButton />
          <IconButton icon="add" label={t('add')} onPress={offerNewDebt} />
        </TabHeader>
      }>
      {debts.count === 0 ? (
        <>
          <EmptyState
            icon="card-outline"
            tone="info"
            title={t('empty.title')}
            message={t('empty.message')}>
            <Button label={t('add')} onPress={offerNewDebt} />
            <ImportButton wide />
          </EmptyState>
          <PlanningTiles />
        </>
      ) : (
        <>
          <ImportOfflineNote />
          <DebtSummary debts={debts} />
          <PlanningTiles />
          <Band />
          <DebtLists debts={debts} />
        </>
      )}
    </Screen>
  );
}
