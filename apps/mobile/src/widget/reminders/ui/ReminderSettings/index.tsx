import { MAX_LEAD_DAYS, REMINDER_TIME } from '@kesedar/core/reminder';
import { useQuery } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import { changeSettings, useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { askPermission, notifier, permissionQuery } from '~/shared/notifications';
import { Notice, Row, SectionTitle, showFailure, showMenu, Tile } from '~/shared/ui';
import { ComingReminders } from '../ComingReminders';

const ANDROID_12 = 31;

const openSystemSettings = () => openSettings().catch(showFailure);

const openAlarmSettings = () =>
  sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openSystemSettings);

export function ReminderSettings() {
  const { t } = useTranslation('reminders');
  const leadDays = useSetting('reminderLeadDays');
  const permission = useQuery(permissionQuery).data;
  const granted = permission?.status === 'granted';
  const lead = (count: number) => t('lead', { count, time: REMINDER_TIME });
  const leadChoices = range(MAX_LEAD_DAYS + 1).map((days) => ({
    label: lead(days),
    selected: days === leadDays,
    onPress: () => changeSettings({ reminderLeadDays: days }).catch(showFailure),
  }));
  return (
    <>
      <SectionTitle title={t('title')} />
      {!notifier && (
        <Notice
          icon="phone-portrait-outline"
          tone="info"
          title={t('web.title')}
          message={t('web.message')}
          className="mb-2"
        />
      )}
      {permission?.status === 'denied' && (
        <Notice
          icon="notifications-off-outline"
          title={t('denied.title')}
          message={t('denied.message')}
          action={{ label: t('denied.action'), onPress: openSystemSettings }}
          className="mb-2"
        />
      )}
      {permission && (
        <Row
          chevron
          leading={<Tile icon="notifications-outline" tone={granted ? 'gain' : 'muted'} />}
          title={t('permission')}
          subtitle={t(`statuses.${permission.status}`)}
          onPress={
            !granted && permission.canAskAgain
              ? () => askPermission().catch(showFailure)
              : openSystemSettings
          }
        />
      )}
      {granted && Platform.OS === 'android' && Platform.Version >= ANDROID_12 && (
        <Row
          chevron
          leading={<Tile icon="timer-outline" />}
          title={t('exact.title')}
          subtitle={t('exact.hint')}
          onPress={openAlarmSettings}
        />
      )}
      <Row
        chevron
        leading={<Tile icon="alarm-outline" />}
        title={t('leadDays')}
        subtitle={lead(leadDays)}
        onPress={() => showMenu(t('leadDays'), leadChoices)}
      />
      <ComingReminders leadDays={leadDays} />
    </>
  );
}
