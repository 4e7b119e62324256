import { comparePurchase, type Purchase } from '@kesedar/core/purchase';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Panel, Text } from '~/shared/ui';

export function Verdict({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('planning', { keyPrefix: 'purchase' });
  const format = useFormat();
  const lira = useRoundLira();
  const { winner, advantage, monthlyRate, total } = comparePurchase(purchase);
  const rate = format.percent(monthlyRate, { maxDecimals: 2 });
  const tone = winner === 'instalments' ? 'gain' : 'info';
  return (
    <Panel tone={tone} className="gap-1 py-4">
      <Text size="section" tone={tone}>
        {t(`wins.${winner}`, { amount: lira(Math.abs(advantage)) })}
      </Text>
      <Text tone={tone}>
        {t(total > purchase.cashPrice ? `because.${winner}` : 'because.free', { rate })}
      </Text>
    </Panel>
  );
}
