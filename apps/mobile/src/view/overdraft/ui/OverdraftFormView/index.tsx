import { kurusText } from '@kesedar/core/form';
import {
  overdraftCostForm,
  overdraftEstimate,
  overdraftForm,
  planOverdraft,
  withRateSince,
  type OverdraftUsage,
} from '@kesedar/core/overdraft';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useOverdraft } from '~/entity/debt';
import { commit } from '~/shared/db';
import { DateField, FormScreen, NumberField, TextField, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { goBack, newId, useToday } from '~/shared/lib';
import { MissingScreen } from '~/shared/ui';
import { InterestEstimate } from '../InterestEstimate';

const BLANK = { bank: '', limit: '', used: '', monthlyRate: '', statementDay: '31' };

const valuesOf = ({ overdraft, used }: OverdraftUsage) => ({
  ...overdraft,
  limit: kurusText(overdraft.limit),
  used: kurusText(used),
  statementDay: String(overdraft.statementDay),
});

export function OverdraftFormView() {
  const { t } = useTranslation(['overdrafts', 'debts']);
  const params = useLocalSearchParams<{ id?: string }>();
  const edited = useOverdraft(params.id);
  const today = useToday();
  const form = useSchemaForm(overdraftForm(today, edited), {
    ...(edited ? valuesOf(edited) : BLANK),
    since: today,
    rateSince: today,
  });
  const typed = overdraftCostForm.safeParse(useWatch({ control: form.control })).data;
  if (params.id && !edited) return <MissingScreen />;

  return (
    <FormScreen
      title={t(edited ? 'form.edit' : 'form.add')}
      form={form}
      onSave={async ({ since, rateSince, ...values }) => {
        const id = params.id ?? newId();
        const line = { id: newId(), date: since };
        const rates = edited && withRateSince(edited.overdraft, values.monthlyRate, rateSince);
        await commit(
          planOverdraft({ ...values, ...rates, id }, edited?.movements ?? [], line, today)
        );
        return edited ? goBack : () => router.replace(`/overdraft/${id}`);
      }}>
      <TextField name="bank" label={t('form.bank')} autoCapitalize="words" />
      <NumberField name="limit" label={t('form.limit')} unit="TRY" />
      <NumberField
        large
        name="used"
        label={t('used')}
        hint={edited && t('form.usedHint')}
        unit="TRY"
      />
      {!edited && (
        <DateField name="since" label={t('form.since')} hint={t('form.sinceHint')} max={today} />
      )}
      <View className="flex-row flex-wrap gap-3">
        <NumberField
          name="monthlyRate"
          label={t('debts:fields.monthlyRate')}
          unit="%"
          className="flex-1"
        />
        <NumberField whole name="statementDay" label={t('form.statementDay')} className="flex-1" />
      </View>
      {edited && typed && typed.monthlyRate !== edited.overdraft.monthlyRate && (
        <DateField
          name="rateSince"
          label={t('form.rateSince')}
          hint={t('form.rateSinceHint')}
          max={today}
        />
      )}
      {typed && (
        <InterestEstimate
          estimate={overdraftEstimate(typed, typed.used, today)}
          rate={typed.monthlyRate}
        />
      )}
    </FormScreen>
  );
}
