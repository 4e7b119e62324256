import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../lib';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { dotted, Text } from '../Text';

/** The way into document import, which needs the server. `wide` is for an empty state. */
export function ImportButton({ wide }: { wide?: boolean }) {
  const { t } = useTranslation(['common', 'imports']);
  const disabled = !useIsOnline();
  const button = {
    label: t('importDocument'),
    disabled,
    onPress: () => router.navigate('/import'),
  };
  if (!wide) return <IconButton icon="document-attach-outline" {...button} />;
  return (
    <>
      <Button variant="outlined" {...button} />
      {disabled && (
        <Text size="caption" tone="muted" className="-mt-1 text-center">
          {t('imports:offline')}
        </Text>
      )}
    </>
  );
}

/** Says why the header's import icon is greyed. */
export function ImportOfflineNote() {
  const { t } = useTranslation(['common', 'imports']);
  if (useIsOnline()) return null;
  return (
    <Text size="caption" tone="muted">
      {dotted(t('importDocument'), t('imports:offline'))}
    </Text>
  );
}
