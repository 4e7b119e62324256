import {
  printedStatementForm,
  printedStatementProposals,
  printedStatementValues,
  savePrintedStatement,
} from '@kesedar/core/card';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCardFormat, withRoutedCard } from '~/entity/card';
import { commit } from '~/shared/db';
import { DateField, FormScreen, NumberField, useProposals, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { Notice, TextLink } from '~/shared/ui';
import { BalanceSideField } from '~/widget/card-fields';

export const PrintedFormView = withRoutedCard(function PrintedForm({ ledger }) {
  const { t } = useTranslation('cards');
  const format = useCardFormat(ledger);
  const { month } = useLocalSearchParams<{ month?: string }>();
  const { currency, pastStatements, closedStatement } = ledger;
  // As on opening, or the statement just saved would be announced as replacing itself.
  const [{ calendar }] = useState(ledger);
  const statement = pastStatements.find((past) => past.month === month) ?? {
    ...closedStatement,
    printed: undefined,
  };
  const edited = statement.printed;
  const form = useSchemaForm(printedStatementForm(ledger), printedStatementValues(statement));
  const { values, proposed } = useProposals(form, printedStatementProposals(ledger, edited), {
    editing: true,
  });
  const { side, cutDate } = values;
  const [announces, setAnnounces] = useState(Boolean(edited?.nextCutDate ?? edited?.nextDueDate));
  const replaced = cutDate ? calendar.printed(calendar.periodOfCut(cutDate)) : undefined;

  function toggleAnnounced() {
    form.setValue('nextCutDate', '');
    form.setValue('nextDueDate', '');
    setAnnounces(!announces);
  }

  return (
    <FormScreen
      title={t(edited ? 'printed.edit' : currency ? `foreign.${currency}` : 'printed.type')}
      form={form}
      onSave={(entry) => commit(savePrintedStatement(ledger, entry, edited))}>
      <NumberField
        large
        name="debt"
        label={t(side === 'credit' ? 'credit' : 'statement.debt')}
        hint={t('printed.debtHint')}
        unit={format.unit}
      />
      <BalanceSideField onEdit={() => form.setValue('minPayment', '')} />
      {side === 'debt' && (
        <NumberField
          name="minPayment"
          label={t('statement.minimum')}
          placeholder={t('form.optional')}
          unit={format.unit}
        />
      )}
      <DateField name="cutDate" label={t('statement.cutDate')} max={ledger.today} />
      {replaced && replaced.id !== edited?.id && (
        <Notice
          icon="swap-horizontal-outline"
          title={t('printed.replaces', {
            day: format.shortDay(replaced.cutDate),
            amount: format.kurus(replaced.debt),
          })}
        />
      )}
      <DateField {...proposed('dueDate')} label={t('statement.dueDate')} />
      {announces && (
        <>
          <DateField name="nextCutDate" label={t('printed.nextCutDate')} />
          <DateField {...proposed('nextDueDate')} label={t('printed.nextDueDate')} />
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
