import { clamp } from 'es-toolkit';
import type { Day } from '../calendar';
import type { Kurus } from '../money';
import type { CutCalendar, Period } from './cut-calendar';
import type { CardSpend } from './records';

export type BillingTerms = Pick<
  CardSpend,
  'amount' | 'date' | 'instalments' | 'settledParts' | 'firstCut' | 'lastCut' | 'wholeCut'
>;

/** What one spend puts on one statement. */
export interface Charge {
  period: Period;
  amount: Kurus;
  /** From 1. A spend split after its cut also has the whole charge and its reversal. */
  part: number | 'whole' | 'reversal';
}

/** Each part is cut down to the kuruş, and the first takes the remainder. */
export function partAmount(amount: Kurus, instalments: number, part: number): Kurus {
  const remainder = amount % instalments;
  return (amount - remainder) / instalments + (part === 1 ? remainder : 0);
}

/** The period that bills a part, counted from 1. */
export function partPeriod(spend: BillingTerms, part: number, calendar: CutCalendar): Period {
  const { date, firstCut, lastCut } = spend;
  const first = firstCut ? calendar.periodOfCut(firstCut) : calendar.periodOf(date);
  const scheduled = first + part - 1;
  return lastCut ? clamp(calendar.periodOfCut(lastCut), first, scheduled) : scheduled;
}

/** The cut that bills a spend the bank posted after the cut of its own date. */
export function movedToCut(spend: BillingTerms, calendar: CutCalendar) {
  const first = partPeriod(spend, 1, calendar);
  return first > calendar.periodOf(spend.date) && !spend.wholeCut
    ? calendar.cutDate(first)
    : undefined;
}

/** Oldest first. Settled parts are charged nowhere. */
export function chargesOf(spend: BillingTerms, calendar: CutCalendar): Charge[] {
  const { amount, instalments, settledParts = 0, wholeCut } = spend;
  const charges: Charge[] = [];
  if (wholeCut) {
    charges.push(
      { period: calendar.periodOfCut(wholeCut), amount, part: 'whole' },
      { period: partPeriod(spend, 1, calendar), amount: -amount, part: 'reversal' }
    );
  }
  for (let part = settledParts + 1; part <= instalments; part += 1) {
    const period = partPeriod(spend, part, calendar);
    charges.push({ period, amount: partAmount(amount, instalments, part), part });
  }
  return charges;
}

/** The fields of a plan first met at this part in this period. The parts before it are settled. */
export const firstSeenAtPart = (part: number, period: Period, calendar: CutCalendar) => ({
  settledParts: part - 1,
  firstCut: calendar.cutDate(period - part + 1),
});

/** A payment on the cut date pays that statement, unless the bank's printed debt counts it. */
export function paymentPeriod(date: Day, calendar: CutCalendar): Period {
  const period = calendar.periodOf(date);
  return date === calendar.cutDate(period) && !calendar.printed(period) ? period + 1 : period;
}

export function periodTotals() {
  const totals = new Map<Period, Kurus>();
  const of = (period: Period) => totals.get(period) ?? 0;
  const add = (period: Period, amount: Kurus) => totals.set(period, of(period) + amount);
  return { of, add, periods: () => [...totals.keys()] };
}
