import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { Text } from '~/shared/ui';

export function Assumptions({ of }: { of: 'ahead' | 'payoff' | 'purchase' }) {
  const { t } = useTranslation('planning');
  return (
    <View className="mt-4 gap-1">
      <Text role="heading" size="caption" weight="semibold" tone="muted">
        {t('assumes')}
      </Text>
      <Text size="caption" tone="muted">
        {t(`${of}.assumptions`)}
      </Text>
    </View>
  );
}
