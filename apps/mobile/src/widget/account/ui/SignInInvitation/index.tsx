import { router } from 'expo-router';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Button, Panel, Row, Tile } from '~/shared/ui';

export function SignInInvitation() {
  const { t } = useTranslation('account');
  const status = useSetting('sync') ? 'signedOut' : 'guest';
  return (
    <Panel className="mt-1">
      <Row
        leading={<Tile icon="cloud-upload-outline" tone="gain" />}
        title={t(`${status}.title`)}
        subtitle={t(`${status}.message`)}
      />
      <Button
        label={t('signIn')}
        onPress={() => router.navigate('/sign-in')}
        className="mb-1 mt-2"
      />
    </Panel>
  );
}
