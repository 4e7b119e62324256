import { comingMonths, dueHeadline, type DebtOverview } from '@kesedar/core/debt';
import { router } from 'expo-router';
import { View } from 'react-native';
import { HeadlineNotice, totalText } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { BigAmount, Notice, Text } from '~/shared/ui';
import { MonthlyPayments } from '~/widget/monthly-payments';

const MONTHS_SHOWN = 6;

export function DebtSummary({ debts }: { debts: DebtOverview }) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const { totalOwed, unpriced } = debts;
  const headline = dueHeadline(debts);
  return (
    <View className="gap-3">
      <View accessible>
        <Text tone="muted">{t('totalOwed')}</Text>
        <BigAmount value={format.kurus(totalOwed)} />
        {unpriced.length > 0 && (
          <Text size="caption" tone="gold">
            {t('leavesOut', { sums: totalText({ total: 0, unpriced }, format) })}
          </Text>
        )}
      </View>
      {headline ? (
        <>
          <HeadlineNotice headline={headline} />
          <MonthlyPayments
            months={comingMonths(debts, MONTHS_SHOWN)}
            onPress={(month) => router.navigate(`/calendar?month=${month}`)}
          />
        </>
      ) : (
        <Notice icon="checkmark-done" tone="gain" title={t('due.none')} />
      )}
    </View>
  );
}
