import { waitingAlerts, watchedBy } from '@kesedar/core/alert';
import { MINUTE_MS } from '@kesedar/core/calendar';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { offerBoardQuery } from '~/entity/offer';
import { useRecords } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { i18n } from '~/shared/i18n';
import { notifier, permissionQuery, type Message } from '~/shared/notifications';
import { showFailure, showToast } from '~/shared/ui';
import { checkInBackground } from '../../api/background';
import { takeConfirmedRings } from '../../model/ring';
import { useAlertMarket } from '../../model/useAlertMarket';

/** As notifications, or inside the app where there can be none. */
async function announce(messages: Message[]) {
  const [first, second] = messages;
  if (!first) return;
  if ((await notifier?.readPermission())?.status === 'granted') {
    for (const message of messages) await notifier?.ringAlert(message);
    return;
  }
  const onPress = () => router.navigate(second ? '/alerts' : first.path);
  showToast(second ? i18n.t('alerts:ring.several', { count: messages.length }) : first.title, {
    icon: 'notifications',
    action: { label: i18n.t('alerts:open'), onPress },
  });
}

/** Checks the alerts at each refresh, and has the phone check them while the app is closed. */
export function AlertRunner() {
  const alerts = useRecords('PriceAlert');
  const watched = watchedBy(alerts);
  const market = useAlertMarket(watched.ids);
  const format = useFormat();
  useQuery({ ...offerBoardQuery, enabled: watched.offers, refetchInterval: 5 * MINUTE_MS });

  useEffect(() => {
    takeConfirmedRings(market, format).then(announce).catch(showFailure);
  }, [alerts, market, format]);

  const granted = useQuery(permissionQuery).data?.status === 'granted';
  const anyWaiting = waitingAlerts(alerts).length > 0;
  useEffect(() => {
    if (granted) checkInBackground(anyWaiting).catch(showFailure);
  }, [granted, anyWaiting]);

  return null;
}
