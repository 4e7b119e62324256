import { toLira, type Currency } from '@kesedar/core/money';
import type { WorthSheet } from '@kesedar/core/worth';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { View } from 'react-native';
import { offerNewDebt, sumsText } from '~/entity/debt';
import { useHoldingText, useValuation } from '~/entity/holding';
import { PriceStatus, refreshPrices } from '~/entity/quote';
import { useSetting } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import {
  Band,
  CurrencySwitch,
  Header,
  Notice,
  Row,
  Screen,
  SectionTitle,
  Text,
  Tile,
} from '~/shared/ui';
import { useNetWorth } from '~/widget/net-worth';
import { WorthBars } from '../WorthBars';
import { WorthRow } from '../WorthRow';
import { WorthTotal } from '../WorthTotal';

interface SideProps {
  title: string;
  side: WorthSheet['have'];
  currency: Currency;
}

function Side({ title, side: { parts, total }, currency }: SideProps) {
  const format = useFormat();
  return (
    <>
      <Band />
      <SectionTitle title={title} aside={format.money(toLira(total), currency)} />
      {parts.map((part) => (
        <WorthRow
          key={part.of === 'asset' ? part.valued.asset.id : part.kind}
          part={part}
          whole={total}
          currency={currency}
        />
      ))}
    </>
  );
}

export function NetWorthView() {
  const { t } = useTranslation(['worth', 'debts']);
  const format = useFormat();
  const text = useHoldingText();
  const valuation = useValuation();
  const worth = useNetWorth(valuation);
  const chosen = useSetting('displayCurrency');
  const currency = worth.sheets[chosen] ? chosen : 'TRY';
  const sheet = worth.sheets[chosen] ?? worth.sheets.TRY;
  const leftOut = compact([
    text.names(valuation.unpriced),
    sumsText(worth.unpricedSums, format),
  ]).join(', ');
  return (
    <Screen header={<Header title={t('title')} />} onRefresh={refreshPrices}>
      <Text tone="muted">{t('meaning')}</Text>
      <WorthTotal worth={worth} currency={currency} />
      <WorthBars sheet={sheet} />
      <View className="mt-3 flex-row flex-wrap items-center gap-x-2">
        <View className="shrink grow">
          <PriceStatus />
        </View>
        <CurrencySwitch />
      </View>
      {currency !== chosen && (
        <Notice icon="time-outline" title={t('noRate', { currency: chosen })} className="mt-3" />
      )}
      {!worth.isWhole && (
        <Notice
          icon="pricetag-outline"
          title={t('debts:leavesOut', { sums: leftOut })}
          className="mt-3"
        />
      )}
      <Side title={t('have')} side={sheet.have} currency={currency} />
      <Row
        leading={<Tile icon="add" />}
        title={t('asset.add')}
        subtitle={t('asset.addHint')}
        tone="muted"
        onPress={() => router.navigate('/asset/new')}
      />
      <Side title={t('owe')} side={sheet.owe} currency={currency} />
      <Row
        leading={<Tile icon="add" />}
        title={t('debts:add')}
        subtitle={t('addDebtHint')}
        tone="muted"
        onPress={offerNewDebt}
      />
    </Screen>
  );
}
