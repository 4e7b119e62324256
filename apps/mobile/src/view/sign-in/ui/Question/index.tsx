import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { Header, Screen, Text } from '~/shared/ui';

interface QuestionProps {
  title: string;
  explanation: string;
  footer: ReactNode;
  children: ReactNode;
}

export function Question({ title, explanation, footer, children }: QuestionProps) {
  const { t } = useTranslation('account');
  return (
    <Screen header={<Header title={t('flow')} />} footer={footer}>
      <Text role="heading" size="title" className="mt-6">
        {title}
      </Text>
      <Text size="row" tone="muted" className="mb-6 mt-2">
        {explanation}
      </Text>
      {children}
    </Screen>
  );
}
