import {
  correctedRow,
  instalmentForm,
  planInstalment,
  kurusText,
  type LoanStanding,
  type ScheduleRow,
} from '@kesedar/core';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLoan } from '~/entity/debt';
import { commit } from '~/shared/db';
import { DateField, FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { Fact, MissingScreen, Panel, Rule } from '~/shared/ui';
import { partsOf } from '../../model/parts';

function InstalmentForm({ standing, row }: { standing: LoanStanding; row: ScheduleRow }) {
  const { t } = useTranslation(['loans', 'common']);
  const format = useFormat();
  const schema = instalmentForm(standing.loan, row);
  const form = useSchemaForm(schema, {
    amount: row.mark?.amount ? kurusText(row.mark.amount) : '',
    dueDate: row.dueDate,
  });
  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  const shown = typed ? correctedRow(standing, row, typed.amount) : row;
  return (
    <FormScreen
      title={t('row.title', { no: row.no })}
      form={form}
      onSave={({ amount, dueDate }) =>
        commit([planInstalment(standing.loan.id, row, { amount, dueDate })])
      }>
      <NumberField
        large
        name="amount"
        label={t('row.amount')}
        hint={t('row.amountHint')}
        unit="TRY"
      />
      <DateField name="dueDate" label={t('row.dueDate')} />
      <Panel title={t('row.madeOf')}>
        {partsOf(shown).map((part) => (
          <Fact key={part} label={t(`parts.${part}`)} value={format.kurus(shown[part])} />
        ))}
        <Rule />
        <Fact label={t('common:amount')} value={format.kurus(shown.amount)} />
        <Fact label={t('row.balance')} value={format.kurus(shown.balance)} />
      </Panel>
    </FormScreen>
  );
}

export function InstalmentView() {
  const { id, no } = useLocalSearchParams<{ id: string; no: string }>();
  const standing = useLoan(id);
  const row = standing?.rows[Number(no) - 1];
  return standing && row ? <InstalmentForm standing={standing} row={row} /> : <MissingScreen />;
}
