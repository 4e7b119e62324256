import {
  canSplitSpend,
  instalmentsField,
  splitForm,
  splitFormValues,
  type CardSpend,
} from '@kesedar/core/card';
import { put } from '@kesedar/core/record';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { withRoutedCard, type CardProps } from '~/entity/card';
import { commit } from '~/shared/db';
import { FormScreen, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { MissingScreen } from '~/shared/ui';
import { InstalmentsField } from '~/widget/card-fields';
import { BillingPreview } from '../BillingPreview';
import { PricingFields } from '../PricingFields';
import { PurchaseRow } from '../PurchaseRow';

function SplitForm({ ledger, spend }: CardProps & { spend: CardSpend }) {
  const { t } = useTranslation('cards');
  const schema = splitForm(spend, ledger);
  const form = useSchemaForm(schema, splitFormValues());
  const values = useWatch({ control: form.control });
  const draft = schema.safeParse(values).data;
  return (
    <FormScreen
      title={t('adjust.split')}
      form={form}
      onSave={(plan) => commit([put('CardSpend', plan)])}>
      <PurchaseRow ledger={ledger} purchase={spend} />
      <InstalmentsField />
      <PricingFields parts={instalmentsField.safeParse(values.instalments).data ?? 1} unit="TRY" />
      {draft && <BillingPreview ledger={ledger} spend={draft} editedId={spend.id} />}
    </FormScreen>
  );
}

export const SplitFormView = withRoutedCard(function SplitOfSpend({ ledger }) {
  const { spendId } = useLocalSearchParams<{ spendId: string }>();
  const spend = ledger.spends.find(({ id }) => id === spendId);
  // Judged on opening: saving makes it a plan, and the form must then stay to go back.
  const [allowed] = useState(spend && canSplitSpend(spend, ledger));
  return spend && allowed ? <SplitForm ledger={ledger} spend={spend} /> : <MissingScreen />;
});
