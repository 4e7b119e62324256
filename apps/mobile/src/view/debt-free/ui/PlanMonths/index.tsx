import type { PlannedMonth } from '@kesedar/core/payoff';
import { useState } from 'react';
import { View } from 'react-native';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { dotted, Fact, Panel, Rule, TextLink } from '~/shared/ui';
import { useDebtName } from '../../model/useDebtName';

const MONTHS_AT_A_TIME = 12;

export function PlanMonths({ months }: { months: readonly PlannedMonth[] }) {
  const { t } = useTranslation('planning', { keyPrefix: 'more' });
  const format = useFormat();
  const lira = useRoundLira();
  const nameOf = useDebtName();
  const [shown, setShown] = useState(1);
  const paying = months.filter(({ total }) => total > 0);
  return (
    <View className="gap-2">
      {paying.slice(0, shown).map(({ from, to, payments, total }) => (
        <Panel key={from} title={`${format.shortDay(from)} – ${format.day(to)}`}>
          {payments.map(({ debt, date, amount, extra }, index) => (
            <Fact
              key={index}
              label={dotted(
                format.shortDay(date),
                nameOf(debt),
                extra > 0 && t('extra', { amount: lira(extra) })
              )}
              value={lira(amount)}
              tone={extra > 0 ? 'gain' : 'ink'}
            />
          ))}
          <Rule />
          <Fact label={t('total')} value={lira(total)} />
        </Panel>
      ))}
      <View className="flex-row flex-wrap justify-between">
        {shown < paying.length && (
          <TextLink label={t('later')} onPress={() => setShown(shown + MONTHS_AT_A_TIME)} />
        )}
        {shown > 1 && <TextLink label={t('fewer')} onPress={() => setShown(1)} />}
      </View>
    </View>
  );
}
