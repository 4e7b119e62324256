import { clamp } from 'es-toolkit';
import type { Kurus } from '../money';
import type { Payment } from '../record';
import type { CutCalendar, Period } from './cut-calendar';
import { partAmount, partsOf, type Part, type PartTerms } from './parts';
import type { CardSpend } from './records';

export type BillingTerms = PartTerms &
  Pick<CardSpend, 'settledParts' | 'firstCut' | 'lastCut' | 'wholeCut' | 'takesOver'>;

/** What one spend puts on one statement. */
export interface Charge extends Part {
  period: Period;
  /** From 1. A spend split after its cut also has the whole charge and its reversal. */
  part: number | 'whole' | 'reversal';
  /** The share of a negative amount that comes off the statement before, as a payment does. */
  credit: Kurus;
}

export const principalOf = ({ amount, interest }: Part) => amount - interest;

const firstPeriod = (spend: BillingTerms, calendar: CutCalendar) =>
  spend.firstCut ? calendar.periodOfCut(spend.firstCut) : calendar.periodOf(spend.date);

/** The period that bills a part, counted from 1. */
export function partPeriod(spend: BillingTerms, part: number, calendar: CutCalendar): Period {
  const { lastCut } = spend;
  const first = firstPeriod(spend, calendar);
  const scheduled = first + part - 1;
  return lastCut ? clamp(calendar.periodOfCut(lastCut), first, scheduled) : scheduled;
}

/** How many statements after the usual one the first part comes: posted late, or deferred. */
export function periodsPutOff(spend: BillingTerms, calendar: CutCalendar) {
  const { date, wholeCut } = spend;
  const usual = wholeCut ? calendar.periodOfCut(wholeCut) + 1 : calendar.periodOf(date);
  return Math.max(0, partPeriod(spend, 1, calendar) - usual);
}

/** The cut that bills a spend the bank posted after the cut of its own date. */
export const movedToCut = (spend: BillingTerms, calendar: CutCalendar) =>
  periodsPutOff(spend, calendar) > 0 ? calendar.cutDate(partPeriod(spend, 1, calendar)) : undefined;

/** A billed amount that turns into parts comes off the statement that billed it. */
function conversionOf(spend: BillingTerms, calendar: CutCalendar): Charge[] {
  if (!spend.wholeCut && !spend.takesOver) return [];
  const { amount, date, wholeCut, takesOver } = spend;
  const period = wholeCut ? calendar.periodOfCut(wholeCut) + 1 : calendar.openOn(date);
  const credit = takesOver ?? amount;
  const reversal: Charge = { period, amount: -credit, interest: 0, part: 'reversal', credit };
  const whole: Charge = { period: period - 1, amount, interest: 0, part: 'whole', credit: 0 };
  return takesOver ? [reversal] : [whole, reversal];
}

/** Oldest first. Settled parts are charged nowhere, and a part billed early bears no interest. */
export function chargesOf(spend: BillingTerms, calendar: CutCalendar): Charge[] {
  const { amount, instalments, settledParts = 0 } = spend;
  const charges = conversionOf(spend, calendar);
  const first = firstPeriod(spend, calendar);
  const last =
    instalments > 1 && spend.lastCut
      ? partPeriod(spend, instalments, calendar)
      : first + instalments - 1;
  const credit = instalments === 1 && amount < 0 ? -amount : 0;
  // Nearly every spend divides evenly, and a ledger reads thousands.
  const own = spend.partAmounts || spend.monthlyRate ? partsOf(spend) : undefined;
  for (let part = settledParts + 1; part <= instalments; part += 1) {
    const due = own?.[part - 1];
    const principal = due ? principalOf(due) : partAmount(amount, instalments, part);
    const scheduled = first + part - 1;
    const interest = due && scheduled <= last ? due.interest : 0;
    const period = Math.min(scheduled, last);
    charges.push({ period, amount: principal + interest, interest, part, credit });
  }
  return charges;
}

/** The fields of a plan first met at this part in this period. The parts before it are settled. */
export const firstSeenAtPart = (part: number, period: Period, calendar: CutCalendar) => ({
  settledParts: part - 1,
  firstCut: calendar.cutDate(period - part + 1),
});

export type PaymentTerms = Pick<Payment, 'date' | 'listedCut' | 'fingerprint'>;

/**
 * The period whose statement lists a payment. One made on a cut date pays that statement and is
 * listed on the next, unless it was read from that statement itself.
 */
export function paymentPeriod(payment: PaymentTerms, calendar: CutCalendar): Period {
  if (payment.listedCut) return calendar.periodOfCut(payment.listedCut);
  const period = calendar.periodOf(payment.date);
  const isListed = payment.fingerprint !== undefined && calendar.printed(period);
  return payment.date === calendar.cutDate(period) && !isListed ? period + 1 : period;
}

/** The payment as that period's statement lists it, pinned only where its date says otherwise. */
export function listedIn<Terms extends PaymentTerms>(
  payment: Terms,
  period: Period,
  calendar: CutCalendar
): Terms {
  const byDate = { ...payment, listedCut: undefined };
  return paymentPeriod(byDate, calendar) === period
    ? byDate
    : { ...payment, listedCut: calendar.cutDate(period) };
}

export function periodTotals() {
  const totals = new Map<Period, { sum: Kurus }>();
  function add(period: Period, amount: Kurus) {
    const total = totals.get(period);
    if (total) total.sum += amount;
    else totals.set(period, { sum: amount });
  }
  const of = (period: Period) => totals.get(period)?.sum ?? 0;
  return { of, add, periods: () => [...totals.keys()] };
}
