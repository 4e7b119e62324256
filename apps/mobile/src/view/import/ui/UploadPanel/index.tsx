import { mediaTypeOf } from '@kesedar/core/import';
import { sumBy } from 'es-toolkit';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Button, Notice, Panel, ProgressBar, Row, Skeleton, Tile } from '~/shared/ui';
import { describeReadingFailure } from '../../api/readDocument';
import type { UploadState } from '../../model/useUpload';
import { PasswordForm } from '../PasswordForm';

interface UploadPanelProps {
  upload: UploadState;
  offline: boolean;
  onAddPage: () => unknown;
}

function NextSteps({
  upload: { files, error, refusal, send, choose },
  offline,
  onAddPage,
}: UploadPanelProps) {
  const { t } = useTranslation(['imports', 'common']);
  const locked = refusal === 'password_needed' || refusal === 'password_wrong';
  const sendable = !refusal || refusal === 'busy';
  const photos = files.every((file) => mediaTypeOf(file)?.startsWith('image/'));
  return (
    <>
      {(refusal ?? error) && (
        <Notice
          icon={locked ? 'lock-closed-outline' : 'alert-circle-outline'}
          tone={refusal === 'password_needed' ? 'gold' : 'loss'}
          title={describeReadingFailure(error, refusal)}
        />
      )}
      {locked && <PasswordForm disabled={offline} onSubmit={send} />}
      {sendable && (
        <Button
          label={t(error ? 'common:retry' : 'upload.read')}
          disabled={offline}
          onPress={() => send()}
        />
      )}
      {photos && !refusal && (
        <Button
          variant="outlined"
          icon="camera-outline"
          label={t('upload.addPage')}
          onPress={onAddPage}
        />
      )}
      <Button variant="quiet" label={t('upload.another')} onPress={() => choose([])} />
    </>
  );
}

export function UploadPanel(props: UploadPanelProps) {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const { files, progress, cancel } = props.upload;
  const sending = progress !== undefined;
  const kilobytes = Math.ceil(sumBy(files, ({ size = 0 }) => size) / 1024);
  const stage = t(progress === 1 ? 'upload.reading' : 'upload.sending');
  return (
    <>
      <Panel>
        <Row
          leading={<Tile icon="document-text-outline" tone="info" />}
          title={
            files.length > 1 ? t('upload.pages', { pages: files.length }) : (files[0]?.name ?? '')
          }
          subtitle={sending ? stage : `${format.number(kilobytes, { decimals: 0 })} KB`}
          note={sending && progress < 1 && format.percent(Math.floor(progress * 100))}
        />
        {sending && <ProgressBar label={stage} parts={[{ share: progress, colour: 'action' }]} />}
      </Panel>
      {sending ? (
        <>
          <Skeleton rows={4} />
          <Button variant="quiet" label={t('common:cancel')} onPress={cancel} />
        </>
      ) : (
        <NextSteps {...props} />
      )}
    </>
  );
}
