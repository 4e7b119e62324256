import { kurusText } from '@kesedar/core/form';
import {
  EXTRA_TIMES,
  extraForm,
  modestExtra,
  PAYOFF_ORDERS,
  payoffPlan,
  type PayoffOrder,
  type PresentCourse,
} from '@kesedar/core/payoff';
import { useDeferredValue, useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import {
  ChoiceField,
  NumberField,
  useLiveErrors,
  useProposals,
  useSchemaForm,
} from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Band, SectionTitle } from '~/shared/ui';
import { FallingChart } from '../FallingChart';
import { PlanChoice } from '../PlanChoice';
import { PlanMonths } from '../PlanMonths';

export function PayingMore({ present }: { present: PresentCourse }) {
  const { t } = useTranslation('planning', { keyPrefix: 'more' });
  const { hidden } = useFormat();
  const form = useSchemaForm(extraForm, { amount: '', times: 'monthly' });
  const { values, proposed } = useProposals(
    form,
    { amount: { from: [], value: () => !hidden && kurusText(modestExtra(present)) } },
    { editing: false }
  );
  const amount = useDeferredValue(values.amount);
  const { times } = values;
  const plans = useMemo(() => {
    const extra = extraForm.safeParse({ amount, times }).data;
    return extra ? PAYOFF_ORDERS.map((order) => payoffPlan(present, extra, order)) : [];
  }, [present, amount, times]);
  const [order, setOrder] = useState<PayoffOrder>('dearest');
  const chosen = plans.find((plan) => plan.order === order);
  useLiveErrors(form);

  return (
    <FormProvider {...form}>
      <Band />
      <SectionTitle title={t('title')} />
      <View className="gap-4">
        <NumberField {...proposed('amount')} label={t('amount')} hint={t('rollsOn')} unit="TRY" />
        <ChoiceField
          name="times"
          label={t('times')}
          options={EXTRA_TIMES.map((value) => ({ value, label: t(value) }))}
        />
        {chosen && (
          <>
            <View role="radiogroup" aria-label={t('order')} className="flex-row flex-wrap gap-2">
              {plans.map((plan) => (
                <PlanChoice
                  key={plan.order}
                  plan={plan}
                  chosen={plan === chosen}
                  onPress={() => setOrder(plan.order)}
                />
              ))}
            </View>
            <FallingChart plan={chosen} present={present} />
            <PlanMonths months={chosen.months} />
          </>
        )}
      </View>
    </FormProvider>
  );
}
