import { monthOf } from '@kesedar/core/calendar';
import { comingMonths, dueGroups, dueKey, type Due, type DueGroup } from '@kesedar/core/debt';
import { router, useLocalSearchParams } from 'expo-router';
import { DueRow, offerNewDebt, totalText, useDebtOverview, usePayDue } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Band, Button, EmptyState, Header, List, Screen, SectionTitle, Text } from '~/shared/ui';
import { MonthlyPayments } from '~/widget/monthly-payments';

const MONTHS_SHOWN = 12;

const isGroup = (line: Due | DueGroup) => 'dues' in line;

export function CalendarView() {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const pay = usePayDue();
  const debts = useDebtOverview();
  const { dues, today } = debts;
  const chosen = useLocalSearchParams<{ month?: string }>().month;
  const header = <Header title={t('calendar.title')} />;

  if (dues.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="calendar-outline" title={t('due.none')} message={t('calendar.empty')}>
          <Button variant="outlined" label={t('add')} onPress={offerNewDebt} />
        </EmptyState>
      </Screen>
    );
  }

  const bars = comingMonths(debts, MONTHS_SHOWN);
  const from = bars.find(({ month }) => month === chosen)?.month ?? monthOf(today);
  const lines = dueGroups(debts)
    .filter(({ month }) => !month || month >= from)
    .flatMap((group) => [group, ...group.dues]);
  return (
    <Screen scroll={false} header={header}>
      <List
        data={lines}
        keyExtractor={(line) => (isGroup(line) ? (line.month ?? 'overdue') : dueKey(line))}
        getItemType={(line) => (isGroup(line) ? 'month' : 'due')}
        ListHeaderComponent={
          <>
            <MonthlyPayments
              months={bars}
              chosen={from}
              onPress={(month) => router.setParams({ month })}
            />
            <Band />
            <Text size="caption" tone="muted" className="-mb-1 mt-3">
              {t('calendar.hint')}
            </Text>
          </>
        }
        ListEmptyComponent={<SectionTitle title={format.longMonth(from)} aside={t('due.none')} />}
        renderItem={({ item }) =>
          isGroup(item) ? (
            <SectionTitle
              title={item.month ? format.longMonth(item.month) : t('calendar.overdue')}
              aside={totalText(item, format)}
            />
          ) : (
            <DueRow due={item} today={today} onPress={() => pay(item)} />
          )
        }
      />
    </Screen>
  );
}
