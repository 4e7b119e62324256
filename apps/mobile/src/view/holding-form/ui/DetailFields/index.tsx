import { View } from 'react-native';
import { useHoldingText } from '~/entity/holding';
import { NumberField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Text } from '~/shared/ui';
import type { FormPartProps } from '../../model/useTransactionForm';
import { WithShortcut } from '../WithShortcut';

export function FeeField({ state }: FormPartProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  const format = useFormat();
  const text = useHoldingText();
  const { values, tax, saleWithholding, isProposed, proposed, addTax } = state;
  const rate = tax && format.percent(tax.rate);
  const rule = tax
    ? t('taxProposed', { rate, day: format.day(tax.from) })
    : saleWithholding &&
      t('withholdingProposed', { rates: text.datedRates(saleWithholding.rates) });
  return (
    <WithShortcut
      shortcut={values.fee === '' && tax && { label: t('addTax', { rate }), onPress: addTax }}>
      <NumberField
        {...proposed('fee')}
        label={t('fee')}
        unit={values.currency}
        hint={isProposed('fee') ? rule : undefined}
      />
    </WithShortcut>
  );
}

export function RateFields({ state: { values, proposed } }: FormPartProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        <NumberField
          {...proposed('usdTry')}
          label={t('rate', { currency: 'USD' })}
          className="flex-1"
        />
        <NumberField
          {...proposed('eurTry')}
          label={t('rate', { currency: 'EUR' })}
          className="flex-1"
        />
      </View>
      <Text size="caption" tone="muted">
        {t(values.usdTry && values.eurTry ? 'ratesKnown' : 'ratesPending')}
      </Text>
    </View>
  );
}
