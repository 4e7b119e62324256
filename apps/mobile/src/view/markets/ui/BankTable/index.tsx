import { BANK_ORDERS, bankTable, type BankOrder, type Metal } from '@kesedar/core/market';
import { EXCHANGE_TAX, ruleOn } from '@kesedar/core/regulation';
import { useState } from 'react';
import { View } from 'react-native';
import { useQuotes } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useServerNow, useToday } from '~/shared/lib';
import { Icon, PillSwitch, showMenu, Text, Touchable } from '~/shared/ui';
import { useBankLayout } from '../../model/tableLayouts';
import { BANK_COLUMNS, BankRow } from '../BankRow';
import { ColumnLabel, TableTitle } from '../TableHead';

const METALS = ['gold', 'silver'] as const;

interface BanksProps {
  title: string;
  metal: Metal;
  order: BankOrder;
  limit?: number;
  onMore?: () => void;
}

function Banks({ metal, order, limit, ...head }: BanksProps) {
  const { t } = useTranslation('markets');
  const rows = bankTable(useQuotes().values(), metal, order, useServerNow()).slice(0, limit);
  const layout = useBankLayout();
  const allShut = rows.length > 0 && rows.every(({ quote }) => quote.outOfHours);
  return (
    <>
      {allShut && (
        <View className="mt-2 flex-row items-center gap-1.5">
          <Icon name="moon-outline" size={14} tone="gold" />
          <Text size="caption" tone="gold" className="shrink">
            {t('banks.allOutOfHours')}
          </Text>
        </View>
      )}
      <View className="mt-1 flex-row flex-wrap items-center">
        <TableTitle {...head} style={layout.name} />
        {!layout.stacked && (
          <View style={layout.figures}>
            {BANK_COLUMNS.map((column) => (
              <ColumnLabel key={column} label={t(column)} style={layout.column} />
            ))}
          </View>
        )}
      </View>
      {rows.map((row) => (
        <BankRow key={row.quote.instrumentId} {...row} namesHours={!allShut} />
      ))}
      {rows.length === 0 && (
        <Text tone="muted" className="py-6 text-center">
          {t('banks.none')}
        </Text>
      )}
    </>
  );
}

export function CheapestBanks({ onMore }: { onMore: () => void }) {
  const { t } = useTranslation('markets');
  return <Banks title={t('sections.banks')} metal="gold" order="cost" limit={3} onMore={onMore} />;
}

export function BankTable() {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const { rate, from } = ruleOn(EXCHANGE_TAX, useToday());
  const [metal, setMetal] = useState<Metal>('gold');
  const [order, setOrder] = useState<BankOrder>('cost');

  const chooseOrder = () =>
    showMenu(
      t('banks.sort'),
      BANK_ORDERS.map((choice) => ({
        label: t(`banks.orders.${choice}`),
        selected: choice === order,
        onPress: () => setOrder(choice),
      }))
    );

  return (
    <>
      <View className="my-3 flex-row flex-wrap items-center justify-between gap-x-3">
        <PillSwitch
          label={t('banks.metal')}
          options={METALS.map((value) => ({ value, label: t(`banks.${value}`) }))}
          value={metal}
          onChange={setMetal}
          look="quiet"
          width={144}
        />
        <Touchable
          onPress={chooseOrder}
          className="min-h-11 shrink grow flex-row items-center justify-end gap-1">
          <Text weight="medium" tone="gain" className="shrink text-right">
            {t(`banks.orders.${order}`)}
          </Text>
          <Icon name="swap-vertical" size={16} tone="gain" />
        </Touchable>
      </View>
      <Text size="caption" tone="muted">
        {t('banks.tax', { rate: format.percent(rate), from: format.day(from) })}
      </Text>
      <Banks title={t('banks.bank')} metal={metal} order={order} />
    </>
  );
}
