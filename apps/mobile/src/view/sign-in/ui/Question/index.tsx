import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Header, Screen, Text } from '~/shared/ui';

/** The pinned button, and the error and link under the field. */
const ROOM_ABOVE_KEYBOARD = 160;

interface QuestionProps {
  title: string;
  explanation: string;
  footer: ReactNode;
  children: ReactNode;
}

export function Question({ title, explanation, footer, children }: QuestionProps) {
  const { t } = useTranslation('account');
  return (
    <Screen scroll={false} header={<Header title={t('flow')} />} footer={footer}>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={ROOM_ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled">
        <View className="px-6 pb-24 pt-6">
          <Text role="heading" size="title">
            {title}
          </Text>
          <Text size="row" tone="muted" className="mb-7 mt-2">
            {explanation}
          </Text>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
