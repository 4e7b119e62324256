import { dueHeadline, SOON_DAYS } from '@kesedar/core/debt';
import { toLira } from '@kesedar/core/money';
import type { Valuation } from '@kesedar/core/portfolio';
import { View } from 'react-native';
import { totalText, useDebtOverview } from '~/entity/debt';
import { useSetting } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useTextScale } from '~/shared/theme';
import { FigureLink } from '~/shared/ui';
import { useNetWorth } from '../../model/useNetWorth';

export function NetWorthCard({ valuation }: { valuation: Valuation }) {
  const { t } = useTranslation(['debts', 'worth']);
  const format = useFormat();
  const { cramped } = useTextScale();
  const currency = useSetting('displayCurrency');
  const debts = useDebtOverview();
  const { sheets, isWhole } = useNetWorth(valuation);
  if (debts.count + valuation.holdings.length + sheets.TRY.have.parts.length === 0) return null;

  const sheet = valuation.figures.TRY.value === null ? null : sheets[currency];
  const next = dueHeadline(debts);
  return (
    <View className="mt-2 flex-row flex-wrap rounded-2xl bg-surface">
      <FigureLink
        label={t(isWhole || !sheet ? 'worth:title' : 'worth:incomplete')}
        value={sheet ? format.money(toLira(sheet.net), currency, { decimals: 0 }) : '–'}
        path="/net-worth"
      />
      {next && (
        <FigureLink
          className={cramped ? 'min-w-full' : 'items-end'}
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
