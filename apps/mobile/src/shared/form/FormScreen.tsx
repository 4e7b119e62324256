import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { goBack } from '../lib';
import { Button, Header, Screen, showFailure, type HeaderProps } from '../ui';
import { useDiscardGuard } from './useDiscardGuard';

type Leave = () => void;

interface FormScreenProps<Input extends FieldValues, Output> extends HeaderProps {
  form: UseFormReturn<Input, unknown, Output>;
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
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [saved, setSaved] = useState<{ leave: Leave }>();
  // State would change too late for the second tap of a double tap.
  const taken = useRef(false);

  useDiscardGuard(isDirty && !isSubmitting && !saved);
  useEffect(() => void saved?.leave(), [saved]);

  async function save() {
    if (taken.current) return;
    taken.current = true;
    let outcome: unknown = false;
    await form
      .handleSubmit(async (values) => {
        outcome = await onSave(values);
      })()
      .catch(showFailure);
    if (outcome === false) taken.current = false;
    else setSaved({ leave: typeof outcome === 'function' ? (outcome as Leave) : goBack });
  }

  return (
    <FormProvider {...form}>
      <Screen
        className="mb-16 gap-4 pt-2"
        header={<Header {...header} />}
        footer={
          <Button
            label={saveLabel ?? t('save')}
            busy={isSubmitting}
            onPress={save}
            className="flex-1"
          />
        }>
        {children}
      </Screen>
    </FormProvider>
  );
}
