import { dueHeadline, SOON_DAYS } from '@kesedar/core/debt';
import { toLira } from '@kesedar/core/money';
import type { Valuation } from '@kesedar/core/portfolio';
import clsx from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { totalText, useDebtOverview } from '~/entity/debt';
import { useSetting } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { Icon, Text, Touchable } from '~/shared/ui';
import { useNetWorth } from '../../model/useNetWorth';

interface HalfProps {
  label: string;
  value: string;
  path: string;
  alarming?: boolean;
  atEnd?: boolean;
}

function Half({ label, value, path, alarming, atEnd }: HalfProps) {
  return (
    <Touchable
      onPress={() => router.navigate(path)}
      className={clsx('max-w-full grow px-4 py-3', atEnd ? 'items-end' : 'items-start')}>
      <View className="max-w-full flex-row items-center">
        <Text size="caption" tone={alarming ? 'loss' : 'muted'} className="shrink">
          {label}
        </Text>
        <Icon name="chevron-forward" size={12} tone={alarming ? 'loss' : 'muted'} />
      </View>
      <Text figure size="row" weight="semibold" tone={alarming ? 'loss' : 'ink'}>
        {value}
      </Text>
    </Touchable>
  );
}

export function NetWorthCard({ valuation }: { valuation: Valuation }) {
  const { t } = useTranslation(['debts', 'worth']);
  const format = useFormat();
  const currency = useSetting('displayCurrency');
  const debts = useDebtOverview();
  const { sheets, isWhole } = useNetWorth(valuation);
  if (debts.count + valuation.holdings.length + sheets.TRY.have.parts.length === 0) return null;

  const sheet = valuation.figures.TRY.value === null ? null : sheets[currency];
  const next = dueHeadline(debts);
  return (
    <View className="mt-2 flex-row flex-wrap rounded-2xl bg-surface">
      <Half
        label={t(isWhole || !sheet ? 'worth:title' : 'worth:incomplete')}
        value={sheet ? format.money(toLira(sheet.net), currency, { decimals: 0 }) : '–'}
        path="/net-worth"
      />
      {next && (
        <Half
          atEnd
          alarming={next.span === 'overdue'}
          label={t(`headline.${next.span}`, {
            count: next.dues.length,
            day: format.shortDay(next.first.date),
            days: SOON_DAYS,
          })}
          value={totalText(next, format, { decimals: 0 })}
          path="/debts"
        />
      )}
    </View>
  );
}
