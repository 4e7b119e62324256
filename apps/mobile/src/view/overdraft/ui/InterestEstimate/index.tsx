import type { Decimal } from '@kesedar/core/money';
import type { OverdraftEstimate } from '@kesedar/core/overdraft';
import { useTranslation } from 'react-i18next';
import { RATE_DIGITS } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { Fact, Panel, Rule, Text } from '~/shared/ui';

export function InterestEstimate({
  estimate,
  rate,
}: {
  estimate: OverdraftEstimate;
  rate: Decimal;
}) {
  const { t } = useTranslation('overdrafts');
  const format = useFormat();
  const { daily, monthly, periodDays, statementDate } = estimate;
  const tone = daily > 0 ? 'loss' : 'ink';
  return (
    <Panel title={t('estimate.title')}>
      <Fact label={t('estimate.daily')} value={format.kurus(daily)} tone={tone} />
      <Fact
        label={t('estimate.monthly', { days: periodDays })}
        value={format.kurus(monthly)}
        tone={tone}
      />
      <Fact label={t('estimate.statement')} value={format.weekday(statementDate)} />
      <Rule />
      <Text size="caption" tone="muted">
        {t('estimate.note', { rate: format.percent(rate, RATE_DIGITS) })}
      </Text>
    </Panel>
  );
}
