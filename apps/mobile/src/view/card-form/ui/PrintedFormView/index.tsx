import { addDays, daySchema, type Day } from '@kesedar/core/calendar';
import {
  printedStatementForm,
  printedStatementValues,
  savePrintedStatement,
} from '@kesedar/core/card';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BalanceSideField, withRoutedCard } from '~/entity/card';
import { commit } from '~/shared/db';
import { DateField, FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { Notice, TextLink } from '~/shared/ui';

export const PrintedFormView = withRoutedCard(function PrintedForm({ ledger }) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const { month } = useLocalSearchParams<{ month?: string }>();
  const { card, today } = ledger;
  // As on opening, or the statement just saved would be announced as replacing itself.
  const [{ calendar, pastStatements, closedStatement }] = useState(ledger);
  const statement = pastStatements.find((past) => past.month === month) ?? {
    ...closedStatement,
    printed: undefined,
  };
  const edited = statement.printed;
  const form = useSchemaForm(printedStatementForm(ledger), printedStatementValues(statement));
  const { side, cutDate } = useWatch({ control: form.control });
  const [announces, setAnnounces] = useState(Boolean(edited?.nextCutDate ?? edited?.nextDueDate));
  const replaced = cutDate ? calendar.printed(calendar.periodOfCut(cutDate)) : undefined;

  const proposeDue = (name: 'dueDate' | 'nextDueDate') => (cut: Day) => {
    if (daySchema.safeParse(cut).success) form.setValue(name, addDays(cut, card.dueOffsetDays));
  };

  function toggleAnnounced() {
    form.setValue('nextCutDate', '');
    form.setValue('nextDueDate', '');
    setAnnounces(!announces);
  }

  return (
    <FormScreen
      title={t(edited ? 'printed.edit' : 'printed.type')}
      form={form}
      onSave={(entry) => commit(savePrintedStatement(ledger, entry, edited))}>
      <NumberField
        large
        name="debt"
        label={t(side === 'credit' ? 'credit' : 'statement.debt')}
        hint={t('printed.debtHint')}
        unit="TRY"
      />
      <BalanceSideField onEdit={() => form.setValue('minPayment', '')} />
      {side === 'debt' && (
        <NumberField
          name="minPayment"
          label={t('statement.minimum')}
          placeholder={t('form.optional')}
          unit="TRY"
        />
      )}
      <DateField
        name="cutDate"
        label={t('statement.cutDate')}
        max={today}
        onEdit={proposeDue('dueDate')}
      />
      {replaced && replaced.id !== edited?.id && (
        <Notice
          icon="swap-horizontal-outline"
          title={t('printed.replaces', {
            day: format.shortDay(replaced.cutDate),
            amount: format.kurus(replaced.debt),
          })}
        />
      )}
      <DateField name="dueDate" label={t('statement.dueDate')} />
      {announces && (
        <>
          <DateField
            name="nextCutDate"
            label={t('printed.nextCutDate')}
            onEdit={proposeDue('nextDueDate')}
          />
          <DateField name="nextDueDate" label={t('printed.nextDueDate')} />
        </>
      )}
      <TextLink
        label={t(announces ? 'printed.removeNext' : 'printed.addNext')}
        onPress={toggleAnnounced}
        className="-mt-2"
      />
    </FormScreen>
  );
});
