import type { Valuation, ValuedHolding } from '@kesedar/core/portfolio';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  addTransaction,
  GapNotices,
  TransactionRow,
  useHoldingText,
  useRoutedHolding,
} from '~/entity/holding';
import { refreshPrices } from '~/entity/quote';
import { useSetting } from '~/shared/db';
import { Band, Button, Header, List, MissingScreen, Screen, SectionTitle } from '~/shared/ui';
import { useHoldingMenu } from '../../model/useHoldingMenu';
import { HoldingChart } from '../HoldingChart';
import { HoldingProfit } from '../HoldingProfit';
import { HoldingValue } from '../HoldingValue';

function Holding({ valued, rates }: { valued: ValuedHolding; rates: Valuation['rates'] }) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const currency = useSetting('displayCurrency');
  const { holding, position, closed } = valued;
  const steps = useMemo(() => [...position.steps].reverse(), [position.steps]);

  const button = (kind: 'buy' | 'sell') => ({
    label: text.kind(kind, holding.instrumentId),
    onPress: () => addTransaction(holding.id, kind),
    className: 'flex-1',
  });
  return (
    <Screen
      scroll={false}
      header={<Header title={text.name(holding)} menu={useHoldingMenu(valued)} />}
      footer={
        <>
          {!closed && <Button variant="outlined" {...button('sell')} />}
          <Button {...button('buy')} />
        </>
      }>
      <List
        data={steps}
        keyExtractor={({ transaction }) => transaction.id}
        renderItem={({ item }) => (
          <TransactionRow holding={holding} step={item} currency={currency} />
        )}
        onRefresh={refreshPrices}
        ListHeaderComponent={
          <View>
            <HoldingValue valued={valued} currency={currency} />
            <GapNotices holdings={[valued]} currency={currency} />
            <HoldingChart valued={valued} />
            <HoldingProfit valued={valued} currency={currency} rates={rates} />
            <Band />
            <SectionTitle title={t('holding.transactions')} aside={steps.length} />
          </View>
        }
      />
    </Screen>
  );
}

export function HoldingView() {
  const { valued, rates } = useRoutedHolding();
  return valued ? <Holding valued={valued} rates={rates} /> : <MissingScreen />;
}
