import { useMemo, type ComponentType } from 'react';
import { View } from 'react-native';
import {
  GapNotices,
  holdingDisplayOf,
  TransactionRow,
  useHoldingText,
  useRoutedHolding,
  type HoldingDisplay,
} from '~/entity/holding';
import { refreshPrices } from '~/entity/quote';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Band, Header, List, MissingScreen, Screen, SectionTitle } from '~/shared/ui';
import type { HoldingProps } from '../../model/props';
import { useHoldingMenu } from '../../model/useHoldingMenu';
import { DepositButtons, DepositHolding } from '../DepositHolding';
import { HoldingValue } from '../HoldingValue';
import { MarketHolding } from '../MarketHolding';
import { MoneyHolding } from '../MoneyHolding';
import { TradeButtons } from '../TradeButtons';

type Part = ComponentType<HoldingProps>;

const SCREENS: Record<HoldingDisplay['screen'], { Body: Part; Buttons: Part }> = {
  market: { Body: MarketHolding, Buttons: TradeButtons },
  money: { Body: MoneyHolding, Buttons: TradeButtons },
  deposit: { Body: DepositHolding, Buttons: DepositButtons },
};

function Holding(props: HoldingProps) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const { valued, currency } = props;
  const { holding, position } = valued;
  const steps = useMemo(() => [...position.steps].reverse(), [position.steps]);
  const { Body, Buttons } = SCREENS[holdingDisplayOf(holding).screen];
  return (
    <Screen
      scroll={false}
      header={<Header title={text.name(holding)} menu={useHoldingMenu(valued)} />}
      footer={<Buttons {...props} />}>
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
            <Body {...props} />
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
  const currency = useSetting('displayCurrency');
  return valued ? <Holding {...{ valued, currency, rates }} /> : <MissingScreen />;
}
