import { router } from 'expo-router';
import { View } from 'react-native';
import { offerNewDebt, useDebtOverview } from '~/entity/debt';
import { useTranslation } from '~/shared/i18n';
import {
  Band,
  Button,
  EmptyState,
  EyeButton,
  IconButton,
  ImportButton,
  ImportOfflineNote,
  Row,
  Screen,
  TabHeader,
  Tile,
} from '~/shared/ui';
import { AddButton, RoomForAddButton } from '~/widget/add';
import { DebtLists } from '../DebtLists';
import { DebtSummary } from '../DebtSummary';
import { PlanningTiles } from '../PlanningTiles';

export function DebtsView() {
  const { t } = useTranslation(['debts', 'common', 'planning']);
  const debts = useDebtOverview();
  return (
    <Screen
      floating={debts.count > 0 && <AddButton />}
      header={
        <TabHeader title={t('common:tabs.debts')}>
          {debts.count > 0 && <EyeButton />}
          <IconButton
            icon="calendar-outline"
            label={t('calendar.title')}
            onPress={() => router.navigate('/calendar')}
          />
          <ImportButton />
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
          <Band />
        </>
      )}
      <View className="mt-2">
        <Row
          chevron
          leading={<Tile icon="calculator-outline" />}
          title={t('planning:purchase.title')}
          subtitle={t('planning:tiles.purchase')}
          onPress={() => router.navigate('/cash-or-instalments')}
        />
      </View>
      {debts.count > 0 && <RoomForAddButton />}
    </Screen>
  );
}
