import { estimateCardInterest, previewPayment } from '@kesedar/core/card';
import type { Payment } from '@kesedar/core/record';
import { useCardFormat, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { Fact, Notice, Panel, Rule, Text } from '~/shared/ui';

export function PaymentPreview({
  ledger,
  payment,
}: CardProps & { payment: Pick<Payment, 'amount' | 'date'> }) {
  const { t } = useTranslation('cards');
  const format = useCardFormat(ledger);
  const { countedIn, closed, interest, open, credit } = previewPayment(ledger, payment);
  if (countedIn) {
    const title = t('payment.counted', { day: format.shortDay(countedIn.cutDate) });
    return <Notice icon="information-circle-outline" tone="info" title={title} />;
  }

  const estimate = !ledger.currency && estimateCardInterest(ledger, payment.amount);
  if (!estimate) {
    return (
      <Panel title={t('payment.after')}>
        {interest > 0 && <Fact label={t('payment.asInterest')} value={format.kurus(interest)} />}
        <Fact label={t('closed')} value={format.kurus(closed)} />
        <Fact label={t('open')} value={format.kurus(open)} />
        {credit > 0 && <Fact label={t('credit')} value={format.kurus(credit)} tone="gain" />}
      </Panel>
    );
  }

  const rate = format.percent(estimate.monthlyRate, { maxDecimals: 2 });
  return (
    <>
      {estimate.belowMinimum > 0 && (
        <Notice
          icon="alert-circle-outline"
          tone="loss"
          title={t('payment.belowMinimum', { amount: format.kurus(estimate.belowMinimum) })}
          message={t('payment.belowMinimumHint')}
        />
      )}
      <Panel title={t('payment.ifOnly')}>
        <Fact label={t('payment.carried')} value={format.kurus(estimate.unpaid)} />
        <Rule />
        <Fact label={t('payment.interest', { rate })} value={format.kurus(estimate.interest)} />
        <Fact label={t('payment.taxes')} value={format.kurus(estimate.taxes)} />
        <Fact label={t('payment.cost')} value={format.kurus(estimate.total)} tone="loss" />
        <Text size="caption" tone="muted" className="py-1">
          {t('payment.estimate', { days: estimate.days, day: format.day(estimate.from) })}
        </Text>
      </Panel>
    </>
  );
}
