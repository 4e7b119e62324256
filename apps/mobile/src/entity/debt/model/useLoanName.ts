import type { Loan } from '@kesedar/core/loan';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** A loan left unnamed goes by its kind. */
export function useLoanName() {
  const { t } = useTranslation('loans');
  return useCallback(({ name, kind }: Loan) => name || t(`names.${kind}`), [t]);
}
