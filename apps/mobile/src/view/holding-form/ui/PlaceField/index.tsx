import { knownPlaces, placeName, type HoldingKey } from '@kesedar/core/portfolio';
import { compact, union } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePositions } from '~/entity/holding';
import { ChoiceField, TextField, useField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { WithShortcut } from '../WithShortcut';

/** No place is stored with a space round it. */
const ANOTHER = ' ';

/** A bank, a broker or any place that the user names. */
export function PlaceField({ name = 'bank', label }: { name?: 'bank' | 'toBank'; label?: string }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'places' });
  const { value, change } = useField(name);
  const [typing, setTyping] = useState(false);
  const holdings = usePositions().map(({ holding }) => holding);
  const known = knownPlaces(
    holdings,
    useWatch<HoldingKey, 'instrumentId'>({ name: 'instrumentId' })
  );
  const field = { name, label: label ?? t('label') };

  if (typing) {
    return (
      <WithShortcut shortcut={{ label: t('fromList'), onPress: () => setTyping(false) }}>
        <TextField {...field} autoFocus placeholder={t('example')} />
      </WithShortcut>
    );
  }
  return (
    <ChoiceField
      {...field}
      control="sheet"
      options={[
        { value: '', label: t('none') },
        { value: ANOTHER, label: t('another') },
        ...union(compact([value]), known).map((place) => ({
          value: place,
          label: placeName(place),
        })),
      ]}
      onEdit={(chosen) => {
        if (chosen !== ANOTHER) return;
        change('');
        setTyping(true);
      }}
    />
  );
}
