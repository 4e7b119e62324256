import { kurusText } from '@kesedar/core/form';
import { personRepaymentForm, type PersonLedger, type PersonRepayment } from '@kesedar/core/person';
import { put, remove } from '@kesedar/core/record';
import { useLocalSearchParams } from 'expo-router';
import { usePersonDebt } from '~/entity/debt';
import { commit } from '~/shared/db';
import { DateField, DeleteButton, FormScreen, useEdited, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { newId, useToday } from '~/shared/lib';
import { MissingScreen } from '~/shared/ui';
import { AmountOffers } from '~/widget/amount-offers';
import { AmountField } from '../AmountField';

function RepaymentForm({ ledger, edited }: { ledger: PersonLedger; edited?: PersonRepayment }) {
  const { t } = useTranslation(['persons', 'common']);
  const today = useToday();
  const { debt, left } = ledger;
  const form = useSchemaForm(personRepaymentForm(ledger, today, edited?.id), {
    amount: kurusText(edited?.amount),
    date: edited?.date ?? today,
  });
  return (
    <FormScreen
      title={t(edited ? 'repayment.edit' : 'repayment.add')}
      action={
        edited && (
          <DeleteButton
            removal={[remove('PersonRepayment', edited.id)]}
            done={t('repayment.removed')}
          />
        )
      }
      form={form}
      onSave={(values) =>
        commit([put('PersonRepayment', { ...values, id: edited?.id ?? newId(), debtId: debt.id })])
      }>
      <AmountField unit={left.unit} incoming={left.incoming} />
      {!edited && (
        <AmountOffers
          unit={left.unit}
          sums={[{ label: t('repayment.all'), amount: left.amount }]}
        />
      )}
      <DateField name="date" label={t('common:date')} max={today} />
    </FormScreen>
  );
}

export function RepaymentView() {
  const { id, repaymentId } = useLocalSearchParams<{ id: string; repaymentId?: string }>();
  const ledger = usePersonDebt(id);
  const edited = useEdited(ledger?.repayments.find(({ id }) => id === repaymentId));
  if (!ledger || (repaymentId && !edited)) return <MissingScreen />;
  return <RepaymentForm ledger={ledger} edited={edited} />;
}
