import {
  cardLedger,
  cardPaymentForm,
  cardPaymentValues,
  saveCardPayment,
  unitOf,
} from '@kesedar/core/card';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { CardTile, withRoutedCard } from '~/entity/card';
import { commit } from '~/shared/db';
import { DateField, FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { newId } from '~/shared/lib';
import { commitWithUndo, MissingScreen, Row } from '~/shared/ui';
import { AmountOffers } from '~/widget/amount-offers';
import { PaymentPreview } from '../PaymentPreview';

export const PaymentFormView = withRoutedCard(function PaymentForm({ ledger }) {
  const { t } = useTranslation(['cards', 'common', 'everyday']);
  const { paymentId } = useLocalSearchParams<{ paymentId?: string }>();
  const { currency, today } = ledger;
  const edited = ledger.payments.find(({ id }) => id === paymentId);
  const beforePaying = useMemo(() => {
    if (!paymentId) return ledger;
    const payments = ledger.payments.filter(({ id }) => id !== paymentId);
    return cardLedger({ ...ledger, payments }, ledger.today);
  }, [ledger, paymentId]);

  const schema = cardPaymentForm(today);
  const form = useSchemaForm(schema, cardPaymentValues(ledger, edited));
  const draft = schema.safeParse(useWatch({ control: form.control })).data;

  const { closed, billedInterest, open, minimumLeft, closedStatement, toPay } = beforePaying;
  const earlier = toPay.length > 1 ? toPay[0] : undefined;
  const whole = t(closedStatement.paid > 0 ? 'payment.rest' : 'payment.full');
  const sums = [
    {
      label: t('payment.earlier'),
      amount: earlier && earlier.left < closed ? earlier.left + earlier.interest : 0,
    },
    {
      label: t(closedStatement.minimumIsEstimate ? 'payment.minimumEstimate' : 'payment.minimum'),
      amount: minimumLeft < closed ? minimumLeft : 0,
    },
    {
      label: billedInterest ? t('due.estimated', { text: whole }) : whole,
      amount: closed + billedInterest,
    },
    { label: t('open'), amount: closed > 0 ? 0 : open },
  ];

  if (paymentId && !edited) return <MissingScreen />;
  return (
    <FormScreen
      title={t(edited ? 'payment.edit' : 'payment.add')}
      form={form}
      onSave={(entry) => {
        const writes = saveCardPayment(ledger, entry, edited ?? { id: newId() });
        return edited
          ? commit(writes)
          : commitWithUndo(writes, t('everyday:paymentSaved', { card: ledger.card.name }));
      }}>
      <Row leading={<CardTile card={ledger.card} />} title={ledger.card.name} />
      <NumberField large name="amount" label={t('common:amount')} unit={currency ?? 'TRY'} />
      <AmountOffers sums={sums} unit={unitOf(ledger)} />
      <DateField name="date" label={t('common:date')} max={today} />
      {currency && (
        <NumberField
          name="inLira"
          label={t('foreign.converted')}
          hint={t('foreign.convertedHint')}
          placeholder={t('form.optional')}
          unit="TRY"
        />
      )}
      {draft && <PaymentPreview ledger={beforePaying} payment={draft} />}
    </FormScreen>
  );
});
