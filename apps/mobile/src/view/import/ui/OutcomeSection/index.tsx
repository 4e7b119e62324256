import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Band, SectionTitle } from '~/shared/ui';

export function OutcomeSection({ aside, children }: { aside?: string; children: ReactNode }) {
  const { t } = useTranslation('imports');
  return (
    <View className="-mt-6">
      <Band />
      <SectionTitle title={t('after.title')} aside={aside} />
      {children}
    </View>
  );
}
