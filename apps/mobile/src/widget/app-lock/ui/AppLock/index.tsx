import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Screen } from '~/shared/ui';
import { useLock } from '../../model/useLock';

/** Covers the app rather than replacing it, so a half-filled form is still there afterwards. */
export function AppLock({ children }: { children: ReactNode }) {
  const { t } = useTranslation('settings', { keyPrefix: 'lock' });
  const { covered, unlock } = useLock();
  return (
    <>
      <View aria-hidden={covered} collapsable={false} className="flex-1">
        {children}
      </View>
      {covered && (
        <View className="absolute inset-0">
          <Screen
            footer={
              <Button icon="finger-print" label={t('unlock')} onPress={unlock} className="flex-1" />
            }>
            <EmptyState title={t('lockedTitle')} message={t('locked')} />
          </Screen>
        </View>
      )}
    </>
  );
}
