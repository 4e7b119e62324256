import { dayOfMonth, type Day } from '@kesedar/core/calendar';
import { kurusText } from '@kesedar/core/form';
import { loanForm, loanProposals, type Loan, type LoanRepayment } from '@kesedar/core/loan';
import { useState } from 'react';
import { useSchemaForm } from '~/shared/form';
import { useToday } from '~/shared/lib';

/** The fields that are filled in, in this order, when another one changes. */
const FOLLOWERS: Record<string, (keyof ReturnType<typeof loanProposals>)[]> = {
  kind: ['kkdf', 'bsmv'],
  termMonths: ['alreadyPaid'],
  startDate: ['reminderDay', 'alreadyPaid'],
  reminderDay: ['alreadyPaid'],
};

function blankValues(today: Day) {
  const typed = { kind: 'personal', startDate: today, termMonths: '' } as const;
  return { ...typed, ...loanProposals(typed, today), name: '', principal: '', monthlyRate: '' };
}

const valuesOf = (loan: Loan) => ({
  ...loan,
  name: loan.name ?? '',
  principal: kurusText(loan.principal),
  termMonths: String(loan.termMonths),
  reminderDay: String(loan.reminderDay),
  alreadyPaid: '0',
});

/** An instalment day that was the start's own day still follows a corrected start. */
const settledFields = ({ reminderDay, startDate }: Loan) =>
  reminderDay === dayOfMonth(startDate) ? ['alreadyPaid'] : ['alreadyPaid', 'reminderDay'];

export function useLoanForm(edited: LoanRepayment | undefined) {
  const today = useToday();
  const form = useSchemaForm(loanForm(edited), edited ? valuesOf(edited.loan) : blankValues(today));
  const [typedIn] = useState(() => new Set(edited && settledFields(edited.loan)));

  /** Props for a field that leads or follows others. What the user typed is never overwritten. */
  const linked = (name: string) => ({
    name,
    onEdit() {
      typedIn.add(name);
      for (const follower of FOLLOWERS[name] ?? []) {
        if (!typedIn.has(follower))
          form.setValue(follower, loanProposals(form.getValues(), today)[follower]);
      }
    },
  });
  return { form, linked };
}
