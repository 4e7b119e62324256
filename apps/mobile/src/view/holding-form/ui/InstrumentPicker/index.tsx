import {
  HOLDING_TYPES,
  holdingTypeFor,
  holdingTypesOf,
  securityCodeOf,
  type HoldingType,
} from '@kesedar/core';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InstrumentSearch, useCatalogue } from '~/entity/quote';
import { Chips, Header, Row, Screen, Tile, type HeaderProps } from '~/shared/ui';

// The chips in sight should show that there is more here than gold.
const TYPES = union(['gold-physical', 'stock', 'fund'] as const, HOLDING_TYPES);

interface InstrumentPickerProps extends HeaderProps {
  initialType?: HoldingType;
  onPick: (type: HoldingType, instrumentId: string) => unknown;
}

/** The chips browse one type; typing searches them all. */
export function InstrumentPicker({
  initialType = 'gold-physical',
  onPick,
  ...header
}: InstrumentPickerProps) {
  const { t } = useTranslation('portfolio');
  const catalogue = useCatalogue();
  const [type, setType] = useState(initialType);

  function unlisted(query: string) {
    const code = securityCodeOf(query);
    if (!code || catalogue.some(({ symbol }) => symbol === code)) return null;
    return (['stock', 'fund'] as const).map((kind) => (
      <Row
        key={kind}
        leading={<Tile icon="add" />}
        title={t(`form.unlisted.${kind}`, { code })}
        subtitle={t('form.unlistedHint')}
        onPress={() => onPick(kind, `${kind}:${code}`)}
      />
    ));
  }
  return (
    <Screen header={<Header {...header} />} scroll={false}>
      <InstrumentSearch
        filter={({ id }, query) => query !== '' || holdingTypesOf(id).includes(type)}
        onPick={({ id }) => onPick(holdingTypeFor(id, type), id)}
        header={
          <Chips
            layout="scroll"
            label={t('form.type')}
            options={TYPES.map((value) => ({ value, label: t(`groups.${value}`) }))}
            value={type}
            onChange={setType}
          />
        }
        footer={unlisted}
      />
    </Screen>
  );
}
