import { splitsDistorting } from '@kesedar/core/portfolio';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FoundNotice,
  GapNotices,
  HoldingRow,
  useFoundActions,
  useValuation,
} from '~/entity/holding';
import { refreshPrices } from '~/entity/quote';
import { changeSettings, useSetting } from '~/shared/db';
import {
  Band,
  Button,
  EmptyState,
  IconButton,
  ImportButton,
  ImportOfflineNote,
  List,
  Screen,
  showFailure,
  Skeleton,
  TabHeader,
  TextLink,
  Wordmark,
} from '~/shared/ui';
import { NetWorthCard } from '~/widget/net-worth';
import { PortfolioHistory } from '~/widget/portfolio-history';
import { Welcome } from '~/widget/welcome';
import { useHoldingList } from '../../model/useHoldingList';
import { GroupTitle } from '../GroupTitle';
import { PlaceFilter } from '../PlaceFilter';
import { RecordLinks } from '../RecordLinks';
import { Total } from '../Total';

const addHolding = () => router.navigate('/holding/new');

function PortfolioHeader() {
  const { t } = useTranslation('portfolio');
  const hidden = useSetting('amountsHidden');
  return (
    <TabHeader title={<Wordmark />}>
      <IconButton
        icon={hidden ? 'eye-off-outline' : 'eye-outline'}
        label={t(hidden ? 'showAmounts' : 'hideAmounts')}
        onPress={() => changeSettings({ amountsHidden: !hidden }).catch(showFailure)}
      />
      <ImportButton />
      <IconButton icon="add" label={t('addHolding')} onPress={addHolding} />
    </TabHeader>
  );
}

export function PortfolioView() {
  const { t } = useTranslation(['portfolio', 'common']);
  const currency = useSetting('displayCurrency');
  const valuation = useValuation();
  const { items, ...filter } = useHoldingList(valuation);
  const found = useFoundActions();

  // The total is what people open the app for, so it does not wait for the rows and debts.
  const firstFrame = useDeferredValue(false, true);

  if (valuation.holdings.length === 0) {
    return (
      <Screen header={<PortfolioHeader />}>
        <Total valuation={valuation} currency={currency} />
        <NetWorthCard valuation={valuation} />
        <EmptyState title={t('empty.title')} message={t('empty.message')}>
          <Button label={t('common:add')} onPress={addHolding} />
          <ImportButton wide />
        </EmptyState>
        <Welcome />
      </Screen>
    );
  }
  if (firstFrame) {
    return (
      <Screen header={<PortfolioHeader />}>
        <Total valuation={valuation} currency={currency} />
        <Skeleton rows={4} />
      </Screen>
    );
  }
  return (
    <Screen header={<PortfolioHeader />} scroll={false}>
      <List
        data={items}
        keyExtractor={(item) => ('holding' in item ? item.holding.id : item.type)}
        getItemType={(item) => ('holding' in item ? 'holding' : 'group')}
        renderItem={({ item }) =>
          'holding' in item ? (
            <HoldingRow
              valued={item}
              currency={currency}
              doubted={splitsDistorting([item], found).length > 0}
            />
          ) : (
            <GroupTitle group={item} currency={currency} />
          )
        }
        onRefresh={refreshPrices}
        ListHeaderComponent={
          <View>
            <Total valuation={valuation} currency={currency} />
            <ImportOfflineNote />
            <GapNotices holdings={valuation.holdings} currency={currency} />
            <FoundNotice found={found} />
            <PortfolioHistory
              action={
                <TextLink
                  chevron
                  label={t('insights')}
                  onPress={() => router.navigate('/insights')}
                />
              }
            />
            <NetWorthCard valuation={valuation} />
            {items.length > 0 && <Band />}
            <PlaceFilter {...filter} currency={currency} />
          </View>
        }
        ListFooterComponent={<RecordLinks valuation={valuation} currency={currency} />}
      />
    </Screen>
  );
}
