import type { ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { useBackKey } from '~/shared/lib';
import { Button, EmptyState, Screen } from '~/shared/ui';
import { useLock } from '../../model/useLock';

function Cover({ onUnlock }: { onUnlock: () => unknown }) {
  const { t } = useTranslation('settings', { keyPrefix: 'lock' });
  // Otherwise the back button would close the screens underneath, unseen.
  useBackKey(() => BackHandler.exitApp());
  return (
    <View className="absolute inset-0">
      <Screen
        footer={
          <Button icon="finger-print" label={t('unlock')} onPress={onUnlock} className="flex-1" />
        }>
        <EmptyState title={t('lockedTitle')} message={t('locked')} />
      </Screen>
    </View>
  );
}

/** Covers the app rather than replacing it, so a half-filled form is still there afterwards. */
export function AppLock({ children }: { children: ReactNode }) {
  const { covered, unlock } = useLock();
  return (
    <>
      <View aria-hidden={covered} collapsable={false} className="flex-1">
        {children}
      </View>
      {covered && <Cover onUnlock={unlock} />}
    </>
  );
}
