import { isOverdue, netWorth } from '@kesedar/core/debt';
import type { Decimal } from '@kesedar/core/money';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebts } from '~/entity/debt';
import { useQuotes } from '~/entity/quote';
import { useSetting } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { Panel, Text } from '~/shared/ui';

export function NetWorthCard({ portfolioValueTry }: { portfolioValueTry: Decimal | null }) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const today = useToday();
  const quotes = useQuotes();
  const currency = useSetting('displayCurrency');
  const { count, totalOwed, dues } = useDebts();
  if (count === 0) return null;

  const rate = currency === 'TRY' ? 1 : quotes.get(currency.toLowerCase())?.bid;
  const worth = netWorth(portfolioValueTry, totalOwed, rate);
  const [next] = dues;
  const overdue = next && isOverdue(next.date, today);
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
              {t(overdue ? 'overduePayment' : 'nextPayment', { day: format.shortDay(next.date) })}
            </Text>
            <Text figure size="row" weight="semibold" tone={overdue ? 'loss' : 'ink'}>
              {format.kurus(next.amount, { decimals: 0 })}
            </Text>
          </View>
        )}
      </View>
    </Panel>
  );
}
