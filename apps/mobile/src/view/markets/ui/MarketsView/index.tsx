import { BUILT_IN_INSTRUMENTS } from '@kesedar/core/market';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PriceStatus, refreshPrices, usePriceStatus } from '~/entity/quote';
import { useSetting } from '~/shared/db';
import {
  Band,
  Button,
  Chips,
  EmptyState,
  IconButton,
  Screen,
  Skeleton,
  TabHeader,
} from '~/shared/ui';
import { BankTable, CheapestBanks } from '../BankTable';
import { QuoteSection } from '../QuoteSection';

const KINDS = ['currency', 'metal', 'bazaar'] as const;
const SECTIONS = ['all', ...KINDS, 'banks'] as const;

/** What "All" shows of each kind. */
const HIGHLIGHTS = {
  currency: ['usd', 'eur'],
  metal: ['gram-gold', 'gram-silver', 'ounce-gold'],
  bazaar: ['quarter-gold', 'half-gold', 'full-gold', 'bracelet-22k'],
};

export function MarketsView() {
  const { t } = useTranslation(['markets', 'common']);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('all');
  const favourites = useSetting('favourites');
  const { loading, time } = usePriceStatus();

  function content() {
    if (loading) return <Skeleton rows={8} />;
    if (time === undefined) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="gold"
          title={t('empty.title')}
          message={t('empty.message')}>
          <Button variant="outlined" label={t('common:retry')} onPress={refreshPrices} />
        </EmptyState>
      );
    }
    if (section === 'banks') return <BankTable />;
    if (section !== 'all') {
      const ids = BUILT_IN_INSTRUMENTS.filter(({ kind }) => kind === section).map(({ id }) => id);
      return <QuoteSection title={t(`sections.${section}`)} ids={ids} />;
    }
    return (
      <>
        {favourites.length > 0 && (
          <>
            <QuoteSection title={t('sections.favourites')} ids={favourites} />
            <Band />
          </>
        )}
        {KINDS.map((kind) => (
          <Fragment key={kind}>
            <QuoteSection
              title={t(`sections.${kind}`)}
              ids={HIGHLIGHTS[kind]}
              onMore={() => setSection(kind)}
            />
            <Band />
          </Fragment>
        ))}
        <CheapestBanks onMore={() => setSection('banks')} />
      </>
    );
  }

  const header = (
    <>
      <TabHeader title={t('common:tabs.markets')}>
        <IconButton
          icon="search-outline"
          label={t('search.title')}
          onPress={() => router.navigate('/search')}
        />
      </TabHeader>
      <View className="-mt-2 gap-2 px-6 pb-1">
        <PriceStatus />
        <Chips
          layout="scroll"
          label={t('section')}
          options={SECTIONS.map((value) => ({ value, label: t(`chips.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
    </>
  );
  return (
    <Screen header={header} scrollKey={section} onRefresh={refreshPrices}>
      {content()}
    </Screen>
  );
}
