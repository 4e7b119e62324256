import { waitingAlerts } from '@kesedar/core/alert';
import type { PaymentMethod } from '@kesedar/core/offer';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useRecords } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Icon, Text, Touchable } from '~/shared/ui';
import { AlertRow } from '../AlertRow';

/** The waiting alerts of one instrument or product, and the way to set another. */
export function AlertsOn(params: { subject: string; method?: PaymentMethod }) {
  const { t } = useTranslation('alerts');
  const alerts = waitingAlerts(useRecords('PriceAlert')).filter(
    ({ subject }) => subject === params.subject
  );
  return (
    <View className="-mb-3 mt-1">
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      <Touchable
        onPress={() => router.navigate({ pathname: '/alert', params })}
        className="min-h-11 flex-row items-center gap-2">
        <Icon name="notifications-outline" size={18} tone="gain" />
        <Text weight="medium" tone="gain" className="shrink">
          {t(params.method ? 'addForOffer' : 'add')}
        </Text>
      </Touchable>
    </View>
  );
}
