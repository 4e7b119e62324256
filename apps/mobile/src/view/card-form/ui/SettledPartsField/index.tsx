import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, useField } from '~/shared/form';
import { TextLink } from '~/shared/ui';

/** "Now on part k of N". It stays a link until it is asked for, or has something to say. */
export function SettledPartsField({ parts, onEdit }: { parts: number; onEdit: () => void }) {
  const { t } = useTranslation('cards', { keyPrefix: 'spend' });
  const { value } = useField('settledParts');
  const [asked, setAsked] = useState(false);
  if (!asked && value === '0')
    return <TextLink label={t('underWay')} onPress={() => setAsked(true)} className="-mt-2" />;

  const unpaid = range(parts).map((settled) =>
    parts > 1 ? t('part', { part: settled + 1, parts }) : t('notPaid')
  );
  const options = [...unpaid, t('allPaid')].map((label, settled) => ({
    value: String(settled),
    label,
  }));
  return (
    <ChoiceField
      name="settledParts"
      control="sheet"
      label={t('nowOn')}
      hint={t('nowOnHint')}
      options={options}
      onEdit={onEdit}
    />
  );
}
