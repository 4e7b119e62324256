import {
  addCard,
  closedStatementDates,
  cycleForm,
  newCardForm,
  newCardProposals,
  newCardValues,
  nextCutChoices,
  type NewCardEntry,
} from '@kesedar/core/card';
import { router } from 'expo-router';
import { useCardLedgers } from '~/entity/card';
import { commit } from '~/shared/db';
import {
  ChoiceField,
  DateField,
  FormScreen,
  NumberField,
  useProposals,
  useSchemaForm,
} from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { newId, useIsOnline, useToday } from '~/shared/lib';
import { Notice } from '~/shared/ui';
import { CardFields } from '~/widget/card-fields';
import { FormHeading } from '../FormHeading';
import { RunningPlansField } from '../RunningPlansField';
import { SharedLimitField } from '../SharedLimitField';

export function NewCardView() {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const today = useToday();
  const isOnline = useIsOnline();
  const ledgers = useCardLedgers();
  const cards = ledgers.map(({ card }) => card);
  const schema = newCardForm(today);
  const form = useSchemaForm(schema, newCardValues());
  const { values, proposed, follow } = useProposals(form, newCardProposals(cards), {
    editing: false,
  });
  const nextCuts = nextCutChoices(values.cutDate);
  const cycle = values.cutDate ? undefined : cycleForm.safeParse(values).data;
  const closed = cycle && closedStatementDates(cycle, today);
  const debtHint = closed
    ? t('form.datedDebtHint', {
        cut: format.shortDay(closed.cutDate),
        due: format.shortDay(closed.dueDate),
      })
    : undefined;

  async function save(entry: NewCardEntry) {
    const id = newId();
    await commit(addCard(entry, { id, today, newId, ledgers }));
    return () => router.replace(`/card/${id}`);
  }

  return (
    <FormScreen title={t('form.add')} form={form} onSave={save}>
      {isOnline && (
        <Notice
          icon="document-attach-outline"
          tone="info"
          title={t('form.import')}
          message={t('form.importHint')}
          onPress={() => router.replace('/import')}
        />
      )}
      <CardFields fieldOf={proposed}>
        <SharedLimitField others={cards} onJoin={() => follow('limit')} />
        <FormHeading title={t('form.lastStatement')} hint={t('form.lastStatementHint')} />
        <DateField
          name="cutDate"
          label={t('statement.cutDate')}
          max={today}
          placeholder={t('form.optional')}
        />
        {Boolean(values.cutDate || values.dueDate) && (
          <DateField {...proposed('dueDate')} label={t('statement.dueDate')} />
        )}
        {nextCuts.length > 0 && (
          <ChoiceField
            name="nextCutDate"
            label={t('form.nextCutDate')}
            hint={t('form.nextCutHint')}
            options={nextCuts.map((value) => ({ value, label: format.shortDay(value) }))}
            onEdit={() => follow('monthEnd')}
          />
        )}
        <NumberField
          name="debt"
          label={t('form.debt')}
          hint={debtHint}
          placeholder={t('form.optional')}
          unit="TRY"
        />
        {Boolean(Number(values.debt) || values.minPayment) && (
          <>
            <NumberField
              name="minPayment"
              label={t('statement.minimum')}
              placeholder={t('form.optional')}
              unit="TRY"
            />
            <ChoiceField
              name="paid"
              label={t('form.paid.label')}
              options={schema.shape.paid.options.map((value) => ({
                value,
                label: t(`form.paid.${value}`),
              }))}
            />
          </>
        )}
        <FormHeading title={t('form.everyMonth')} />
      </CardFields>
      <FormHeading title={t('running.title')} hint={t('running.hint')} />
      <RunningPlansField />
    </FormScreen>
  );
}
