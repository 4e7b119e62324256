import type { Month } from '@kesedar/core/calendar';
import { kurusText } from '@kesedar/core/form';
import { monthChangeForm, planMonthChange, type Regular } from '@kesedar/core/regular';
import { daySchema } from '@kesedar/core/schema';
import { useLocalSearchParams } from 'expo-router';
import { commit, useRecord, useRecords } from '~/shared/db';
import { FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { MissingScreen } from '~/shared/ui';

function MonthChangeForm({ regular, month }: { regular: Regular; month: Month }) {
  const { t } = useTranslation('planning', { keyPrefix: 'change' });
  const format = useFormat();
  const changed = useRecords('RegularChange').find(
    (change) => change.regularId === regular.id && change.month === month
  );
  const form = useSchemaForm(monthChangeForm, { amount: kurusText((changed ?? regular).amount) });
  return (
    <FormScreen
      title={regular.name}
      form={form}
      onSave={({ amount }) => commit([planMonthChange(regular, month, amount)])}>
      <NumberField
        large
        autoFocus
        name="amount"
        label={t('label', { month: format.longMonth(month) })}
        hint={t('hint', { amount: format.kurus(regular.amount) })}
        unit="TRY"
      />
    </FormScreen>
  );
}

export function MonthChangeView() {
  const { id, month } = useLocalSearchParams<{ id: string; month: string }>();
  const regular = useRecord('Regular', id);
  const isMonth = daySchema.safeParse(`${month}-01`).success;
  return regular && isMonth ? (
    <MonthChangeForm regular={regular} month={month} />
  ) : (
    <MissingScreen />
  );
}
