import type { Quote } from '@kesedar/core/api';
import { bankOf, convertTyped, dealPrice, isSecurity, type Conversion } from '@kesedar/core/market';
import { priceCurrencyOf } from '@kesedar/core/portfolio';
import { useMemo, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useHoldingText } from '~/entity/holding';
import { NumberField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { PillSwitch, SectionTitle } from '~/shared/ui';

const SIDES = ['buy', 'sell'] as const;

/** Whichever field was typed in last stays, and the other follows it and the live price. */
export function Converter({ quote }: { quote: Quote }) {
  const { t } = useTranslation(['markets', 'common']);
  const format = useFormat();
  const { unit } = useHoldingText();
  const [side, setSide] = useState<(typeof SIDES)[number]>('buy');
  const [typed, setTyped] = useState<Conversion>({ field: 'quantity', text: '1' });
  const price = dealPrice(quote, side, useToday());
  const converted = useMemo(() => {
    const { values, fault } = convertTyped(typed, price);
    return { values, errors: fault ? { [typed.field]: { type: 'value', message: fault } } : {} };
  }, [typed, price]);
  const form = useForm({
    ...converted,
    resetOptions: { keepErrors: true },
    shouldFocusError: false,
  });

  const id = quote.instrumentId;
  const currency = priceCurrencyOf(id);
  return (
    <FormProvider {...form}>
      <View className="mb-3 mt-2">
        <SectionTitle
          title={t('converter.title')}
          aside={
            !isSecurity(id) && (
              <PillSwitch
                look="quiet"
                label={t('converter.side')}
                options={SIDES.map((value) => ({ value, label: t(`converter.${value}`) }))}
                value={side}
                onChange={setSide}
                width={160}
              />
            )
          }
        />
      </View>
      <View className="gap-3">
        <NumberField
          name="quantity"
          label={t('converter.quantity')}
          unit={unit(id)}
          selectTextOnFocus
          onEdit={(text) => setTyped({ field: 'quantity', text })}
        />
        <NumberField
          name="amount"
          label={t('common:amount')}
          unit={currency}
          selectTextOnFocus
          hint={t(bankOf(id) && side === 'buy' ? 'converter.atTaxed' : 'converter.at', {
            price: format.price(price, currency, { maxDecimals: 6 }),
          })}
          onEdit={(text) => setTyped({ field: 'amount', text })}
        />
      </View>
    </FormProvider>
  );
}
