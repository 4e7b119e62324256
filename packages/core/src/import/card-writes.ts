// What a row writes: a new record, or the bank's word on the record that it repeats.
import type { Day } from '../calendar';
import {
  firstSeenAtPart,
  partAmount,
  partPeriod,
  type BillingTerms,
  type CardSpend,
  type CutCalendar,
} from '../card';
import { put, type Write } from '../record';
import type { judgeCardLines } from './card-lines';
import { isWholeOf, type BilledRow } from './card-rows';
import { aboutSameDay, confirmedBy, importedAs, type Line } from './lines';

interface CardDocument {
  cardId: string;
  batchId: string;
  calendar: CutCalendar;
  /** A statement's cut. Its debt counts every payment that it lists. */
  cutDate?: Day;
  /** A statement seen for the first time overrules earlier documents on when a spend is billed. */
  overrules?: boolean;
}

/** The terms under which the row's part falls in the row's period. */
function scheduled<Terms extends BillingTerms>(
  terms: Terms,
  { plan, part = 1, period }: BilledRow,
  calendar: CutCalendar
): Terms {
  const last = Math.min(part, terms.instalments);
  const from = plan?.from ?? last;
  const onTime = partPeriod(terms, from, calendar) === period;
  // A plan is pinned even so, or learning of an older cut's true date could shift all of it.
  if (onTime && terms.instalments === 1) return terms;
  const closedEarly = onTime && from < last && last === terms.instalments;
  const { firstCut } = firstSeenAtPart(closedEarly ? from : last, period, calendar);
  return { ...terms, firstCut, lastCut: closedEarly ? calendar.cutDate(period) : undefined };
}

function termsOf(row: BilledRow, calendar: CutCalendar) {
  const { from = 1, parts = 1 } = row.plan ?? {};
  const terms: BillingTerms = {
    date: row.date,
    amount: row.billed * parts,
    instalments: parts,
    settledParts: from - 1,
    firstCut: undefined,
  };
  return scheduled(terms, row, calendar);
}

/** A first part carries the remainder, so it takes that and a later one to give the true total. */
function trueTotal({ amount, instalments }: CardSpend, { billed, part = 1 }: BilledRow) {
  const gap = billed - partAmount(amount, instalments, part);
  const firstIsLarger = part === 1 ? gap * billed > 0 : gap * billed < 0;
  if (!firstIsLarger || Math.abs(gap) >= instalments) return amount;
  const total = amount + gap * (part === 1 ? 1 : instalments - 1);
  return partAmount(total, instalments, part) === billed ? total : amount;
}

/** A spend left on the wrong side of a printed cut would be owed twice, or not at all. */
function reconciled(spend: CardSpend, line: Line<BilledRow>, document: CardDocument): CardSpend {
  const { row, fingerprint } = line;
  const date = row.part === 1 || aboutSameDay(row, spend) ? row.date : spend.date;
  const confirmed = { ...spend, date, fingerprint: spend.fingerprint ?? fingerprint };
  if (spend.lastCut || spend.wholeCut || (spend.instalments > 1 && !row.part)) return confirmed;

  if (row.plan && row.plan.parts !== spend.instalments) {
    const correctedByUser = spend.fingerprint === fingerprint;
    if (correctedByUser) return spend;
    const terms = termsOf(row, document.calendar);
    return { ...confirmed, ...terms, ...(isWholeOf(row, spend) && { amount: spend.amount }) };
  }

  const amount = spend.importBatchId ? trueTotal(spend, row) : spend.amount;
  if (spend.fingerprint && !document.overrules) return { ...spend, amount };
  const settledParts =
    spend.settledParts && Math.min(spend.settledParts, (row.plan?.from ?? row.part ?? 1) - 1);
  return scheduled({ ...confirmed, amount, settledParts }, row, document.calendar);
}

export function rowWrites(
  line: ReturnType<typeof judgeCardLines>[number],
  document: CardDocument
): Write[] {
  const { row, fingerprint } = line;
  const { cardId, batchId, calendar, cutDate = row.date } = document;
  const paidOn = row.date < cutDate ? row.date : cutDate;

  if (!line.included) {
    const known = confirmedBy(line);
    if (!known) return [];
    if ('cardId' in known) return [put('CardSpend', reconciled(known, line, document))];
    return known.fingerprint ? [] : [put('Payment', { ...known, fingerprint, date: paidOn })];
  }

  const marks = importedAs(line, batchId);
  if (row.kind === 'payment') {
    const payment = { ...marks, amount: row.billed, date: paidOn };
    return [put('Payment', { ...payment, targetId: cardId, targetType: 'card' })];
  }
  const spend = { ...marks, ...termsOf(row, calendar), cardId, description: row.description };
  return [put('CardSpend', { ...spend, kind: row.kind === 'fee' ? 'fee' : undefined })];
}
