import { splitsDistorting } from '@kesedar/core/portfolio';
import { router } from 'expo-router';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import {
  FoundNotice,
  GapNotices,
  HoldingRow,
  useFoundActions,
  useValuation,
} from '~/entity/holding';
import { refreshPrices } from '~/entity/quote';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import {
  Band,
  Button,
  EmptyState,
  EyeButton,
  ImportButton,
  ImportOfflineNote,
  List,
  Screen,
  Skeleton,
  TabHeader,
  TextLink,
  Wordmark,
} from '~/shared/ui';
import { AddButton, RoomForAddButton } from '~/widget/add';
import { NetWorthCard } from '~/widget/net-worth';
import { PortfolioHistory } from '~/widget/portfolio-history';
import { useIsNewcomer, Welcome } from '~/widget/welcome';
import { useHoldingList } from '../../model/useHoldingList';
import { GroupTitle } from '../GroupTitle';
import { PlaceFilter } from '../PlaceFilter';
import { RecordLinks } from '../RecordLinks';
import { Total } from '../Total';

const addHolding = () => router.navigate('/holding/new');

const PortfolioHeader = memo(function PortfolioHeader() {
  return (
    <TabHeader title={<Wordmark />}>
      <EyeButton />
      <ImportButton />
    </TabHeader>
  );
});

const History = memo(function History() {
  const { t } = useTranslation('portfolio');
  return (
    <PortfolioHistory
      action={
        <TextLink chevron label={t('insights')} onPress={() => router.navigate('/insights')} />
      }
    />
  );
});

export function PortfolioView() {
  const { t } = useTranslation(['portfolio', 'common']);
  const currency = useSetting('displayCurrency');
  const valuation = useValuation();
  const { items, ...filter } = useHoldingList(valuation);
  const isNewcomer = useIsNewcomer();
  const found = useFoundActions();

  // The total is what people open the app for, so it does not wait for the rows and debts.
  const firstFrame = useDeferredValue(false, true);

  if (valuation.holdings.length === 0) {
    return (
      <Screen header={<PortfolioHeader />}>
        <Total valuation={valuation} currency={currency} />
        <NetWorthCard valuation={valuation} />
        <EmptyState title={t('empty.title')} message={t('empty.message')} aboveNote={isNewcomer}>
          <Button label={t('common:add')} onPress={addHolding} />
          <ImportButton wide />
        </EmptyState>
        {isNewcomer && <Welcome />}
      </Screen>
    );
  }
  return (
    <Screen header={<PortfolioHeader />} floating={<AddButton />} scroll={false}>
      <List
        data={firstFrame ? [] : items}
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
            {firstFrame ? (
              <Skeleton rows={4} />
            ) : (
              <>
                <ImportOfflineNote />
                <GapNotices holdings={valuation.holdings} currency={currency} />
                <FoundNotice found={found} />
                <History />
                <NetWorthCard valuation={valuation} />
                {items.length > 0 && <Band />}
                <PlaceFilter {...filter} currency={currency} />
              </>
            )}
          </View>
        }
        ListFooterComponent={
          firstFrame ? null : (
            <>
              <RecordLinks valuation={valuation} currency={currency} />
              <RoomForAddButton />
            </>
          )
        }
      />
    </Screen>
  );
}
