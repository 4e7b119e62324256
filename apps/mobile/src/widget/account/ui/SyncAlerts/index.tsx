import { useAccount, useOverruled, useQueue } from '~/entity/account';
import { changeSettings, useSetting, useUnreadCount } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { IconButton, showFailure } from '~/shared/ui';
import { AlertStrip } from '../AlertStrip';

function WhileSyncing() {
  const { t } = useTranslation('account');
  const refused = useQueue()?.refused;
  const lost = useOverruled().data?.length;
  if (lost) {
    const text = t('alerts.overruled', { count: lost });
    return <AlertStrip icon="git-compare-outline" text={text} opens="/overwritten" />;
  }
  if (!refused) return null;
  const text = t('refusal.records', { count: refused });
  return <AlertStrip icon="alert-circle-outline" text={text} opens="/settings" />;
}

/** What the user should know of sync on every tab. There is usually nothing. */
export function SyncAlerts() {
  const { t } = useTranslation(['account', 'common']);
  const account = useAccount();
  const ended = useSetting('sessionEnded');
  const unread = useUnreadCount();
  const dismiss = () => changeSettings({ sessionEnded: false }).catch(showFailure);
  return (
    <>
      {unread > 0 && (
        <AlertStrip
          icon="arrow-up-circle-outline"
          text={t('alerts.unread', { count: unread })}
          opens="/settings"
        />
      )}
      {ended && (
        <AlertStrip
          icon="cloud-offline-outline"
          text={t('alerts.ended')}
          opens="/sign-in"
          trailing={
            <IconButton icon="close" tone="gold" label={t('common:close')} onPress={dismiss} />
          }
        />
      )}
      {account?.syncs === false && (
        <AlertStrip icon="pause-circle-outline" text={t('kept.paused')} opens="/sign-in/records" />
      )}
      {account?.syncs && <WhileSyncing />}
    </>
  );
}
