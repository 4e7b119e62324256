import { dueHeadline, netWorth, SOON_DAYS } from '@kesedar/core/debt';
import type { Decimal } from '@kesedar/core/money';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { totalText, useDebtOverview } from '~/entity/debt';
import { useQuotes } from '~/entity/quote';
import { useSetting } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { Panel, Text } from '~/shared/ui';

export function NetWorthCard({ portfolioValueTry }: { portfolioValueTry: Decimal | null }) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const quotes = useQuotes();
  const currency = useSetting('displayCurrency');
  const debts = useDebtOverview();
  const { count, totalOwed } = debts;
  if (count === 0) return null;

  const rate = currency === 'TRY' ? 1 : quotes.get(currency.toLowerCase())?.bid;
  const worth = netWorth(portfolioValueTry, totalOwed, rate);
  const next = dueHeadline(debts);
  const overdue = next?.span === 'overdue';
  return (
    <Panel className="mt-2" onPress={() => router.navigate('/debts')}>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <View>
          <Text size="caption" tone="muted">
            {t('netWorth')}
          </Text>
          <Text figure size="row" weight="semibold">
            {worth === null ? '–' : format.money(worth, currency, { decimals: 0 })}
          </Text>
        </View>
        {next && (
          <View className="min-w-[45%] flex-1 items-end">
            <Text size="caption" tone={overdue ? 'loss' : 'muted'} className="text-right">
              {t(`headline.${next.span}`, {
                count: next.dues.length,
                day: format.shortDay(next.first.date),
                days: SOON_DAYS,
              })}
            </Text>
            <Text figure size="row" weight="semibold" tone={overdue ? 'loss' : 'ink'}>
              {totalText(next, format, { decimals: 0 })}
            </Text>
          </View>
        )}
      </View>
    </Panel>
  );
}
