import {
  HOLDING_RULES,
  HOLDING_TYPES,
  holdingKeyOf,
  holdingTypeFor,
  isQuoted,
  type HoldingType,
} from '@kesedar/core/portfolio';
import { union } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { InstrumentSearch } from '~/entity/quote';
import { useTranslation } from '~/shared/i18n';
import { Chips, Header, Screen, TextLink, type HeaderProps } from '~/shared/ui';
import { UnlistedCode } from '../UnlistedCode';

// The chips in sight should show that there is more here than gold.
const TYPES = union(['gold-physical', 'stock', 'fund', 'deposit'] as const, HOLDING_TYPES);

interface InstrumentPickerProps extends HeaderProps {
  initialType?: HoldingType;
  /** Trades in units can only become trades in other units. */
  quotedOnly?: boolean;
  onPick: (type: HoldingType, instrumentId: string) => unknown;
}

/** The chips browse one type; typing searches them all. */
export function InstrumentPicker({
  initialType = 'gold-physical',
  quotedOnly,
  onPick,
  ...header
}: InstrumentPickerProps) {
  const { t } = useTranslation('portfolio');
  const [type, setType] = useState(initialType);
  const types = TYPES.filter((one) => !quotedOnly || HOLDING_RULES[one].pricing === 'quote');
  return (
    <Screen header={<Header {...header} />} scroll={false}>
      <InstrumentSearch
        filter={(instrument, query) =>
          (query !== '' || HOLDING_RULES[type].holds(instrument)) &&
          (!quotedOnly || isQuoted(holdingKeyOf(instrument.id)))
        }
        onPick={({ id }) => onPick(holdingTypeFor(id, type), id)}
        header={
          <Chips
            layout="scroll"
            label={t('form.type')}
            options={types.map((value) => ({ value, label: t(`groups.${value}`) }))}
            value={type}
            onChange={setType}
          />
        }
        footer={(query, found) => (
          <>
            <UnlistedCode key={query} {...{ query, found, onPick }} />
            {!quotedOnly && query === '' && (
              <TextLink
                chevron
                label={t('form.otherAsset')}
                onPress={() => router.navigate('/asset/new')}
                className="self-center"
              />
            )}
          </>
        )}
      />
    </Screen>
  );
}
