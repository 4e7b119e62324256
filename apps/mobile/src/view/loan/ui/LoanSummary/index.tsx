import {
  fallsShort,
  loanLines,
  loanPayoff,
  scheduleTotals,
  type LoanRepayment,
} from '@kesedar/core/loan';
import { router } from 'expo-router';
import { View } from 'react-native';
import { BalanceGauge, DueNotice, LoanProgress, useNextDue, usePayDue } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Band, Fact, Notice, Panel, Rule, SectionTitle } from '~/shared/ui';
import { LoanChart } from '../LoanChart';
import { LoanCosts } from '../LoanCosts';
import { ShortClosing } from '../ShortClosing';

function NextSteps({ repayment }: { repayment: LoanRepayment }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const today = useToday();
  const pay = usePayDue({ offerDetails: false });
  const { loan, closing } = repayment;
  const next = useNextDue(loan.id);
  if (!next) {
    return (
      <>
        <Notice
          icon="checkmark-done"
          tone="gain"
          title={closing ? t('closedOn', { day: format.day(closing.payment.date) }) : t('paidOff')}
          message={closing && t('closedWith', { amount: format.kurus(closing.amount) })}
        />
        {closing && fallsShort(closing) && <ShortClosing repayment={repayment} closing={closing} />}
      </>
    );
  }
  if (loan.startDate > today)
    return (
      <Notice
        icon="time-outline"
        tone="info"
        title={t('notDrawn', { day: format.day(loan.startDate) })}
        message={t('notDrawnHint')}
      />
    );
  const { total, saved, fee } = loanPayoff(repayment, today);
  return (
    <>
      <DueNotice due={next} by="what" onPress={() => pay(next)} />
      <Notice
        icon="flag-outline"
        tone="gain"
        title={t('closing.title')}
        message={t('closing.summary', {
          total: format.kurus(total, { decimals: 0 }),
          saved: format.kurus(saved - fee, { decimals: 0 }),
        })}
        onPress={() => router.navigate(`/loan/${loan.id}/close`)}
      />
    </>
  );
}

export function LoanSummary({ repayment }: { repayment: LoanRepayment }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { loan, instalment, rows, unpaid, paidCount, closing } = repayment;
  const lines = loanLines(repayment);
  const charted = lines.filter((line) => 'no' in line);
  const last = unpaid.at(-1);
  const progress = t('progress', { paid: paidCount, term: rows.length });
  return (
    <>
      <View className="gap-2">
        <BalanceGauge
          label={t('remaining')}
          amount={repayment.remainingPrincipal}
          left={closing ? t('paidOff') : progress}
          right={last && t('ends', { month: format.month(last.dueDate) })}>
          <LoanProgress repayment={repayment} />
        </BalanceGauge>
        <NextSteps repayment={repayment} />
      </View>
      {charted.length > 1 && (
        <>
          <SectionTitle title={t('chart')} />
          <LoanChart rows={charted} />
        </>
      )}
      <Panel className="mt-4">
        <LoanCosts terms={loan} instalment={instalment} lines={lines} />
        <Rule />
        <Fact label={t('borrowed')} value={format.kurus(loan.principal)} />
        <Fact label={t('form.startDate')} value={format.day(loan.startDate)} />
        {last && (
          <Fact label={t('leftToPay')} value={format.kurus(scheduleTotals(unpaid).amount)} />
        )}
      </Panel>
      <Band />
      <SectionTitle title={t('schedule')} aside={!closing && progress} />
    </>
  );
}
