import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES, signInCodeSchema } from '@kesedar/core/sync';
import { Redirect, router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { signIn } from '~/entity/account';
import { useTranslation } from '~/shared/i18n';
import { Button, showToast } from '~/shared/ui';
import { useMailedCode } from '../../model/flow';
import { useAnswer } from '../../model/useAnswer';
import { CodeField } from '../CodeField';
import { Question } from '../Question';
import { ResendCode } from '../ResendCode';

export function CodeView() {
  const { t } = useTranslation('account', { keyPrefix: 'code' });
  const { email = '' } = useMailedCode();
  const { form, submit, busy } = useAnswer({
    name: 'code',
    schema: signInCodeSchema,
    async send(code) {
      const syncs = await signIn(email, code);
      router.dismissAll();
      if (syncs) showToast(t('welcome'));
      else router.push('/sign-in/records');
    },
  });

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <FormProvider {...form}>
      <Question
        title={t('title')}
        explanation={t('explanation', { email, minutes: SIGN_IN_CODE_MINUTES })}
        footer={<Button label={t('action')} busy={busy} onPress={submit} className="flex-1" />}>
        <CodeField
          name="answer"
          label={t('label')}
          onEdit={(code) => (code.length < SIGN_IN_CODE_LENGTH ? form.clearErrors() : submit())}
        />
        <ResendCode email={email} onSent={() => form.reset()} />
      </Question>
    </FormProvider>
  );
}
