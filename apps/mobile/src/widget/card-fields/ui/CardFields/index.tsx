import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NumberField, TextField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { CycleFields } from './CycleFields';
import type { FieldOf } from './fieldOf';

interface CardFieldsProps {
  fieldOf?: FieldOf;
  /** Goes between the limit and the cycle. */
  children?: ReactNode;
}

/** What every card needs, for a form built on core's `cardForm`. */
export function CardFields({ fieldOf = (name) => ({ name }), children }: CardFieldsProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'form' });
  return (
    <>
      <TextField name="name" label={t('name')} placeholder={t('nameExample')} />
      <View className="flex-row flex-wrap gap-3">
        <TextField name="bank" label={t('bank')} placeholder={t('optional')} className="flex-1" />
        <TextField
          name="last4"
          label={t('last4')}
          inputMode="numeric"
          autoComplete="off"
          className="flex-1"
        />
      </View>
      <NumberField {...fieldOf('limit')} label={t('limit')} unit="TRY" />
      {children}
      <CycleFields fieldOf={fieldOf} />
    </>
  );
}
