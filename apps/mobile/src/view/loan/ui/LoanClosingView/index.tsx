import { daySchema } from '@kesedar/core/calendar';
import {
  loanClosingForm,
  loanPayoff,
  planLoanClosing,
  type LoanRepayment,
} from '@kesedar/core/loan';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLoan } from '~/entity/debt';
import { DateField, FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { BigAmount, commitWithUndo, Fact, MissingScreen, Notice, Panel, Text } from '~/shared/ui';

function ClosingForm({ repayment }: { repayment: LoanRepayment }) {
  const { t } = useTranslation(['loans', 'common']);
  const format = useFormat();
  const today = useToday();
  const { loan, remainingPrincipal } = repayment;
  const form = useSchemaForm(loanClosingForm(repayment, today), { amount: '', date: today });
  const typedDay = useWatch({ control: form.control, name: 'date' });
  const { total, interest, fee, feeRate, saved } = loanPayoff(
    repayment,
    daySchema.catch(today).parse(typedDay)
  );
  return (
    <FormScreen
      title={t('closing.title')}
      form={form}
      saveLabel={t('closing.confirm')}
      onSave={(paid) => commitWithUndo([planLoanClosing(loan.id, paid)], t('closing.done'))}>
      <View accessible>
        <Text tone="muted">{t('closing.total')}</Text>
        <BigAmount value={format.kurus(total)} />
      </View>
      <Panel>
        <Fact label={t('remaining')} value={format.kurus(remainingPrincipal)} />
        <Fact label={t('closing.accrued')} value={format.kurus(interest)} />
        {fee > 0 && (
          <Fact
            label={t('closing.fee', { rate: format.percent(feeRate) })}
            value={format.kurus(fee)}
          />
        )}
      </Panel>
      {saved > fee && (
        <Notice
          icon="sparkles-outline"
          tone="gain"
          title={t('closing.saved', { amount: format.kurus(saved - fee) })}
          message={t(fee > 0 ? 'closing.savedAfterFee' : 'closing.savedHint', {
            amount: format.kurus(saved),
          })}
        />
      )}
      <NumberField
        name="amount"
        label={t('closing.amount')}
        hint={t('closing.amountHint')}
        unit="TRY"
      />
      <DateField name="date" label={t('common:date')} max={today} />
    </FormScreen>
  );
}

export function LoanClosingView() {
  // Held on to, so that the figures do not drop to zero while the screen slides away.
  const [repayment] = useState(useLoan(useLocalSearchParams<{ id: string }>().id));
  return repayment?.unpaid.length ? <ClosingForm repayment={repayment} /> : <MissingScreen />;
}
