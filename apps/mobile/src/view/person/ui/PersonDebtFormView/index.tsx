import { kurusText } from '@kesedar/core/form';
import { LIRA } from '@kesedar/core/market';
import { DEBT_DIRECTIONS, PERSON_DEBT_UNITS, personDebtForm } from '@kesedar/core/person';
import { put } from '@kesedar/core/record';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { usePersonDebt } from '~/entity/debt';
import { useInstrumentNames } from '~/entity/quote';
import { commit } from '~/shared/db';
import { ChoiceField, DateField, FormScreen, TextField, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { goBack, newId, useToday } from '~/shared/lib';
import { MissingScreen } from '~/shared/ui';
import { AmountField } from '../AmountField';

export function PersonDebtFormView() {
  const { t } = useTranslation(['persons', 'common']);
  const params = useLocalSearchParams<{ id?: string }>();
  const edited = usePersonDebt(params.id);
  const namesOf = useInstrumentNames();
  const today = useToday();
  const debt = edited?.debt;
  const form = useSchemaForm(personDebtForm(today, edited), {
    direction: debt?.direction ?? 'borrowed',
    person: debt?.person ?? '',
    unit: debt?.unit ?? LIRA.id,
    amount: kurusText(debt?.amount),
    date: debt?.date ?? today,
    dueDate: debt?.dueDate ?? '',
    note: debt?.note ?? '',
  });
  const [direction, unit] = useWatch({ control: form.control, name: ['direction', 'unit'] });
  if (params.id && !edited) return <MissingScreen />;

  return (
    <FormScreen
      title={t(edited ? 'form.edit' : 'form.add')}
      form={form}
      onSave={async (values) => {
        const id = params.id ?? newId();
        await commit([put('PersonDebt', { ...values, id })]);
        return edited ? goBack : () => router.replace(`/person/${id}`);
      }}>
      <ChoiceField
        name="direction"
        control="pill"
        label={t('form.direction')}
        options={DEBT_DIRECTIONS.map((value) => ({ value, label: t(`${value}.choice`) }))}
      />
      <TextField name="person" label={t(`${direction}.person`)} autoCapitalize="words" />
      <ChoiceField
        name="unit"
        control="sheet"
        label={t('form.unit')}
        options={PERSON_DEBT_UNITS.map((value) => ({ value, label: namesOf(value).title }))}
      />
      <AmountField unit={unit} incoming={direction === 'lent'} />
      <DateField name="date" label={t('common:date')} max={today} />
      <DateField
        name="dueDate"
        label={t('form.dueDate')}
        hint={t('form.dueHint')}
        placeholder={t('form.noDueDate')}
      />
      <TextField name="note" label={t('form.note')} placeholder={t('form.optional')} />
    </FormScreen>
  );
}
