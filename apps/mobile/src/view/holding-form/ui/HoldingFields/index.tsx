import { holdingTypesOf, type HoldingKey } from '@kesedar/core/portfolio';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HoldingTile, useHoldingText } from '~/entity/holding';
import { ChoiceField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { dotted, Row } from '~/shared/ui';

interface HoldingHeadingProps {
  holding: HoldingKey;
  remark?: string | false;
  action?: ReactNode;
}

export function HoldingHeading({ holding, remark, action }: HoldingHeadingProps) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  return (
    <View className="-my-2">
      <Row
        leading={<HoldingTile holding={holding} />}
        title={text.name(holding)}
        subtitle={dotted(
          text.fullName(holding.instrumentId) ?? t(`groups.${holding.type}`),
          remark
        )}
        trailing={action}
      />
    </View>
  );
}

/** Asked only of gram gold and silver, which can be held in hand or in an account. */
export function TypeField({ name = 'type', holding }: { name?: string; holding: HoldingKey }) {
  const { t } = useTranslation('portfolio');
  const options = holdingTypesOf(holding.instrumentId).map((value) => ({
    value,
    label: t(`groups.${value}`),
  }));
  return options.length > 1 && <ChoiceField name={name} label={t('form.type')} options={options} />;
}
