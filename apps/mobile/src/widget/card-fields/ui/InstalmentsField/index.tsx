import { MAX_CARD_INSTALMENTS } from '@kesedar/core/card';
import { useState } from 'react';
import { FieldFrame, NumberField, useField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { Chips } from '~/shared/ui';

const USUAL_COUNTS = ['2', '3', '6', '9'];
const OTHER = 'other';

export function InstalmentsField({ counts = USUAL_COUNTS }: { counts?: readonly string[] }) {
  const { t } = useTranslation('cards', { keyPrefix: 'spend' });
  const { value, error, change } = useField('instalments');
  const [askedForOther, setAskedForOther] = useState(false);
  const typing = askedForOther || !counts.includes(value);
  const options = [
    ...counts.map((count) => ({ value: count, label: count === '1' ? t('single') : count })),
    { value: OTHER, label: t('other') },
  ];

  function choose(choice: string) {
    setAskedForOther(choice === OTHER);
    if (choice !== OTHER) change(choice);
    else if (!typing) change('');
  }

  return (
    <>
      <FieldFrame label={t('instalments')} error={typing ? undefined : error}>
        <Chips
          label={t('instalments')}
          options={options}
          value={typing ? OTHER : value}
          onChange={choose}
        />
      </FieldFrame>
      {typing && (
        <NumberField
          whole
          name="instalments"
          label={t('count')}
          placeholder={`2–${MAX_CARD_INSTALMENTS}`}
          autoFocus={askedForOther}
        />
      )}
    </>
  );
}
