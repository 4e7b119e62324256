import { router } from 'expo-router';
import { useTranslation } from '~/shared/i18n';
import { Band, Row, Screen, SectionTitle, TabHeader, Tile } from '~/shared/ui';
import { AccountSettings, DataRemoval, UnreadNotice } from '~/widget/account';
import { AppLockSetting } from '~/widget/app-lock';
import { ReminderSettings } from '~/widget/reminders';
import { DisplaySettings } from '../DisplaySettings';

export function SettingsView() {
  const { t } = useTranslation(['settings', 'common', 'backup']);
  return (
    <Screen header={<TabHeader title={t('common:tabs.settings')} />}>
      <UnreadNotice />
      <AccountSettings />
      <Band />
      <DisplaySettings />
      <Band />
      <ReminderSettings />
      <Band />
      <SectionTitle title={t('data')} />
      <AppLockSetting />
      <Row
        chevron
        leading={<Tile icon="archive-outline" />}
        title={t('backup:title')}
        subtitle={t('backup:summary')}
        onPress={() => router.push('/backup')}
      />
      <DataRemoval />
      <Band />
      <SectionTitle title="Kesedar" />
      <Row
        chevron
        leading={<Tile icon="information-circle-outline" />}
        title={t('about.title')}
        subtitle={t('about.summary')}
        onPress={() => router.push('/about')}
      />
    </Screen>
  );
}
