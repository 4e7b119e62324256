import { loanForm, loanFormValues, loanProposals, type LoanRepayment } from '@kesedar/core/loan';
import { useProposals, useSchemaForm } from '~/shared/form';
import { useToday } from '~/shared/lib';

export function useLoanForm(edited: LoanRepayment | undefined) {
  const today = useToday();
  const form = useSchemaForm(loanForm(edited), loanFormValues(edited?.loan, today));
  return { form, ...useProposals(form, loanProposals(today), { editing: edited !== undefined }) };
}
