import type { Decimal, Kurus } from '@kesedar/core/money';
import type { OverdraftEstimate } from '@kesedar/core/overdraft';
import { RATE_DIGITS } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Fact, Panel, Rule, Text } from '~/shared/ui';

interface InterestEstimateProps {
  estimate: OverdraftEstimate;
  rate: Decimal;
  accrued?: Kurus;
}

export function InterestEstimate({ estimate, rate, accrued = 0 }: InterestEstimateProps) {
  const { t } = useTranslation('overdrafts');
  const format = useFormat();
  const { daily, monthly, periodDays, statementDate, taxesFrom } = estimate;
  const tone = daily > 0 ? 'loss' : 'ink';
  return (
    <Panel title={t('estimate.title')}>
      <Fact label={t('estimate.daily')} value={format.kurus(daily)} tone={tone} />
      <Fact
        label={t('estimate.monthly', { days: periodDays })}
        value={format.kurus(monthly)}
        tone={tone}
      />
      {accrued > 0 && <Fact label={t('estimate.accrued')} value={format.kurus(accrued)} />}
      <Fact label={t('estimate.statement')} value={format.weekday(statementDate)} />
      <Rule />
      <Text size="caption" tone="muted">
        {t('estimate.note', {
          rate: format.percent(rate, RATE_DIGITS),
          day: format.day(taxesFrom),
        })}
      </Text>
    </Panel>
  );
}
