import { BANK_NAMES } from '@kesedar/core/market';
import { holdingTypesOf, type HoldingKey } from '@kesedar/core/portfolio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHoldingText } from '~/entity/holding';
import { InstrumentTile, useInstrumentNames } from '~/entity/quote';
import { ChoiceField, useField } from '~/shared/form';
import { Row } from '~/shared/ui';

export function HoldingHeading({ holding, action }: { holding: HoldingKey; action?: ReactNode }) {
  const { t } = useTranslation('portfolio');
  const { subtitle = t(`groups.${holding.type}`) } = useInstrumentNames()(holding.instrumentId);
  return (
    <View className="-my-2">
      <Row
        leading={<InstrumentTile id={holding.instrumentId} />}
        title={useHoldingText().name(holding)}
        subtitle={subtitle}
        trailing={action}
      />
    </View>
  );
}

/** Asked only of gram gold and silver, which can be held in hand or in an account. */
export function TypeField({ instrumentId }: { instrumentId: string }) {
  const { t } = useTranslation('portfolio');
  const options = holdingTypesOf(instrumentId).map((value) => ({
    value,
    label: t(`groups.${value}`),
  }));
  return options.length > 1 && <ChoiceField name="type" label={t('form.type')} options={options} />;
}

export function BankField() {
  const { t } = useTranslation('portfolio');
  const chosen = useField('bank').value;
  // A document may have named a bank that the list lacks.
  const names = new Map([[chosen, chosen], ['', t('form.noBank')], ...BANK_NAMES]);
  return (
    <ChoiceField
      control="sheet"
      name="bank"
      label={t('form.bank')}
      options={[...names].map(([value, label]) => ({ value, label }))}
    />
  );
}
