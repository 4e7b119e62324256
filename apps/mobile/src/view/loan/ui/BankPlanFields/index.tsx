import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { DateField, NumberField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { TextLink } from '~/shared/ui';

/** Folded away until asked for, since most loans follow the formula. */
export function BankPlanFields() {
  const { t } = useTranslation('loans', { keyPrefix: 'form' });
  const { getValues } = useFormContext();
  const [open, setOpen] = useState(() =>
    getValues(['firstDueDate', 'bankInstalment']).some(Boolean)
  );
  if (!open)
    return (
      <TextLink
        chevron
        label={t('matchBank')}
        onPress={() => setOpen(true)}
        className="-my-2 self-start"
      />
    );
  return (
    <>
      <DateField
        name="firstDueDate"
        label={t('firstDueDate')}
        hint={t('firstDueHint')}
        placeholder={t('optional')}
      />
      <NumberField
        name="bankInstalment"
        label={t('bankInstalment')}
        hint={t('bankInstalmentHint')}
        placeholder={t('optional')}
        unit="TRY"
      />
    </>
  );
}
