import {
  instalmentsField,
  isLending,
  predatesTracking,
  SPEND_KINDS,
  spendForm,
  spendFormValues,
  type SpendValues,
} from '@kesedar/core/card';
import { put } from '@kesedar/core/record';
import { pick } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useCardFormat, withRoutedCard } from '~/entity/card';
import { commit } from '~/shared/db';
import {
  ChoiceField,
  DateField,
  FormScreen,
  NumberField,
  TextField,
  useSchemaForm,
} from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { newId } from '~/shared/lib';
import { commitWithUndo, MissingScreen } from '~/shared/ui';
import { InstalmentsField } from '~/widget/card-fields';
import { BillingPreview } from '../BillingPreview';
import { CardChoice } from '../CardChoice';
import { PastDescriptions } from '../PastDescriptions';
import { PlanTermsFields } from '../PlanTermsFields';
import { PurchaseRow } from '../PurchaseRow';
import { UnderWayFields } from '../UnderWayFields';

const COUNTS = ['1', '2', '3', '6', '9'];
const EARLIER: SpendValues['earlier'][] = ['paid', 'owed'];

export const SpendFormView = withRoutedCard(function SpendForm({ ledger }) {
  const { t } = useTranslation(['cards', 'common', 'everyday']);
  const { unit } = useCardFormat(ledger);
  const params =
    useLocalSearchParams<
      Partial<
        Record<'spendId' | 'refundOf' | 'kind' | 'amount' | 'instalments' | 'description', string>
      >
    >();
  const find = (id?: string) => (id ? ledger.spends.find((spend) => spend.id === id) : undefined);
  const edited = find(params.spendId);
  const purchase = find(params.refundOf ?? edited?.refundOf);
  const subject = { edited, purchase, kind: SPEND_KINDS.find((kind) => kind === params.kind) };
  const schema = spendForm(ledger, subject);
  const form = useSchemaForm(schema, {
    ...spendFormValues(ledger, subject),
    ...pick(params, ['amount', 'instalments', 'description']),
  });
  const values = useWatch({ control: form.control }) as SpendValues;
  const draft = schema.safeParse(values).data;
  const parts = instalmentsField.safeParse(values.instalments).data ?? 1;
  const kinds = SPEND_KINDS.filter(
    (kind) => !purchase && (edited ?? (subject.kind && isLending(kind) === isLending(subject.kind)))
  );
  const kindField = kinds.length > 0 && (
    <ChoiceField
      name="kind"
      control={edited ? 'sheet' : 'chips'}
      label={t('spend.kind')}
      hint={
        values.kind === 'restructuring' && !values.lastPart
          ? t('spend.restructuringHint')
          : undefined
      }
      options={kinds.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
    />
  );

  if (params.spendId && !edited) return <MissingScreen />;
  return (
    <FormScreen
      title={t(edited ? 'spend.edit' : `spend.add.${values.kind}`)}
      form={form}
      onSave={(spend) => {
        const writes = [put('CardSpend', { ...spend, id: edited?.id ?? newId() })];
        return edited
          ? commit(writes)
          : commitWithUndo(writes, t('everyday:spendSaved', { card: ledger.card.name }));
      }}>
      {purchase && <PurchaseRow ledger={ledger} purchase={purchase} />}
      {!edited && !purchase && !ledger.currency && <CardChoice ledger={ledger} />}
      {!edited && kindField}
      <NumberField
        large
        name="amount"
        label={t(isLending(values.kind) ? 'spend.principal' : 'common:amount')}
        hint={values.lastPart && values.pricing !== 'none' ? t('spend.principalHint') : undefined}
        unit={unit}
        autoFocus={!values.amount}
      />
      <TextField
        name="description"
        label={t('spend.description')}
        placeholder={t('form.optional')}
      />
      {!edited && values.kind === 'purchase' && <PastDescriptions />}
      <DateField name="date" label={t('common:date')} max={ledger.openStatement.cutDate} />
      {edited && kindField}
      {!ledger.currency && <InstalmentsField counts={COUNTS} />}
      <UnderWayFields ledger={ledger} parts={parts} />
      {!ledger.currency && <PlanTermsFields values={values} parts={parts} unit={unit} />}
      {draft && !values.lastPart && predatesTracking(draft, ledger) && (
        <ChoiceField
          name="earlier"
          label={t('spend.earlier.label')}
          options={EARLIER.map((value) => ({ value, label: t(`spend.earlier.${value}`) }))}
        />
      )}
      {draft && <BillingPreview ledger={ledger} spend={draft} editedId={edited?.id} />}
    </FormScreen>
  );
});
