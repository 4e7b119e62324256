import clsx from 'clsx';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { Icon, Text } from '~/shared/ui';
import { usePriceStatus } from '../../model/useQuotes';

export function PriceStatus({ className }: { className?: string }) {
  const { t } = useTranslation('markets');
  const { live, time } = usePriceStatus();
  return (
    <View className={clsx('min-h-5 flex-row items-center gap-1.5', className)}>
      {time !== undefined && (
        <>
          {live ? (
            <View className="h-2 w-2 rounded-full bg-gain" />
          ) : (
            <Icon name="cloud-offline-outline" size={14} tone="gold" />
          )}
          <Text figure size="caption" tone={live ? 'muted' : 'gold'} className="shrink">
            {t(live ? 'updated' : 'pricesFrom', { time })}
          </Text>
        </>
      )}
    </View>
  );
}
