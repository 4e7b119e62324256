import { PRICINGS, type PricingValues } from '@kesedar/core/card';
import { range } from 'es-toolkit';
import { View } from 'react-native';
import { ChoiceField, NumberField, useField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';

/** A plan's interest, in whichever way the bank gave it. */
export function PricingFields({ parts, unit }: { parts: number; unit: string }) {
  const { t } = useTranslation('cards', { keyPrefix: 'pricing' });
  const pricing = useField<PricingValues['pricing']>('pricing').value;
  return (
    <>
      <ChoiceField
        name="pricing"
        control="sheet"
        label={t('label')}
        hint={pricing === 'parts' ? t('parts.hint') : undefined}
        options={PRICINGS.map((value) => ({ value, label: t(`${value}.choice`) }))}
      />
      {pricing !== 'none' && pricing !== 'parts' && (
        <NumberField
          key={pricing}
          name={pricing}
          label={t(`${pricing}.label`)}
          hint={t(`${pricing}.hint`)}
          unit={pricing === 'monthlyRate' ? '%' : unit}
        />
      )}
      {pricing === 'parts' && (
        <View className="flex-row flex-wrap justify-between gap-y-3">
          {range(parts).map((index) => (
            <NumberField
              key={index}
              name={`parts.${index}`}
              label={t('parts.label', { part: index + 1 })}
              className="w-[48%]"
            />
          ))}
        </View>
      )}
    </>
  );
}
