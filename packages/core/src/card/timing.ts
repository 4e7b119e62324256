// Which statements an entered spend reaches, and which of its parts were paid before tracking.
import { clamp } from 'es-toolkit';
import { addDays, daysBetween, type Day } from '../calendar';
import { workingDayFrom } from '../regulation';
import { partPeriod, periodsPutOff, type BillingTerms } from './billing';
import type { CutCalendar, Period } from './cut-calendar';
import type { CardLedger } from './ledger';
import type { CardSpend } from './records';

/** A purchase this close to its cut may miss it without having been deferred. */
const POSTING_DAYS = 5;

export interface Timing {
  date: Day;
  /** The part that the last statement billed. It places the plan whatever its date. */
  lastPart?: number;
  deferral: number;
  /** What became of the parts that fell due before the card was added. */
  earlier: 'paid' | 'owed';
}

/** The first statement that was copied in, or could still be paid in time, when the card was added. */
function firstTrackedPeriod({ card, calendar }: CardLedger): Period {
  const closed = calendar.openOn(card.addedOn) - 1;
  const isTracked =
    calendar.printed(closed) ?? workingDayFrom(calendar.dueDate(closed)) >= card.addedOn;
  return isTracked ? closed : closed + 1;
}

/** A debt copied on its own cut date cannot hold what is bought later that day. */
function periodOfPurchase({ card, calendar, today }: CardLedger, date: Day): Period {
  const period = calendar.periodOf(date);
  const isAfterCut =
    calendar.printed(period)?.cutDate === date && (date === today || date === card.addedOn);
  return isAfterCut ? period + 1 : period;
}

/** How many of the parts fell due before the card was added. */
const partsBeforeTracking = (ledger: CardLedger, first: Period, instalments: number) =>
  clamp(firstTrackedPeriod(ledger) - first, 0, instalments);

export const predatesTracking = (spend: BillingTerms, ledger: CardLedger) =>
  Boolean(spend.settledParts) || partPeriod(spend, 1, ledger.calendar) < firstTrackedPeriod(ledger);

/** A plan whose `part` is on this period's statement. An unknown date is the earliest it can be. */
export function runningAt(part: number, period: Period, calendar: CutCalendar, date?: Day) {
  const firstCut = calendar.cutDate(period - part + 1);
  const earliest = addDays(calendar.cutDate(period - part), 1);
  return { firstCut, date: date && date <= firstCut ? date : earliest };
}

/** For a plan copied in without its date, the month of its first statement: all that is known. */
export function undatedSince({ date, firstCut, importBatchId }: CardSpend, calendar: CutCalendar) {
  if (!firstCut || importBatchId) return undefined;
  const period = calendar.periodOfCut(firstCut);
  return date === runningAt(1, period, calendar).date ? calendar.monthOf(period) : undefined;
}

/**
 * A part on the closed statement is owed, unless that statement is past its last day and nothing
 * shows it: neither the bank's printed debt nor a payment beyond the records.
 */
export function firstOwedPeriod({ closedStatement, today }: CardLedger): Period {
  const { period, printed, payBy, unpaid } = closedStatement;
  return printed || today <= payBy || unpaid < 0 ? period : period + 1;
}

export function timingOf(spend: CardSpend, { calendar, closedStatement }: CardLedger): Timing {
  const { date, instalments, settledParts = 0, firstCut, wholeCut, takesOver } = spend;
  const putOff = periodsPutOff(spend, calendar);
  const postedLate =
    putOff === 1 &&
    !wholeCut &&
    daysBetween(date, calendar.cutDate(calendar.periodOf(date))) < POSTING_DAYS;
  const part = closedStatement.period - partPeriod(spend, 1, calendar) + 1;
  const wasMetRunning = firstCut && (settledParts > 0 || !(putOff || wholeCut || takesOver));
  return {
    date,
    lastPart:
      wasMetRunning && instalments > 1 && part >= Math.max(1, settledParts) && part <= instalments
        ? part
        : undefined,
    deferral: postedLate ? 0 : putOff,
    earlier: settledParts > 0 ? 'paid' : 'owed',
  };
}

type Placed = Pick<CardSpend, 'date' | 'firstCut' | 'settledParts'>;
type Entry = Timing & Pick<CardSpend, 'instalments' | 'kind'>;

/** An edit leaves tracked whatever statements were tracked, so that no billed part is lost. */
function placedByPart(part: number, date: Day, ledger: CardLedger, edited?: CardSpend): Placed {
  const {
    calendar,
    closedStatement: { period },
  } = ledger;
  const trackedFrom =
    edited && partPeriod(edited, 1, calendar) <= period
      ? partPeriod(edited, 1, calendar) + (edited.settledParts ?? 0)
      : firstOwedPeriod(ledger);
  const settledParts = clamp(part - 1 + trackedFrom - period, 0, part);
  return { ...runningAt(part, period, calendar, date), settledParts };
}

function firstPeriodOf({ date, kind, deferral }: Entry, ledger: CardLedger, wholeCut?: Day) {
  const { calendar } = ledger;
  if (wholeCut) return calendar.periodOfCut(wholeCut) + 1 + deferral;
  return (
    (kind === 'restructuring' ? calendar.openOn(date) : periodOfPurchase(ledger, date)) + deferral
  );
}

/** The stored fields that put a spend on its statements. What an edit leaves alone stays. */
export function placeSpend(entry: Entry, ledger: CardLedger, edited?: CardSpend): Placed {
  const { calendar } = ledger;
  const { date, lastPart, deferral, earlier, instalments } = entry;
  if (lastPart) return placedByPart(lastPart, date, ledger, edited);

  const saved = edited && timingOf(edited, ledger);
  const kept = saved?.date === date && saved.deferral === deferral && !saved.lastPart && edited;
  const first = kept
    ? partPeriod(kept, 1, calendar)
    : firstPeriodOf(entry, ledger, edited?.wholeCut);
  const isPinned = edited?.wholeCut ?? first !== calendar.periodOf(date);
  const before = (kept && kept.settledParts) || partsBeforeTracking(ledger, first, instalments);
  return {
    date,
    firstCut: kept ? kept.firstCut : isPinned ? calendar.cutDate(first) : undefined,
    settledParts: earlier === 'paid' ? Math.min(before, instalments) : 0,
  };
}
