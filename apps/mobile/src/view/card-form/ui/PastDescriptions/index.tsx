import { pastDescriptions, suggestDescriptions } from '@kesedar/core/recent';
import { useState } from 'react';
import { View } from 'react-native';
import { useRecords } from '~/shared/db';
import { useField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { Chips } from '~/shared/ui';

/** Chips under the description, which narrow as it is typed. */
export function PastDescriptions() {
  const { t } = useTranslation('everyday');
  const spends = useRecords('CardSpend');
  // Read once, so that saving does not wait for them to be ranked again.
  const [past] = useState(() => pastDescriptions(spends));
  const { value, change } = useField('description');
  const options = suggestDescriptions(past, value).map((label) => ({ label, value: label }));
  if (options.length === 0) return null;
  return (
    <View className="-mb-1 -mt-3">
      <Chips
        layout="scroll"
        label={t('suggestions')}
        options={options}
        value={value}
        onChange={change}
      />
    </View>
  );
}
