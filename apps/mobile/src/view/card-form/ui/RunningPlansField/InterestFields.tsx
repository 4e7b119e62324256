import { FINANCED_KINDS } from '@kesedar/core/card';
import { NumberField, useField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { FoldedChoice } from '../FoldedChoice';

/** What a running plan that bears interest is, and the principal that it began with. */
export function InterestFields({ row }: { row: string }) {
  const { t } = useTranslation('cards');
  const financed = useField(`${row}.financed`);
  const principal = useField(`${row}.principal`);
  return (
    <>
      <FoldedChoice
        name={`${row}.financed`}
        question={t('running.withInterest')}
        label={t('spend.kind')}
        noneLabel={t('running.interestFree')}
        options={FINANCED_KINDS.map((value) => ({ value, label: t(`running.financed.${value}`) }))}
        onEdit={(kind) => !kind && principal.change('')}
      />
      {financed.value !== '' && (
        <NumberField
          name={`${row}.principal`}
          label={t('spend.principal')}
          hint={t('spend.principalHint')}
          unit="TRY"
        />
      )}
    </>
  );
}
