import { canBeSold, saleForDebt, type PayoffDebt } from '@kesedar/core/payoff';
import type { ValuedHolding } from '@kesedar/core/portfolio';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useRoundLira } from '~/entity/forecast';
import { useHoldingText, useValuation } from '~/entity/holding';
import { ChoiceField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Band, Fact, Notice, SectionTitle, Text } from '~/shared/ui';
import { useDebtName } from '../../model/useDebtName';

function Sale({ valued, debt }: { valued: ValuedHolding; debt: PayoffDebt }) {
  const { t } = useTranslation('planning', { keyPrefix: 'sale' });
  const format = useFormat();
  const lira = useRoundLira();
  const text = useHoldingText();
  const sale = saleForDebt(valued, debt, text.fullName);
  if (sale.paid === 0)
    return (
      <Notice
        icon="information-circle-outline"
        title={t('tooLittle', { amount: lira(debt.toClose) })}
      />
    );
  return (
    <View>
      <Notice
        icon="scale-outline"
        tone="info"
        title={t('breakEven', {
          rate: format.percent(sale.breakEven, { decimals: 2, maxDecimals: 2 }),
        })}
        message={t('breakEvenWhy')}
        className="mb-2"
      />
      <Fact
        label={t(sale.closes ? 'units' : 'allUnits')}
        value={text.quantity(sale.units, valued.holding.instrumentId)}
      />
      {sale.withheld > 0 && <Fact label={t('withheld')} value={format.kurus(-sale.withheld)} />}
      <Fact label={t('net')} value={format.kurus(sale.net)} />
      {!sale.closes && <Fact label={t('stillOwed')} value={format.kurus(sale.stillOwed)} />}
      <Fact label={t('savedMonthly')} value={lira(sale.savedMonthly)} tone="gain" />
      {sale.savedInAll !== undefined && (
        <Fact label={t('savedInAll')} value={lira(sale.savedInAll)} tone="gain" />
      )}
    </View>
  );
}

export function Selling({ debts }: { debts: readonly PayoffDebt[] }) {
  const { t } = useTranslation('planning', { keyPrefix: 'sale' });
  const text = useHoldingText();
  const nameOf = useDebtName();
  const holdings = useValuation().open.filter(canBeSold);
  const form = useForm({ defaultValues: { holdingId: '', debtId: debts[0]?.id } });
  const { holdingId, debtId } = useWatch({ control: form.control });
  const valued = holdings.find(({ holding }) => holding.id === holdingId);
  const debt = debts.find(({ id }) => id === debtId);
  return (
    <FormProvider {...form}>
      <Band />
      <SectionTitle title={t('title')} />
      {holdings.length === 0 ? (
        <Text tone="muted">{t('nothing')}</Text>
      ) : (
        <View className="gap-4">
          <ChoiceField
            name="holdingId"
            control="sheet"
            label={t('holding')}
            options={holdings.map(({ holding }) => ({
              value: holding.id,
              label: text.name(holding),
            }))}
          />
          <ChoiceField
            name="debtId"
            control="sheet"
            label={t('debt')}
            options={debts.map((debt) => ({ value: debt.id, label: nameOf(debt) }))}
          />
          {valued && debt && <Sale valued={valued} debt={debt} />}
        </View>
      )}
    </FormProvider>
  );
}
