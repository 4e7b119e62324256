import { usualTaxes } from '@kesedar/core/loan';
import { View } from 'react-native';
import { NumberField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Text } from '~/shared/ui';
import type { useLoanForm } from '../../model/useLoanForm';

type TaxFieldsProps = Pick<ReturnType<typeof useLoanForm>, 'values' | 'proposed'>;

export function TaxFields({ values: { kind, startDate }, proposed }: TaxFieldsProps) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const today = useToday();
  const { kkdf, bsmv, from } = usualTaxes(kind, startDate || today);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        {(['kkdf', 'bsmv'] as const).map((tax) => (
          <NumberField
            key={tax}
            {...proposed(tax)}
            label={t(`parts.${tax}`)}
            unit="%"
            className="flex-1"
          />
        ))}
      </View>
      <Text size="caption" tone="muted">
        {t(kind === 'housing' ? 'form.homeTaxHint' : 'form.taxHint', {
          kkdf: format.percent(kkdf),
          bsmv: format.percent(bsmv),
          day: format.day(from),
        })}
      </Text>
    </View>
  );
}
