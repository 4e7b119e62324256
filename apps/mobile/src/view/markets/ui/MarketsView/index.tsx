import { BUILT_IN_INSTRUMENTS } from '@kesedar/core/market';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { PriceStatus, refreshPrices, usePriceStatus } from '~/entity/quote';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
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
import { ofKind, SECURITY_KINDS, useHeld } from '../../model/useHeld';
import { BankTable, CheapestBanks } from '../BankTable';
import { QuoteLists } from '../QuoteLists';
import { Securities } from '../Securities';

const KINDS = ['currency', 'metal', 'bazaar'] as const;
const SECTIONS = ['all', 'currency', 'metal', ...SECURITY_KINDS, 'bazaar', 'banks'] as const;
type Section = (typeof SECTIONS)[number];

/** What "All" shows of each kind. */
const HIGHLIGHTS = {
  currency: ['usd', 'eur'],
  metal: ['gram-gold', 'gram-silver', 'ounce-gold'],
  bazaar: ['quarter-gold', 'half-gold', 'full-gold', 'bracelet-22k'],
};
const HELD_SHOWN = 3;

export function MarketsView() {
  const { t } = useTranslation(['markets', 'common', 'alerts']);
  const [section, setSection] = useState<Section>('all');
  const favourites = useSetting('favourites');
  const { loading, time } = usePriceStatus();
  const held = useHeld();

  const glimpse = (kind: Exclude<Section, 'all'>, ids: string[]) => ({
    title: t(`sections.${kind}`),
    ids,
    onMore: () => setSection(kind),
  });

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
    if (section === 'stock' || section === 'fund') return <Securities kind={section} />;
    if (section !== 'all') {
      const ids = BUILT_IN_INSTRUMENTS.filter(({ kind }) => kind === section).map(({ id }) => id);
      return <QuoteLists lists={[{ title: t(`sections.${section}`), ids }]} />;
    }
    return (
      <>
        <QuoteLists
          lists={[
            { title: t('sections.favourites'), ids: favourites },
            ...KINDS.map((kind) => glimpse(kind, HIGHLIGHTS[kind])),
            ...SECURITY_KINDS.map((kind) => glimpse(kind, ofKind(held, kind).slice(0, HELD_SHOWN))),
          ]}
        />
        <Band />
        <CheapestBanks onMore={() => setSection('banks')} />
      </>
    );
  }

  const header = (
    <>
      <TabHeader title={t('common:tabs.markets')}>
        <IconButton
          icon="notifications-outline"
          label={t('alerts:title')}
          onPress={() => router.navigate('/alerts')}
        />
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
