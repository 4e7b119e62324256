import { emailSchema } from '@kesedar/core/sync';
import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useSetting } from '~/shared/db';
import { TextField } from '~/shared/form';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { Button, Notice } from '~/shared/ui';
import { mailCode } from '../../model/flow';
import { useAnswer } from '../../model/useAnswer';
import { Question } from '../Question';

export function EmailView() {
  const { t } = useTranslation('account', { keyPrefix: 'email' });
  const language = useLanguage();
  const { form, submit, busy } = useAnswer({
    name: 'email',
    schema: emailSchema,
    initial: useSetting('sync')?.email,
    async send(email) {
      await mailCode(email, language);
      router.navigate('/sign-in/code');
    },
  });

  return (
    <FormProvider {...form}>
      <Question
        title={t('title')}
        explanation={t('explanation')}
        footer={<Button label={t('action')} busy={busy} onPress={submit} className="flex-1" />}>
        <TextField
          name="answer"
          label={t('label')}
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onEdit={() => form.clearErrors()}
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
