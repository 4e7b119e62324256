import {
  HOLDING_TYPES,
  holdingTypeFor,
  holdingTypesOf,
  type HoldingType,
} from '@kesedar/core/portfolio';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InstrumentSearch } from '~/entity/quote';
import { Chips, Header, Screen, type HeaderProps } from '~/shared/ui';
import { UnlistedCode } from '../UnlistedCode';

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
  const [type, setType] = useState(initialType);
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
        footer={(query, found) => <UnlistedCode key={query} {...{ query, found, onPick }} />}
      />
    </Screen>
  );
}
