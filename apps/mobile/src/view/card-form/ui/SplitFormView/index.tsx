import { canSplitSpend, splitForm, splitSpend, type CardSpend } from '@kesedar/core/card';
import { put } from '@kesedar/core/record';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { withRoutedCard, type CardProps } from '~/entity/card';
import { commit } from '~/shared/db';
import { FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { MissingScreen, Row, Tile } from '~/shared/ui';
import { BillingPreview } from '../BillingPreview';
import { InstalmentsField } from '../InstalmentsField';

function SplitForm({ ledger, spend }: CardProps & { spend: CardSpend }) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const schema = splitForm(spend);
  const form = useSchemaForm(schema, { instalments: '3', cost: '' });
  const draft = schema.safeParse(useWatch({ control: form.control })).data;
  return (
    <FormScreen
      title={t('adjust.split')}
      form={form}
      onSave={(terms) =>
        commit(splitSpend(spend, terms, ledger).map((plan) => put('CardSpend', plan)))
      }>
      <Row
        leading={<Tile icon="receipt-outline" />}
        title={spend.description || t('kinds.purchase')}
        subtitle={format.day(spend.date)}
        value={format.kurus(spend.amount)}
      />
      <InstalmentsField />
      <NumberField
        name="cost"
        label={t('adjust.splitCost')}
        hint={t('adjust.splitCostHint')}
        placeholder={t('form.optional')}
        unit="TRY"
      />
      {draft && (
        <BillingPreview
          ledger={ledger}
          spends={splitSpend(spend, draft, ledger)}
          replaced={spend}
        />
      )}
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
