import { kurusText } from '@kesedar/core/form';
import {
  planPrepayment,
  prepaymentForm,
  prepaymentsOf,
  previewPrepayment,
  typedFee,
  type LoanRepayment,
  type Prepayment,
  type PrepaymentPreview,
} from '@kesedar/core/loan';
import { remove } from '@kesedar/core/record';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLoan } from '~/entity/debt';
import {
  DateField,
  DeleteButton,
  FormScreen,
  NumberField,
  useEdited,
  useSchemaForm,
} from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { newId, useToday } from '~/shared/lib';
import { commitWithUndo, Fact, MissingScreen, Panel, Rule } from '~/shared/ui';
import { PrepaymentChoice } from '../PrepaymentChoice';

function PaymentFacts({ preview }: { preview: PrepaymentPreview }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { amount, charges, fee } = preview.prepayment;
  return (
    <Panel>
      <Fact label={t('parts.principal')} value={format.kurus(amount)} />
      {charges > 0 && <Fact label={t('prepay.accrued')} value={format.kurus(charges)} />}
      {fee > 0 && <Fact label={t('prepay.fee')} value={format.kurus(fee)} />}
      <Rule />
      <Fact label={t('prepay.toPay')} value={format.kurus(preview.toPay)} />
      <Fact label={t('row.balance')} value={format.kurus(preview.result.remainingPrincipal)} />
    </Panel>
  );
}

function PrepaymentForm({ repayment, edited }: { repayment: LoanRepayment; edited?: Prepayment }) {
  const { t } = useTranslation(['loans', 'common']);
  const format = useFormat();
  const today = useToday();
  const { amount = '', date = today } = useLocalSearchParams<{ amount?: string; date?: string }>();
  const [id] = useState(() => edited?.id ?? newId());
  const schema = prepaymentForm(repayment, id, today);
  const form = useSchemaForm(schema, {
    amount: edited ? kurusText(edited.amount) : amount,
    date: edited?.date ?? date,
    lowers: edited?.lowers ?? 'instalment',
    fee: edited ? kurusText(typedFee(repayment, edited, today)) : '',
    bankInstalment: kurusText(edited?.bankInstalment),
  });
  const values = useWatch({ control: form.control });
  // The bank's instalment is refused until its last digit, and the figures should not blink.
  const typed =
    schema.safeParse(values).data ?? schema.safeParse({ ...values, bankInstalment: '' }).data;
  const previewOf = (lowers: Prepayment['lowers']) =>
    typed && previewPrepayment(repayment, { ...typed, id, lowers }, today);
  const preview = typed && previewOf(typed.lowers);

  return (
    <FormScreen
      title={t('prepay.title')}
      action={
        edited && (
          <DeleteButton removal={[remove('LoanPrepayment', id)]} done={t('prepay.removed')} />
        )
      }
      form={form}
      onSave={(entry) => {
        const { prepayment } = previewPrepayment(repayment, { ...entry, id }, today);
        return commitWithUndo(planPrepayment(prepayment, repayment.unpaid), t('prepay.done'));
      }}>
      <NumberField large name="amount" label={t('prepay.amount')} unit="TRY" />
      <PrepaymentChoice previewOf={previewOf} />
      {preview && <PaymentFacts preview={preview} />}
      <DateField name="date" label={t('common:date')} max={today} />
      {repayment.loan.kind === 'housing' && (
        <NumberField
          name="fee"
          label={t('prepay.bankFee')}
          placeholder={t('form.optional')}
          hint={
            preview &&
            t('prepay.feeHint', {
              rate: format.percent(preview.feeRate),
              day: format.day(preview.feeRateFrom),
            })
          }
          unit="TRY"
        />
      )}
      {values.lowers === 'instalment' && (
        <NumberField
          name="bankInstalment"
          label={t('prepay.bankInstalment')}
          placeholder={t('form.optional')}
          unit="TRY"
        />
      )}
    </FormScreen>
  );
}

export function PrepaymentView() {
  const { id, prepaymentId } = useLocalSearchParams<{ id: string; prepaymentId?: string }>();
  const repayment = useLoan(id);
  const edited = useEdited(
    repayment && prepaymentsOf(repayment).find(({ id }) => id === prepaymentId)
  );
  const isOpen = prepaymentId ? edited : repayment?.unpaid.length;
  return repayment && isOpen ? (
    <PrepaymentForm repayment={repayment} edited={edited} />
  ) : (
    <MissingScreen />
  );
}
