import {
  instalmentsField,
  proposedSettledParts,
  SPEND_KINDS,
  spendForm,
  spendFormValues,
} from '@kesedar/core/card';
import { put } from '@kesedar/core/record';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { withRoutedCard } from '~/entity/card';
import { commit } from '~/shared/db';
import {
  ChoiceField,
  DateField,
  FormScreen,
  NumberField,
  TextField,
  useSchemaForm,
} from '~/shared/form';
import { newId } from '~/shared/lib';
import { MissingScreen } from '~/shared/ui';
import { BillingPreview } from '../BillingPreview';
import { InstalmentsField } from '../InstalmentsField';
import { SettledPartsField } from '../SettledPartsField';

export const SpendFormView = withRoutedCard(function SpendForm({ ledger }) {
  const { t } = useTranslation(['cards', 'common']);
  const params = useLocalSearchParams<{ spendId?: string; refundOf?: string; kind?: string }>();
  const find = (id?: string) => (id ? ledger.spends.find((spend) => spend.id === id) : undefined);
  const edited = find(params.spendId);
  const askedKind = SPEND_KINDS.find((kind) => kind === params.kind);
  const schema = spendForm(ledger, edited);
  const form = useSchemaForm(schema, {
    ...spendFormValues(edited ?? { ...find(params.refundOf), date: ledger.today, settledParts: 0 }),
    ...(askedKind && { kind: askedKind }),
  });
  const values = useWatch({ control: form.control });
  const draft = schema.safeParse(values).data;
  const partsOf = (text?: string) => instalmentsField.safeParse(text).data ?? 1;
  const parts = partsOf(values.instalments);

  const [settledByHand, setSettledByHand] = useState(Boolean(edited));
  function proposeSettled() {
    const { date, instalments } = form.getValues();
    if (settledByHand || !date) return;
    form.setValue('settledParts', String(proposedSettledParts(ledger, date, partsOf(instalments))));
  }

  if (params.spendId && !edited) return <MissingScreen />;
  return (
    <FormScreen
      title={t(edited ? 'spend.edit' : `spend.add.${values.kind ?? 'purchase'}`)}
      form={form}
      onSave={(spend) => commit([put('CardSpend', { ...spend, id: edited?.id ?? newId() })])}>
      {(edited ?? askedKind) && (
        <ChoiceField
          name="kind"
          label={t('spend.kind')}
          options={SPEND_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
        />
      )}
      <NumberField
        large
        name="amount"
        label={t('common:amount')}
        unit="TRY"
        autoFocus={!values.amount}
      />
      <TextField
        name="description"
        label={t('spend.description')}
        placeholder={t('form.optional')}
      />
      <DateField
        name="date"
        label={t('common:date')}
        max={ledger.openStatement.cutDate}
        onEdit={proposeSettled}
      />
      <InstalmentsField withSingle onEdit={proposeSettled} />
      <SettledPartsField parts={parts} onEdit={() => setSettledByHand(true)} />
      {draft && <BillingPreview ledger={ledger} spends={[draft]} replaced={edited} />}
    </FormScreen>
  );
});
