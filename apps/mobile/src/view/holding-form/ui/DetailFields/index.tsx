import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { Text } from '~/shared/ui';
import type { FormPartProps } from '../../model/useTransactionForm';
import { WithShortcut } from '../WithShortcut';

export function FeeField({ state }: FormPartProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  const format = useFormat();
  const { values, tax, isProposed, proposed, addTax } = state;
  const rate = tax && format.percent(tax.rate);
  const day = tax && format.day(tax.from);
  return (
    <WithShortcut
      shortcut={values.fee === '' && tax && { label: t('addTax', { rate }), onPress: addTax }}>
      <NumberField
        {...proposed('fee')}
        label={t('fee')}
        unit={values.currency}
        hint={
          isProposed('fee')
            ? t(tax ? 'taxProposed' : 'withholdingProposed', { rate, day })
            : undefined
        }
      />
    </WithShortcut>
  );
}

export function RateFields({ state: { values, proposed } }: FormPartProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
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
