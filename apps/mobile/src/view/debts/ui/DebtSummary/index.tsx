import { comingMonths, type DebtOverview } from '@kesedar/core/debt';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DueNotice, usePayDue } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { BigAmount, MonthBars, Notice, Text } from '~/shared/ui';

const MONTHS_SHOWN = 6;

export function DebtSummary({ debts: { totalOwed, dues } }: { debts: DebtOverview }) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const today = useToday();
  const pay = usePayDue();
  const [next] = dues;
  return (
    <View className="gap-3">
      <View accessible>
        <Text tone="muted">{t('totalOwed')}</Text>
        <BigAmount value={format.kurus(totalOwed)} />
      </View>
      {next ? (
        <>
          <DueNotice due={next} by="name" onPress={() => pay(next)} />
          <MonthBars
            bars={comingMonths(dues, today, MONTHS_SHOWN)}
            onPress={({ month }) => router.navigate(`/calendar?month=${month}`)}
          />
        </>
      ) : (
        <Notice icon="checkmark-done" tone="gain" title={t('due.none')} />
      )}
    </View>
  );
}
