import { range } from 'es-toolkit';
import { dayOfMonth, type Day } from '../calendar';
import { INTEREST_TAXES, ruleOn } from '../regulation';
import { loanTermsForm } from './forms';
import type { LoanKind } from './records';
import { instalmentDate } from './schedule';

const datesForm = loanTermsForm.pick({ startDate: true, reminderDay: true, termMonths: true });

interface Typed {
  kind: LoanKind;
  startDate: string;
  termMonths: string;
  reminderDay?: string;
}

/** What the loan form fills in by itself, from what has been typed so far. */
export function loanProposals(typed: Typed, today: Day) {
  const { kkdf, bsmv } =
    typed.kind === 'housing' ? { kkdf: '0', bsmv: '0' } : ruleOn(INTEREST_TAXES, today);
  const reminderDay = String(dayOfMonth(typed.startDate || today));
  const dates = datesForm.safeParse({ reminderDay, ...typed }).data;
  const past = dates
    ? range(dates.termMonths).filter((index) => instalmentDate(dates, index + 1) < today)
    : [];
  return { kkdf, bsmv, reminderDay, alreadyPaid: String(past.length) };
}
