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
    return (
      parts > 1 && (
        <TextLink label={t('underWay')} onPress={() => setAsked(true)} className="-my-2" />
      )
    );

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
      label={t(parts > 1 ? 'nowOn' : 'paidYet')}
      hint={parts > 1 ? t('nowOnHint') : undefined}
      options={options}
      onEdit={() => {
        setAsked(true);
        onEdit();
      }}
    />
  );
}
