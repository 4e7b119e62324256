import { LAST_CUT_DAY } from '@kesedar/core/card';
import { View } from 'react-native';
import { ChoiceField, NumberField, useField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { showMenu, Text, TextLink } from '~/shared/ui';
import type { FieldOf } from './fieldOf';

const MONTH_ENDS = ['29', '30', '31'] as const;

export function CycleFields({ fieldOf }: { fieldOf: FieldOf }) {
  const { t } = useTranslation('cards', { keyPrefix: 'form' });
  const cutDay = useField('cutDay', fieldOf('cutDay').onEdit);
  const monthEnd = useField<string>('monthEnd', fieldOf('monthEnd').onEdit);
  const options = MONTH_ENDS.map((value) => ({ value, label: t(`monthEnds.on${value}`) }));

  const offerMonthEnds = () =>
    showMenu(
      t('cutDay'),
      options.map(({ value, label }) => ({
        label,
        onPress() {
          cutDay.change(String(LAST_CUT_DAY));
          monthEnd.change(value);
        },
      }))
    );

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        {monthEnd.value ? (
          <ChoiceField
            {...fieldOf('monthEnd')}
            control="sheet"
            label={t('cutDay')}
            options={[{ value: '', label: t('monthEnds.none') }, ...options]}
            className="flex-1"
          />
        ) : (
          <NumberField
            whole
            {...fieldOf('cutDay')}
            label={t('cutDay')}
            placeholder={`1–${LAST_CUT_DAY}`}
            className="flex-1"
          />
        )}
        <NumberField
          whole
          {...fieldOf('dueOffsetDays')}
          label={t('dueOffset')}
          unit={t('days')}
          className="flex-1"
        />
      </View>
      <Text size="caption" tone="muted">
        {t('cycleHint')}
      </Text>
      {!monthEnd.value && (
        <TextLink label={t('monthEnd')} onPress={offerMonthEnds} className="-mb-3 -mt-1.5" />
      )}
    </View>
  );
}
