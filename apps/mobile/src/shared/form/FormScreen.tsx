import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from '../i18n';
import { Button, Header, Screen, type HeaderProps } from '../ui';
import { useSaving } from './useSaving';
import type { SchemaForm } from './useSchemaForm';

interface FormScreenProps<Input extends FieldValues, Output> extends HeaderProps {
  form: SchemaForm<Input, Output>;
  /** Afterwards the screen goes back. Give `false` to stay, or a function that goes elsewhere. */
  onSave: (values: Output) => Promise<unknown>;
  saveLabel?: string;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSave,
  saveLabel,
  children,
  ...header
}: FormScreenProps<Input, Output>) {
  const { t } = useTranslation();
  const { save, busy } = useSaving(form, onSave);
  return (
    <FormProvider {...form}>
      <Screen
        className="mb-16 gap-4 pt-2"
        header={<Header {...header} />}
        footer={
          <Button label={saveLabel ?? t('save')} busy={busy} onPress={save} className="flex-1" />
        }>
        {children}
      </Screen>
    </FormProvider>
  );
}
