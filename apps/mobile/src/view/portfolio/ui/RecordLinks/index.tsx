import type { Currency } from '@kesedar/core/money';
import type { Valuation } from '@kesedar/core/portfolio';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useHoldingText } from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
import { Band, Row, Tile } from '~/shared/ui';

export function RecordLinks({ valuation, currency }: { valuation: Valuation; currency: Currency }) {
  const { t } = useTranslation('portfolio');
  const realised = useHoldingText().change(valuation.closedFigures[currency].realised, currency);
  return (
    <View className="gap-2">
      <Band />
      <View>
        <Row
          chevron
          leading={<Tile icon="list-outline" />}
          title={t('activity.title')}
          onPress={() => router.navigate('/transactions')}
        />
        {valuation.closed.length > 0 && (
          <Row
            chevron
            leading={<Tile icon="archive-outline" />}
            title={t('closed.title')}
            subtitle={`${t('realised')} ${realised}`}
            onPress={() => router.navigate('/holding/closed')}
          />
        )}
      </View>
    </View>
  );
}
