import { kurusText } from '@kesedar/core/form';
import {
  correctedRow,
  extraIn,
  instalmentForm,
  planInstalment,
  type LoanRepayment,
  type ScheduleRow,
} from '@kesedar/core/loan';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useLoan } from '~/entity/debt';
import { commit } from '~/shared/db';
import { DateField, FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Fact, MissingScreen, Panel, Rule } from '~/shared/ui';
import { partsOf } from '../../model/parts';
import { prepayPath } from '../../model/prepayPath';
import { askIfPrepayment } from '../PrepaymentQuestion';

function InstalmentForm({ repayment, row }: { repayment: LoanRepayment; row: ScheduleRow }) {
  const { t } = useTranslation(['loans', 'common']);
  const format = useFormat();
  const today = useToday();
  const { loan } = repayment;
  const schema = instalmentForm(loan, row);
  const form = useSchemaForm(schema, {
    amount: row.mark?.amount ? kurusText(row.mark.amount) : '',
    dueDate: row.dueDate,
  });
  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  const preview = typed ? correctedRow(repayment, row, typed.amount) : row;
  return (
    <FormScreen
      title={t('row.title', { no: row.no })}
      form={form}
      onSave={async ({ amount, dueDate }) => {
        const correct = (amount?: number) =>
          commit([planInstalment(loan.id, row, { amount, dueDate })]);
        const extra = amount && extraIn(repayment, row, amount);
        if (!amount || !extra) return correct(amount);
        const words = { amount: format.kurus(extra), total: format.kurus(amount - extra) };
        const meant = await askIfPrepayment('extra', words);
        if (meant === 'keep') return correct(amount);
        if (!meant) return false;
        await correct();
        const [date = today] = [dueDate ?? row.dueDate, today].sort();
        return () => router.replace(prepayPath(repayment, { amount: extra, date }));
      }}>
      <NumberField
        large
        name="amount"
        label={t('row.amount')}
        hint={t('row.amountHint')}
        unit="TRY"
      />
      <DateField name="dueDate" label={t('row.dueDate')} />
      <Panel title={t('row.madeOf')}>
        {partsOf(preview).map(({ name, amount }) => (
          <Fact key={name} label={t(`parts.${name}`)} value={format.kurus(amount)} />
        ))}
        <Rule />
        <Fact label={t('common:amount')} value={format.kurus(preview.amount)} />
        <Fact label={t('row.balance')} value={format.kurus(preview.balance)} />
      </Panel>
    </FormScreen>
  );
}

export function InstalmentView() {
  const { id, no } = useLocalSearchParams<{ id: string; no: string }>();
  const repayment = useLoan(id);
  const row = repayment?.rows[Number(no) - 1];
  return repayment && row ? <InstalmentForm repayment={repayment} row={row} /> : <MissingScreen />;
}
