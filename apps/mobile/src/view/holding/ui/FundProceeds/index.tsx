import { isEquityHeavy, type ValuedHolding } from '@kesedar/core/portfolio';
import { put } from '@kesedar/core/record';
import { View } from 'react-native';
import { SaleProceeds, useHoldingText } from '~/entity/holding';
import { commit } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Rule, showFailure, Text, Toggle } from '~/shared/ui';

export function FundProceeds({ valued }: { valued: ValuedHolding }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'proceeds' });
  const { fullName } = useHoldingText();
  const { holding } = valued;
  const answer = (equityHeavy: boolean) =>
    commit([put('Holding', { ...holding, equityHeavy })]).catch(showFailure);
  return (
    <View className="mt-4">
      <SaleProceeds holdings={[valued]}>
        <Rule />
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text weight="medium">{t('equityHeavy')}</Text>
            <Text size="caption" tone="muted">
              {t('equityHeavyWhy')}
            </Text>
          </View>
          <Toggle
            label={t('equityHeavy')}
            value={isEquityHeavy(holding, fullName)}
            onChange={answer}
          />
        </View>
      </SaleProceeds>
    </View>
  );
}
