import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberField, TextField } from '~/shared/form';
import { Text } from '~/shared/ui';

/** What every card needs, for a form built on core's `cardForm`. */
export function CardFields() {
  const { t } = useTranslation('cards', { keyPrefix: 'form' });
  return (
    <>
      <TextField name="name" label={t('name')} placeholder={t('nameExample')} />
      <View className="flex-row gap-3">
        <TextField name="bank" label={t('bank')} placeholder={t('optional')} className="flex-1" />
        <TextField
          name="last4"
          label={t('last4')}
          inputMode="numeric"
          autoComplete="off"
          className="flex-1"
        />
      </View>
      <NumberField name="limit" label={t('limit')} unit="TRY" />
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <NumberField
            whole
            name="cutDay"
            label={t('cutDay')}
            placeholder="1–28"
            className="flex-1"
          />
          <NumberField
            whole
            name="dueOffsetDays"
            label={t('dueOffset')}
            unit={t('days')}
            className="flex-1"
          />
        </View>
        <Text size="caption" tone="muted">
          {t('cycleHint')}
        </Text>
      </View>
    </>
  );
}
