import { isLending, type SpendValues } from '@kesedar/core/card';
import { range, union } from 'es-toolkit';
import { useState } from 'react';
import { ChoiceField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { TextLink } from '~/shared/ui';
import { PricingFields } from '../PricingFields';

const LONGEST_DEFERRAL = 12;

interface PlanTermsProps {
  values: SpendValues;
  parts: number;
  unit: string;
}

/** Interest and a deferred first part, folded away on a plain purchase. */
export function PlanTermsFields({ values, ...pricing }: PlanTermsProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'spend' });
  const [unfolded, setUnfolded] = useState(values.pricing !== 'none' || values.deferral !== '0');
  if (!unfolded && !isLending(values.kind)) {
    return (
      values.kind === 'purchase' && (
        <TextLink label={t('terms')} onPress={() => setUnfolded(true)} className="-my-2" />
      )
    );
  }
  const options = union(range(LONGEST_DEFERRAL + 1), [Number(values.deferral)]).map((count) => ({
    value: String(count),
    label: count ? t('deferredBy', { count }) : t('notDeferred'),
  }));
  return (
    <>
      <PricingFields {...pricing} />
      {!values.lastPart && (
        <ChoiceField name="deferral" control="sheet" label={t('deferral')} options={options} />
      )}
    </>
  );
}
