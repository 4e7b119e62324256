import {
  addCard,
  cardForm,
  cardFormValues,
  closedStatementDates,
  type CardEntry,
} from '@kesedar/core/card';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardFields } from '~/entity/card';
import { commit } from '~/shared/db';
import { FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { newId, useToday } from '~/shared/lib';

export function NewCardView() {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const today = useToday();
  const form = useSchemaForm(cardForm, cardFormValues());
  const values = useWatch({ control: form.control });
  const cutDay = cardForm.shape.cutDay.safeParse(values.cutDay).data;
  const dueOffsetDays = cardForm.shape.dueOffsetDays.safeParse(values.dueOffsetDays).data;
  const closed = cutDay && dueOffsetDays && closedStatementDates({ cutDay, dueOffsetDays }, today);
  const debtHint = closed
    ? t('form.datedDebtHint', {
        cut: format.shortDay(closed.cutDate),
        due: format.shortDay(closed.dueDate),
      })
    : t('form.debtHint');

  async function save(entry: CardEntry) {
    const id = newId();
    await commit(addCard(id, entry, today));
    return () => router.replace(`/card/${id}`);
  }

  return (
    <FormScreen title={t('form.add')} form={form} onSave={save}>
      <CardFields />
      <NumberField
        name="debt"
        label={t('form.debt')}
        hint={debtHint}
        placeholder={t('form.optional')}
        unit="TRY"
      />
      {Boolean(Number(values.debt) || values.minPayment) && (
        <NumberField
          name="minPayment"
          label={t('statement.minimum')}
          placeholder={t('form.optional')}
          unit="TRY"
        />
      )}
    </FormScreen>
  );
}
