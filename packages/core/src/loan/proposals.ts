import { range } from 'es-toolkit';
import type { z } from 'zod';
import { dayOfMonth, type Day } from '../calendar';
import { kurusText, type Proposals } from '../form';
import { instalmentDate, storedFirstDate } from './dates';
import { chosenFirstDate, loanFields } from './forms';
import type { Loan } from './records';
import { usualTaxes } from './taxes';

type Values = z.input<typeof loanFields>;

const datesForm = loanFields.pick({
  startDate: true,
  firstDueDate: true,
  reminderDay: true,
  termMonths: true,
});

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
  firstDueDate: (loan && chosenFirstDate(loan)) ?? '',
  bankInstalment: kurusText(loan?.bankInstalment),
  alreadyPaid: '0',
});

function countPastInstalments(values: Values, today: Day) {
  const typed = datesForm.safeParse(values).data;
  if (!typed) return 0;
  const dates = { ...typed, firstDueDate: storedFirstDate(typed) };
  return range(dates.termMonths).filter((index) => instalmentDate(dates, index + 1) < today).length;
}

export function loanProposals(today: Day): Proposals<Values> {
  const taxes = ({ kind, startDate }: Values) => usualTaxes(kind, startDate || today);
  return {
    kkdf: { from: ['kind', 'startDate'], value: (values) => taxes(values).kkdf },
    bsmv: { from: ['kind', 'startDate'], value: (values) => taxes(values).bsmv },
    reminderDay: {
      from: ['startDate', 'firstDueDate'],
      value: ({ startDate, firstDueDate }) =>
        String(dayOfMonth(firstDueDate || startDate || today)),
    },
    // A saved loan's payments are records of their own.
    alreadyPaid: { from: [], value: (values) => String(countPastInstalments(values, today)) },
  };
}
