import type { ErrorBoundaryProps } from 'expo-router';
import { describeFailure, useTranslation } from '../../i18n';
import { goBack } from '../../lib';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { Screen } from '../Screen';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="loss"
      title={t('failure.title')}
      message={describeFailure(error)}>
      <Button variant="outlined" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Every route exports this, so a fault in one screen leaves the others working. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen header={<Header title="Kesedar" />}>
      <ErrorState error={error} onRetry={retry} />
    </Screen>
  );
}

/** For an address that leads nowhere, or a record that has been deleted. */
export function MissingScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="compass-outline" title={t('missing.title')} message={t('missing.message')}>
        <Button label={t('missing.action')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

/** For a screen that a browser could not fetch. It is replaced as soon as it arrives. */
export function UnreachableScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title="Kesedar" />}>
      <EmptyState
        icon="cloud-offline-outline"
        tone="gold"
        title={t('failure.title')}
        message={t('failure.unreachable')}
      />
    </Screen>
  );
}
