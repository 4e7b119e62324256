import type { loanPayoff } from '@kesedar/core/loan';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { BigAmount, Fact, Notice, Panel, Text } from '~/shared/ui';

type Payoff = ReturnType<typeof loanPayoff>;

function Working({ principal, interest, fee, feeRate, feeRateFrom, saved, dueCount }: Payoff) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  return (
    <>
      <Panel>
        <Fact label={t('remaining')} value={format.kurus(principal)} />
        <Fact label={t('closing.accrued')} value={format.kurus(interest)} />
        {fee > 0 && (
          <Fact
            label={t('closing.fee', { rate: format.percent(feeRate) })}
            value={format.kurus(fee)}
          />
        )}
      </Panel>
      {dueCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          title={t('closing.includesDue', { count: dueCount })}
          message={t('closing.markFirst')}
        />
      )}
      {saved > fee && (
        <Notice
          icon="sparkles-outline"
          tone="gain"
          title={t('closing.saved', { amount: format.kurus(saved - fee) })}
          message={t(fee > 0 ? 'closing.savedAfterFee' : 'closing.savedHint', {
            amount: format.kurus(saved),
            day: format.day(feeRateFrom),
          })}
        />
      )}
    </>
  );
}

/** There is no figure for a day on which the loan cannot be closed. */
export function PayoffFacts({ payoff }: { payoff?: Payoff }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  return (
    <>
      <View accessible>
        <Text tone="muted">{t('closing.total')}</Text>
        <BigAmount value={payoff ? format.kurus(payoff.total) : '–'} />
      </View>
      {payoff && <Working {...payoff} />}
    </>
  );
}
