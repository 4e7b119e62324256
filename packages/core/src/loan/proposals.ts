import { range } from 'es-toolkit';
import type { z } from 'zod';
import { dayOfMonth, type Day } from '../calendar';
import { kurusText, type Proposals } from '../form';
import { INTEREST_TAXES, ruleOn } from '../regulation';
import { loanTermsForm, type loanForm } from './forms';
import type { Loan } from './records';
import { instalmentDate } from './schedule';

type Values = z.input<ReturnType<typeof loanForm>>;

const datesForm = loanTermsForm.pick({ startDate: true, reminderDay: true, termMonths: true });

export const loanFormValues = (loan: Loan | undefined, today: Day): Values => ({
  kind: loan?.kind ?? 'personal',
  name: loan?.name ?? '',
  principal: kurusText(loan?.principal),
  monthlyRate: loan?.monthlyRate ?? '',
  termMonths: String(loan?.termMonths ?? ''),
  startDate: loan?.startDate ?? today,
  reminderDay: String(loan?.reminderDay ?? ''),
  kkdf: loan?.kkdf ?? '',
  bsmv: loan?.bsmv ?? '',
  alreadyPaid: '0',
});

function countPastInstalments(values: Values, today: Day) {
  const dates = datesForm.safeParse(values).data;
  return dates
    ? range(dates.termMonths).filter((index) => instalmentDate(dates, index + 1) < today).length
    : 0;
}

export function loanProposals(today: Day): Proposals<Values> {
  const taxes = ({ kind }: Values) =>
    kind === 'housing' ? { kkdf: '0', bsmv: '0' } : ruleOn(INTEREST_TAXES, today);
  return {
    kkdf: { from: ['kind'], value: (values) => taxes(values).kkdf },
    bsmv: { from: ['kind'], value: (values) => taxes(values).bsmv },
    reminderDay: {
      from: ['startDate'],
      value: ({ startDate }) => String(dayOfMonth(startDate || today)),
    },
    // A saved loan's payments are records of their own.
    alreadyPaid: { from: [], value: (values) => String(countPastInstalments(values, today)) },
  };
}
