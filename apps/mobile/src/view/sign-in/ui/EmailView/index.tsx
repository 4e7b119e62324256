import { emailFormSchema } from '@kesedar/core';
import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetting } from '~/shared/db';
import { TextField, useSchemaForm } from '~/shared/form';
import { useLanguage } from '~/shared/i18n';
import { Button, Notice } from '~/shared/ui';
import { mailCode } from '../../model/flow';
import { useAnswer } from '../../model/useAnswer';
import { Question } from '../Question';

export function EmailView() {
  const { t } = useTranslation('account', { keyPrefix: 'email' });
  const language = useLanguage();
  const form = useSchemaForm(emailFormSchema, { email: useSetting('sync')?.email ?? '' });
  const submit = useAnswer(form, 'email', async ({ email }) => {
    await mailCode(email, language);
    router.navigate('/sign-in/code');
  });

  return (
    <FormProvider {...form}>
      <Question
        title={t('title')}
        explanation={t('explanation')}
        footer={
          <Button
            label={t('action')}
            busy={form.formState.isSubmitting}
            onPress={submit}
            className="flex-1"
          />
        }>
        <TextField
          name="email"
          label={t('label')}
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
        <Notice
          icon="cloud-outline"
          tone="muted"
          title={t('storage')}
          message={t('readable')}
          className="mt-5"
        />
      </Question>
    </FormProvider>
  );
}
