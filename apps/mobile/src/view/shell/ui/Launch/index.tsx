import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { InsecurePageError, NewerDatabaseError } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Button, EmptyState, Screen } from '~/shared/ui';
import { useLaunch } from '../../model/useLaunch';

void SplashScreen.preventAutoHideAsync();

function causeOf(error: Error) {
  if (error instanceof InsecurePageError) return 'insecure';
  return error instanceof NewerDatabaseError ? 'newer' : 'failed';
}

/** Holds the splash until the records are open, or says why they cannot be. */
export function Launch({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { ready, openElsewhere, error, retry } = useLaunch();

  useEffect(() => {
    if (ready || error) SplashScreen.hide();
  }, [ready, error]);

  if (ready) return children;
  if (!openElsewhere && !error) return null;
  return (
    <Screen>
      {openElsewhere && (
        <EmptyState
          icon="browsers-outline"
          title={t('launch.otherTabTitle')}
          message={t('launch.otherTab')}
        />
      )}
      {error && (
        <EmptyState
          icon="alert-circle-outline"
          tone="loss"
          title={t('launch.failedTitle')}
          message={t(`launch.${causeOf(error)}`)}>
          <Button label={t('retry')} onPress={retry} />
        </EmptyState>
      )}
    </Screen>
  );
}
