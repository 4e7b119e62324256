import {
  spendsInListOrder,
  type CardSpend,
  type CardStanding,
  type Payment,
  type StatementSummary,
} from '@kesedar/core';
import { orderBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cardRoutes, withRoutedCard, type CardProps } from '~/entity/card';
import { Button, Drawing, Header, List, PillSwitch, Screen, Text } from '~/shared/ui';
import { cardMenu } from '../../model/menus';
import { CardSummary } from '../CardSummary';
import { PaymentRow } from '../PaymentRow';
import { SpendingRow } from '../SpendingRow';
import { StatementRow } from '../StatementRow';

type Item = CardSpend | Payment | StatementSummary;

const TABS = ['spending', 'payments', 'statements'] as const;
type Tab = (typeof TABS)[number];

const ITEMS: Record<Tab, (standing: CardStanding) => Item[]> = {
  spending: spendsInListOrder,
  payments: ({ payments }) => orderBy(payments, ['date', 'updatedAt'], ['desc', 'desc']),
  statements: ({ pastStatements, openStatement }) => [...pastStatements, openStatement].reverse(),
};

function ItemRow({ item, standing }: CardProps & { item: Item }) {
  if ('period' in item) return <StatementRow statement={item} standing={standing} />;
  if ('targetId' in item) return <PaymentRow payment={item} standing={standing} />;
  return <SpendingRow spend={item} standing={standing} />;
}

export const CardView = withRoutedCard(function CardDetail({ standing }) {
  const { t } = useTranslation('cards');
  const [tab, setTab] = useState<Tab>('spending');
  const items = useMemo(() => ITEMS[tab](standing), [tab, standing]);
  const routes = cardRoutes(standing.card.id);
  const tabs = TABS.map((value) => ({ value, label: t(`lists.${value}`) }));
  return (
    <Screen
      scroll={false}
      header={<Header title={standing.card.name} menu={cardMenu(standing)} />}
      footer={
        <>
          <Button
            look="outlined"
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
        renderItem={({ item }) => <ItemRow item={item} standing={standing} />}
        ListHeaderComponent={
          <>
            <CardSummary standing={standing} />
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
