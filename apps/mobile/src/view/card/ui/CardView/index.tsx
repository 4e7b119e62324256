import {
  spendsInListOrder,
  type CardLedger,
  type CardSpend,
  type StatementSummary,
} from '@kesedar/core/card';
import type { Payment } from '@kesedar/core/record';
import { orderBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { cardRoutes, withRoutedCard, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { Button, Drawing, Header, List, PillSwitch, Screen, Text } from '~/shared/ui';
import { cardMenu, foreignMenu } from '../../model/menus';
import { CardSummary } from '../CardSummary';
import { PaymentRow } from '../PaymentRow';
import { SpendingRow } from '../SpendingRow';
import { StatementRow } from '../StatementRow';

type Item = CardSpend | Payment | StatementSummary;

const TABS = ['spending', 'payments', 'statements'] as const;
type Tab = (typeof TABS)[number];

const ITEMS: Record<Tab, (ledger: CardLedger) => Item[]> = {
  spending: spendsInListOrder,
  payments: ({ payments }) => orderBy(payments, ['date', 'updatedAt'], ['desc', 'desc']),
  statements: ({ pastStatements, openStatement }) => [...pastStatements, openStatement].reverse(),
};

function ItemRow({ item, ledger }: CardProps & { item: Item }) {
  if ('period' in item) return <StatementRow statement={item} ledger={ledger} />;
  if ('targetId' in item) return <PaymentRow payment={item} ledger={ledger} />;
  return <SpendingRow spend={item} ledger={ledger} />;
}

export const CardView = withRoutedCard(function CardDetail({ ledger }) {
  const { t } = useTranslation('cards');
  const [tab, setTab] = useState<Tab>('spending');
  const items = useMemo(() => ITEMS[tab](ledger), [tab, ledger]);
  const routes = cardRoutes(ledger);
  const tabs = TABS.map((value) => ({ value, label: t(`lists.${value}`) }));
  return (
    <Screen
      scroll={false}
      header={
        ledger.currency ? (
          <Header title={t(`foreign.${ledger.currency}`)} menu={foreignMenu(ledger)} />
        ) : (
          <Header title={ledger.card.name} menu={cardMenu(ledger)} />
        )
      }
      footer={
        <>
          <Button
            variant="outlined"
            label={t('payment.add')}
            onPress={routes.addPayment}
            className="flex-1"
          />
          <Button label={t('spend.add.purchase')} onPress={routes.addSpend} className="flex-1" />
        </>
      }>
      <List
        data={items}
        keyExtractor={(item) => ('id' in item ? item.id : item.month)}
        renderItem={({ item }) => <ItemRow item={item} ledger={ledger} />}
        ListHeaderComponent={
          <>
            <CardSummary ledger={ledger} />
            <PillSwitch
              label={t('lists.label')}
              options={tabs}
              value={tab}
              onChange={setTab}
              className="mb-1 mt-4"
            />
          </>
        }
        ListEmptyComponent={
          tab === 'statements' ? undefined : (
            <View className="items-center gap-4 px-4 pt-6">
              <Drawing
                icon={tab === 'spending' ? 'receipt-outline' : 'wallet-outline'}
                tone="info"
              />
              <Text tone="muted" className="text-center">
                {t(`lists.empty.${tab}`)}
              </Text>
            </View>
          )
        }
      />
    </Screen>
  );
});
