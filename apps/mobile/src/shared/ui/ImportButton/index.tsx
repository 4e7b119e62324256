import { router } from 'expo-router';
import { View } from 'react-native';
import { useRecords } from '../../db';
import { useTranslation } from '../../i18n';
import { useIsOnline } from '../../lib';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { dotted, Text } from '../Text';
import { TextLink } from '../TextLink';

/** The history needs no server, so it stays in reach while the import screen is not. */
function HistoryLink() {
  const { t } = useTranslation('imports');
  if (useRecords('ImportBatch').length === 0) return null;
  return <TextLink label={t('history.title')} onPress={() => router.navigate('/import/history')} />;
}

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
        <View className="-mt-1 items-center">
          <Text size="caption" tone="muted">
            {t('imports:offline')}
          </Text>
          <HistoryLink />
        </View>
      )}
    </>
  );
}

/** Says why the header's import icon is greyed. */
export function ImportOfflineNote() {
  const { t } = useTranslation(['common', 'imports']);
  if (useIsOnline()) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text size="caption" tone="muted">
        {dotted(t('importDocument'), t('imports:offline'))}
      </Text>
      <HistoryLink />
    </View>
  );
}
