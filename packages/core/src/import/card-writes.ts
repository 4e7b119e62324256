// What a row writes: a new record, or the bank's word on the record that it repeats.
import type { Day } from '../calendar';
import {
  firstSeenAtPart,
  listedIn,
  partPeriod,
  type BillingTerms,
  type CardSpend,
  type CutCalendar,
  type ForeignCurrency,
  type PaymentTerms,
} from '../card';
import { put, remove, type Write } from '../record';
import type { CardLine } from './card-lines';
import { isWholeOf, type BilledRow } from './card-rows';
import { aboutSameDay, confirmedBy, type importMarker } from './lines';
import { amountsOfNew, withPartAmount } from './plan-amounts';

export interface CardDocument {
  cardId: string;
  /** Absent for lira. */
  currency?: ForeignCurrency;
  marksOf: ReturnType<typeof importMarker>;
  /** The purchases given back whole, whose price must stay that of their refunds. */
  refunded?: ReadonlySet<string>;
  calendar: CutCalendar;
  /** A statement's cut. Its debt counts every payment that it lists. */
  cutDate?: Day;
  /** A statement seen for the first time overrules other documents on what a spend bills. */
  overrules?: boolean;
  /** A later statement was imported, which has the last word on when a plan's parts fall. */
  isOutdated?: boolean;
}

/** The terms under which the row's part falls in the row's period. */
function scheduled<Terms extends BillingTerms>(
  terms: Terms,
  { plan, part = 1, period }: BilledRow,
  calendar: CutCalendar
): Terms {
  const last = Math.min(plan?.to ?? part, terms.instalments);
  const from = plan?.from ?? last;
  const onTime = partPeriod(terms, from, calendar) === period;
  // A plan is pinned even so, or learning of an older cut's true date could shift all of it.
  if (onTime && terms.instalments === 1) return terms;
  const closedEarly = from < last && last === terms.instalments;
  const { firstCut } = firstSeenAtPart(closedEarly ? from : last, period, calendar);
  return { ...terms, firstCut, lastCut: closedEarly ? calendar.cutDate(period) : undefined };
}

function termsOf(row: BilledRow, calendar: CutCalendar) {
  const { from = 1, parts = 1 } = row.plan ?? {};
  const terms: BillingTerms = {
    date: row.date,
    ...amountsOfNew(row, parts),
    instalments: parts,
    settledParts: from - 1,
    monthlyRate: undefined,
    firstCut: undefined,
    lastCut: undefined,
  };
  return scheduled(terms, row, calendar);
}

/** A spend left on the wrong side of a printed cut would be owed twice, or not at all. */
function reconciled(spend: CardSpend, line: CardLine, document: CardDocument): CardSpend {
  const { row, fingerprint } = line;
  const { calendar, overrules, isOutdated, cutDate } = document;
  const date = row.part === 1 || aboutSameDay(row, spend) ? row.date : spend.date;
  const confirmed = { ...spend, date, fingerprint: spend.fingerprint ?? fingerprint };
  const hasEnded = spend.lastCut && row.period <= calendar.periodOfCut(spend.lastCut);
  if (
    hasEnded ||
    document.refunded?.has(spend.id) ||
    spend.wholeCut ||
    (spend.instalments > 1 && !row.part)
  )
    return confirmed;

  const isReadAgain = spend.fingerprint === fingerprint;
  if (row.plan && row.plan.parts !== spend.instalments) {
    if (isReadAgain) return spend;
    const terms = termsOf(row, calendar);
    return { ...confirmed, ...terms, ...(isWholeOf(row, spend) && { amount: spend.amount }) };
  }

  // The same document again must not take back what the user corrected the first time.
  if (spend.fingerprint && !overrules)
    return cutDate || isReadAgain ? spend : withPartAmount(spend, row, calendar);

  const from = row.part ?? 1;
  const { settledParts } = spend;
  const priced = withPartAmount(confirmed, row, calendar);
  const isPinned = spend.fingerprint && row.plan && (isOutdated || from <= (settledParts ?? 0));
  if (isPinned && partPeriod(spend, from, calendar) !== row.period) return priced;
  const itemised = { ...priced, settledParts: settledParts && Math.min(settledParts, from - 1) };
  return scheduled(itemised, row, calendar);
}

function asListed<Paid extends PaymentTerms>(paid: Paid, row: BilledRow, document: CardDocument) {
  const { calendar, cutDate } = document;
  if (!cutDate) return { ...paid, date: row.date };
  return listedIn({ ...paid, date: row.date < cutDate ? row.date : cutDate }, row.period, calendar);
}

function confirmation(line: CardLine, document: CardDocument): Write[] {
  const { row, fingerprint } = line;
  const known = confirmedBy(line);
  if (!known) return [];
  if ('closes' in known)
    return [put('CardSpend', { ...known.closes, lastCut: document.calendar.cutDate(row.period) })];
  if ('cardId' in known) return [put('CardSpend', reconciled(known, line, document))];
  if (known.fingerprint && !document.overrules) return [];
  return [put('Payment', asListed({ fingerprint, ...known }, row, document))];
}

export function rowWrites(line: CardLine, document: CardDocument): Write[] {
  if (!line.included) return confirmation(line, document);
  const { row, replaces } = line;
  const { cardId, currency, calendar } = document;
  const spent = replaces && 'cardId' in replaces ? replaces : undefined;
  const paid = replaces && 'targetId' in replaces ? replaces : undefined;

  if (row.kind === 'payment') {
    const payment = { ...(paid ?? document.marksOf(line)), amount: -row.billed, date: row.date };
    return [
      put('Payment', {
        ...asListed(payment, row, document),
        currency,
        targetId: cardId,
        targetType: 'card',
      }),
      ...(spent ? [remove('CardSpend', spent.id)] : []),
    ];
  }
  const fields = {
    ...(spent ?? document.marksOf(line)),
    ...termsOf(row, calendar),
    cardId,
    currency,
    description: row.description,
    kind: row.kind === 'fee' ? row.kind : undefined,
  };
  // Earlier statements may have itemised parts before this row's.
  const settledParts = Math.min(fields.settledParts ?? 0, spent ? (spent.settledParts ?? 0) : 99);
  return [
    put('CardSpend', { ...fields, settledParts }),
    ...(paid ? [remove('Payment', paid.id)] : []),
  ];
}
