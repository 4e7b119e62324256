import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { TextField, useSchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { Button } from '~/shared/ui';

const passwordForm = z.object({ password: z.string().min(1, 'required') });

export function PasswordForm({
  disabled,
  onSubmit,
}: {
  disabled: boolean;
  onSubmit: (password: string) => void;
}) {
  const { t } = useTranslation('imports', { keyPrefix: 'upload' });
  const form = useSchemaForm(passwordForm, { password: '' });
  const submit = () => form.handleSubmit(({ password }) => onSubmit(password))();
  return (
    <FormProvider {...form}>
      <TextField
        name="password"
        label={t('password')}
        hint={t('passwordHint')}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        maxLength={128}
        onSubmitEditing={submit}
      />
      <Button label={t('read')} disabled={disabled} onPress={submit} />
    </FormProvider>
  );
}
