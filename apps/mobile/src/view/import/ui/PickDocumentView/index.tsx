import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { useIsOnline } from '~/shared/lib';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Notice,
  Screen,
  showFailure,
  showToast,
  Text,
} from '~/shared/ui';
import { pickDocument, pickPhotos, takePhoto } from '../../api/pickers';
import { useSharedFiles } from '../../model/useSharedFiles';
import { useUpload } from '../../model/useUpload';
import { UploadPanel } from '../UploadPanel';

export function PickDocumentView() {
  const { t } = useTranslation(['imports', 'common']);
  const offline = !useIsOnline();
  const upload = useUpload();
  useSharedFiles(upload.chooseAndSend);

  const addPage = () =>
    takePhoto()
      .then((photos) =>
        photos
          ? upload.choose([...upload.files, ...photos])
          : showToast(t('pick.noCamera'), {
              icon: 'camera',
              action: { label: t('common:tabs.settings'), onPress: openSettings },
            })
      )
      .catch(showFailure);
  const sendFrom = (picker: typeof pickDocument) => () =>
    picker().then(upload.chooseAndSend).catch(showFailure);

  const history = (
    <IconButton
      icon="time-outline"
      label={t('history.title')}
      onPress={() => router.navigate('/import/history')}
    />
  );
  return (
    <Screen
      header={<Header title={t('common:importDocument')} action={history} />}
      className="gap-4">
      {offline && (
        <Notice icon="cloud-offline-outline" title={t('offline')} message={t('offlineWhy')} />
      )}
      {upload.files.length > 0 ? (
        <UploadPanel upload={upload} offline={offline} onAddPage={addPage} />
      ) : (
        <EmptyState
          icon="scan-outline"
          tone="info"
          title={t('pick.title')}
          message={t('pick.message')}>
          <Button
            icon="document-outline"
            label={t('pick.file')}
            disabled={offline}
            onPress={sendFrom(pickDocument)}
          />
          <View className="flex-row flex-wrap gap-3">
            <Button
              variant="outlined"
              icon="camera-outline"
              label={t('pick.camera')}
              disabled={offline}
              onPress={addPage}
              className="grow"
            />
            <Button
              variant="outlined"
              icon="images-outline"
              label={t('pick.photos')}
              disabled={offline}
              onPress={sendFrom(pickPhotos)}
              className="grow"
            />
          </View>
          <Text size="caption" tone="muted" className="text-center">
            {t('pick.limits')}
          </Text>
        </EmptyState>
      )}
    </Screen>
  );
}
