import { kurusText } from '@kesedar/core/form';
import {
  closingDayField,
  fallsShort,
  loanClosingForm,
  loanPayoff,
  loanRepayment,
  planLoanClosing,
  prepaymentsOf,
  type LoanRepayment,
} from '@kesedar/core/loan';
import { remove } from '@kesedar/core/record';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLoan } from '~/entity/debt';
import { commit } from '~/shared/db';
import { DateField, DeleteButton, FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { commitWithUndo, MissingScreen } from '~/shared/ui';
import { prepayPath } from '../../model/prepayPath';
import { PayoffFacts } from '../PayoffFacts';
import { askIfPrepayment } from '../PrepaymentQuestion';

function ClosingForm({ repayment }: { repayment: LoanRepayment }) {
  const { t } = useTranslation(['loans', 'common']);
  const format = useFormat();
  const today = useToday();
  const { loan, marks } = repayment;
  // The form does not turn into an edit while it slides away after a save.
  const [isEdit] = useState(repayment.closing !== undefined);
  const edited = isEdit ? repayment.closing?.payment : undefined;
  const reopening = edited ? [remove('Payment', edited.id)] : [];
  const open = loanRepayment(loan, marks, prepaymentsOf(repayment));
  const form = useSchemaForm(loanClosingForm(open, today), {
    amount: kurusText(edited?.amount),
    date: edited?.date ?? today,
  });
  const day = closingDayField(open, today).safeParse(
    useWatch({ control: form.control, name: 'date' })
  ).data;
  return (
    <FormScreen
      title={t(day === today && !isEdit ? 'closing.title' : 'row.closing')}
      action={edited && <DeleteButton removal={reopening} done={t('reopened')} />}
      form={form}
      saveLabel={t(isEdit ? 'common:save' : 'closing.confirm')}
      onSave={async (paid) => {
        const { principal, total } = loanPayoff(open, paid.date);
        const words = { amount: format.kurus(paid.amount), total: format.kurus(total) };
        const meant = fallsShort({ ...paid, principal })
          ? await askIfPrepayment('short', words)
          : 'keep';
        if (meant === 'keep')
          return commitWithUndo([planLoanClosing(loan.id, paid)], t('closing.done'));
        if (!meant) return false;
        await commit(reopening);
        return () => router.replace(prepayPath(repayment, paid));
      }}>
      <PayoffFacts payoff={day ? loanPayoff(open, day) : undefined} />
      <NumberField
        name="amount"
        label={t('closing.amount')}
        hint={t('closing.amountHint')}
        unit="TRY"
      />
      <DateField
        name="date"
        label={t('common:date')}
        max={today}
        onEdit={() => form.trigger('date')}
      />
    </FormScreen>
  );
}

export function LoanClosingView() {
  const repayment = useLoan(useLocalSearchParams<{ id: string }>().id);
  const closable = repayment?.closing ?? repayment?.unpaid.length;
  return repayment && closable ? <ClosingForm repayment={repayment} /> : <MissingScreen />;
}
