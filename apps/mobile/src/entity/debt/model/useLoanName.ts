import type { LoanTerms } from '@kesedar/core/loan';
import { i18n, useTranslation } from '~/shared/i18n';

/** A loan left unnamed goes by its kind. */
export const loanName = ({ name, kind }: LoanTerms) => name || i18n.t(`loans:names.${kind}`);

/** The same, for a component that has to follow a change of language. */
export function useLoanName() {
  useTranslation('loans');
  return loanName;
}
