import { remove } from '@kesedar/core/record';
import { orderBy, partition, sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import { View } from 'react-native';
import { AlertRow } from '~/entity/alert';
import { refreshPrices } from '~/entity/quote';
import { useRecords } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import {
  Button,
  commitWithUndo,
  EmptyState,
  Header,
  Screen,
  SectionTitle,
  TextLink,
} from '~/shared/ui';
import { WhenChecked } from '../WhenChecked';

export function AlertsView() {
  const { t } = useTranslation(['alerts', 'common']);
  const alerts = useRecords('PriceAlert');
  const [rung, waiting] = partition(alerts, ({ rang }) => rang !== undefined);
  const clear = () =>
    commitWithUndo(
      rung.map(({ id }) => remove('PriceAlert', id)),
      t('cleared')
    );

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <Button label={t('add')} onPress={() => router.navigate('/alert')} className="flex-1" />
      }
      onRefresh={refreshPrices}>
      {alerts.length === 0 && (
        <EmptyState
          icon="notifications-outline"
          tone="gold"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {waiting.length > 0 && <SectionTitle title={t('waiting')} aside={waiting.length} />}
      {sortBy(waiting, ['subject', ({ level }) => Number(level)]).map((alert) => (
        <AlertRow named key={alert.id} alert={alert} />
      ))}
      {rung.length > 0 && (
        <SectionTitle
          title={t('rung')}
          aside={<TextLink label={t('common:clear')} onPress={clear} className="justify-end" />}
        />
      )}
      {orderBy(rung, [({ rang }) => rang?.at], ['desc']).map((alert) => (
        <AlertRow named key={alert.id} alert={alert} />
      ))}
      {alerts.length > 0 && (
        <View className="mt-4">
          <WhenChecked />
        </View>
      )}
    </Screen>
  );
}
