import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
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
