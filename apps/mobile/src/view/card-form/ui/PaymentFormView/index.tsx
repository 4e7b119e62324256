import { cardPaymentForm, cardStanding, kurusSchema, kurusText, put } from '@kesedar/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { withRoutedCard } from '~/entity/card';
import { commit } from '~/shared/db';
import { DateField, FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { newId } from '~/shared/lib';
import { MissingScreen } from '~/shared/ui';
import { PaymentOffers } from '../PaymentOffers';
import { PaymentPreview } from '../PaymentPreview';

export const PaymentFormView = withRoutedCard(function PaymentForm({ standing }) {
  const { t } = useTranslation(['cards', 'common']);
  const { paymentId, amount } = useLocalSearchParams<{ paymentId?: string; amount?: string }>();
  const { card, today } = standing;
  const edited = standing.payments.find(({ id }) => id === paymentId);
  const beforePaying = useMemo(() => {
    if (!paymentId) return standing;
    const payments = standing.payments.filter(({ id }) => id !== paymentId);
    return cardStanding({ ...standing, payments }, standing.today);
  }, [standing, paymentId]);

  const schema = cardPaymentForm(today);
  const form = useSchemaForm(schema, {
    amount: kurusText(edited?.amount ?? kurusSchema.safeParse(Number(amount)).data),
    date: edited?.date ?? today,
  });
  const draft = schema.safeParse(useWatch({ control: form.control })).data;

  if (paymentId && !edited) return <MissingScreen />;
  return (
    <FormScreen
      title={t(edited ? 'payment.edit' : 'payment.add')}
      form={form}
      onSave={(entry) =>
        commit([
          put('Payment', {
            id: newId(),
            targetId: card.id,
            targetType: 'card',
            ...edited,
            ...entry,
          }),
        ])
      }>
      <NumberField large name="amount" label={t('common:amount')} unit="TRY" />
      <PaymentOffers standing={beforePaying} />
      <DateField name="date" label={t('common:date')} max={today} />
      {draft && <PaymentPreview standing={beforePaying} payment={draft} />}
    </FormScreen>
  );
});
