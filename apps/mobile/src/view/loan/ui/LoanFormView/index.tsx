import { LOAN_KINDS, planLoan } from '@kesedar/core/loan';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useLoan } from '~/entity/debt';
import { commit } from '~/shared/db';
import { ChoiceField, DateField, FormScreen, NumberField, TextField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { goBack, newId, useToday } from '~/shared/lib';
import { MissingScreen, Notice } from '~/shared/ui';
import { useLoanForm } from '../../model/useLoanForm';
import { BankPlanFields } from '../BankPlanFields';
import { LoanPreview } from '../LoanPreview';
import { TaxFields } from '../TaxFields';

export function LoanFormView() {
  const { t } = useTranslation(['loans', 'debts']);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const edited = useLoan(id);
  const today = useToday();
  const { form, values, proposed } = useLoanForm(edited);
  if (id && !edited) return <MissingScreen />;

  const underWay = !edited && (values.startDate < today || values.alreadyPaid !== '0');
  return (
    <FormScreen
      title={t(edited ? 'form.edit' : 'form.add')}
      form={form}
      onSave={async ({ alreadyPaid, ...terms }) => {
        const loanId = id ?? newId();
        await commit(planLoan(loanId, terms, alreadyPaid));
        return edited ? goBack : () => router.replace(`/loan/${loanId}`);
      }}>
      {edited?.loan.printedRows && (
        <Notice
          icon="document-text-outline"
          tone="info"
          title={t('form.printed')}
          message={t('form.printedHint')}
        />
      )}
      <ChoiceField
        name="kind"
        control="pill"
        label={t('form.kind')}
        options={LOAN_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <NumberField large name="principal" label={t('parts.principal')} unit="TRY" />
      <View className="flex-row flex-wrap gap-3">
        <NumberField
          name="monthlyRate"
          label={t('debts:fields.monthlyRate')}
          unit="%"
          className="flex-1"
        />
        <NumberField
          whole
          name="termMonths"
          label={t('form.term')}
          unit={t('form.months')}
          className="flex-1"
        />
      </View>
      <LoanPreview edited={edited} />
      <DateField name="startDate" label={t('form.startDate')} hint={t('form.startHint')} />
      <NumberField
        whole
        {...proposed('reminderDay')}
        label={t('form.reminderDay')}
        hint={t('form.reminderHint')}
      />
      <BankPlanFields />
      {underWay && <NumberField whole {...proposed('alreadyPaid')} label={t('form.alreadyPaid')} />}
      <TextField name="name" label={t('form.name')} placeholder={t('form.optional')} />
      <TaxFields values={values} proposed={proposed} />
    </FormScreen>
  );
}
