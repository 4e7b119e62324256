// Which of a document's rows the card already has.
import { range, sortBy } from 'es-toolkit';
import type { Day } from '../calendar';
import {
  billingOf,
  chargesOf,
  partPeriod,
  partsOf,
  paymentPeriod,
  principalOf,
  type CardAccount,
  type CardSpend,
  type CutCalendar,
  type Period,
} from '../card';
import type { Payment } from '../record';
import { isRoughlySamePart, isSamePart, isWholeOf, type BilledRow } from './card-rows';
import { merchantOf } from './fingerprint';
import {
  aboutSameDay,
  byFingerprint,
  indexBy,
  indexByDay,
  judgeLines,
  type JudgedLine,
  type Line,
  type Matcher,
} from './lines';
import { billsRestOf, namesClosing } from './plan-endings';

/** The rest of a plan, billed in one row. */
interface Closing {
  closes: CardSpend;
  date: Day;
  description: string;
  fingerprint?: undefined;
}

type Known = CardSpend | Payment | Closing;
export type CardLine = JudgedLine<BilledRow, Known>;
type Fits = (row: BilledRow, spend: CardSpend) => boolean;

/** A plan's principal rises by its monthly rate, and several statements may be missing. */
const MOST_GROWTH = 1.5;
const MOST_DRIFT = 0.15;
const MOST_MONTHS_DEFERRED = 3;

/** The part as recorded. A bank may list its principal alone, and the interest in other rows. */
function expectedPart({ part = 1, billed }: BilledRow, spend: CardSpend) {
  const due = partsOf(spend)[part - 1] ?? { amount: 0, interest: 0 };
  const principal = principalOf(due);
  return Math.abs(principal - billed) < Math.abs(due.amount - billed) ? principal : due.amount;
}

const gapTo = (row: BilledRow, spend: CardSpend) => Math.abs(expectedPart(row, spend) - row.billed);

const hasItsCount: Fits = ({ billed, part, parts }, { amount, instalments }) =>
  part !== undefined &&
  instalments >= Math.max(2, part) &&
  instalments === (parts ?? instalments) &&
  amount * billed > 0;
const isPartOf: Fits = (row, spend) =>
  hasItsCount(row, spend) && isSamePart(expectedPart(row, spend), row.billed, spend.instalments);
const isRoughlyPartOf: Fits = (row, spend) =>
  hasItsCount(row, spend) &&
  isRoughlySamePart(expectedPart(row, spend), row.billed, spend.instalments);
const isOtherPartOf: Fits = (row, spend) =>
  hasItsCount(row, spend) && row.part !== (spend.settledParts ?? 0) + 1;
const sameDay: Fits = (row, spend) => row.date === spend.date;
const isTyped: Fits = (_, spend) => !spend.importBatchId;
const isConfirmed: Fits = (_, spend) => spend.fingerprint !== undefined;

function scheduleRules(calendar: CutCalendar) {
  const monthsLate = ({ part = 1, period }: BilledRow, spend: CardSpend) =>
    period - partPeriod(spend, part, calendar);
  const isDue: Fits = (row, spend) => monthsLate(row, spend) === 0;
  // Some banks date a later part by its billing, and a plan typed in midway has no true date.
  const onSchedule: Fits = (row, spend) =>
    ((row.part ?? 1) > 1 || !spend.importBatchId || Boolean(spend.settledParts)) &&
    isDue(row, spend);
  const firstSeenIn = (spend: CardSpend) =>
    partPeriod(spend, (spend.settledParts ?? 0) + 1, calendar);
  const inAnotherPeriod: Fits = (row, spend) => row.period !== firstSeenIn(spend);
  // Once a later statement has shown a deferral, the parts before it look early.
  const hasLaterStatement = (period: Period) =>
    range(1, MOST_MONTHS_DEFERRED + 2).some((ahead) => calendar.printed(period + ahead));
  const isDeferred: Fits = (row, spend) =>
    (row.part ?? 1) > Math.max(1, spend.settledParts ?? 0) &&
    (monthsLate(row, spend) > 0 ? isOtherPartOf(row, spend) : hasLaterStatement(row.period)) &&
    Math.abs(monthsLate(row, spend)) <= MOST_MONTHS_DEFERRED;
  const typedAMonthOff: Fits = (row, spend) =>
    (row.part ?? 1) > 1 && !spend.fingerprint && Math.abs(monthsLate(row, spend)) === 1;
  // A later part keeps the purchase's date, so the date alone cannot tell it from an earlier one.
  const notAnotherPart: Fits = ({ part, parts, period }, spend) =>
    !part ||
    !spend.fingerprint ||
    partPeriod(spend, 1, calendar) === (parts ? period - part + 1 : period);
  const isThisPartAlone: Fits = (row, spend) =>
    spend.instalments === 1 && partPeriod(spend, 1, calendar) === row.period;
  const isUnmarkedPart: Fits = ({ part, billed, period }, spend) =>
    !part &&
    isSamePart(spend.amount / spend.instalments, billed, spend.instalments) &&
    chargesOf(spend, calendar).some((charge) => charge.period === period);
  return {
    ...{ isDue, onSchedule, inAnotherPeriod, isDeferred, typedAMonthOff },
    ...{ notAnotherPart, isThisPartAlone, isUnmarkedPart },
  };
}

function cardMatchers(
  rows: readonly BilledRow[],
  { card, spends, payments }: CardAccount,
  calendar: CutCalendar
): Matcher<BilledRow, Known>[] {
  const firstPeriod = rows.reduce((first, { period }) => Math.min(first, period), Infinity);
  const firstDay = rows.reduce((first, { date }) => (date < first ? date : first), '9999');
  const plans = spends.filter(
    (spend) =>
      spend.instalments > 1 &&
      (spend.date >= firstDay ||
        partPeriod(spend, spend.instalments, calendar) >= firstPeriod - MOST_MONTHS_DEFERRED)
  );
  const plansAt = indexBy(plans, ({ description }) => merchantOf(description));
  // The refund that returns a plan holds its price, where the bank prints the parts it gives back.
  const { chargesOf: billedFor } = billingOf(spends, calendar);
  const returns = spends.filter(({ refundOf, instalments }) => refundOf && instalments === 1);
  const returnsOf = indexByDay(returns, (refund) => billedFor(refund)[0]?.amount ?? 0);
  const spendsOf = indexByDay(spends, ({ amount }) => amount);
  const spendsNear = indexByDay(spends, () => '');
  const paymentsOf = indexByDay(payments, ({ amount }) => -amount);

  const anyPlan = (row: BilledRow) => (row.part ? plans : []);
  const sameMerchant = (row: BilledRow) => plansAt(row.merchant);
  const sameAmount = (row: BilledRow) => [
    ...spendsOf(row, row.billed),
    ...returnsOf(row, row.billed),
  ];
  const sameTotal = (row: BilledRow) =>
    row.plan ? spendsNear(row, '').filter((spend) => isWholeOf(row, spend)) : sameAmount(row);
  const among =
    (candidatesOf: (row: BilledRow) => readonly CardSpend[], ...conditions: Fits[]) =>
    ({ row }: Line<BilledRow>) => {
      const fitting = (row.kind === 'payment' ? [] : candidatesOf(row)).filter((spend) =>
        conditions.every((fits) => fits(row, spend))
      );
      return sortBy(fitting, [(spend) => gapTo(row, spend)]);
    };

  const closings = plans.map((closes): Closing => ({
    closes,
    date: closes.date,
    description: closes.description,
  }));
  const partRows = rows.filter(({ part }) => part);
  const unlisted = closings.filter(({ closes }) => !partRows.some((row) => isPartOf(row, closes)));
  const closedBy = (row: BilledRow, candidates: Closing[]) =>
    candidates.filter(({ closes }) => billsRestOf(row, closes, calendar));

  // What was paid before the card was added has a guessed date.
  const openingPayments = payments.filter((paid) => !paid.fingerprint && paid.date <= card.addedOn);
  const paidAtOpening = ({ row }: Line<BilledRow>) =>
    openingPayments.filter(
      (paid) =>
        row.kind === 'payment' &&
        paid.amount === -row.billed &&
        paymentPeriod(paid, calendar) === paymentPeriod({ date: row.date }, calendar)
    );

  const is = scheduleRules(calendar);
  const notFarAbove: Fits = (row, spend) => row.billed / expectedPart(row, spend) <= MOST_GROWTH;
  const isNear: Fits = (row, spend) => gapTo(row, spend) <= Math.abs(row.billed) * MOST_DRIFT;
  return [
    ['recorded', among(sameMerchant, isPartOf, sameDay, is.isDue)],
    ['recorded', byFingerprint([...spends, ...payments])],
    ['recorded', among(sameMerchant, isPartOf, is.onSchedule)],
    ['recorded', among(sameMerchant, isPartOf, sameDay, is.inAnotherPeriod)],
    ['recorded', among(anyPlan, isTyped, isConfirmed, isPartOf, is.onSchedule)],
    ['recorded', ({ row }) => (namesClosing(row) ? closedBy(row, closings) : [])],
    ['recorded', among(sameMerchant, isOtherPartOf, sameDay, is.inAnotherPeriod, notFarAbove)],
    ['recorded', among(sameMerchant, isOtherPartOf, is.onSchedule, isNear)],
    ['probable', among(anyPlan, isPartOf, is.onSchedule)],
    ['probable', among(sameTotal, is.notAnotherPart)],
    ['probable', among(anyPlan, isPartOf, aboutSameDay, isTyped)],
    ['probable', among(anyPlan, isPartOf, sameDay, is.inAnotherPeriod)],
    ['probable', among(anyPlan, isTyped, isRoughlyPartOf, is.onSchedule)],
    // A typed plan keeps the user's name for it, so its merchant cannot vouch for an unequal part.
    ['probable', among(anyPlan, isTyped, isConfirmed, hasItsCount, sameDay, is.isDue, isNear)],
    ['probable', among(anyPlan, isPartOf, is.typedAMonthOff)],
    ['probable', among(anyPlan, isPartOf, is.isDeferred)],
    ['probable', among(sameAmount, is.isThisPartAlone)],
    ['probable', among(sameMerchant, is.isUnmarkedPart)],
    ['probable', ({ row }) => closedBy(row, unlisted)],
    ['probable', ({ row }) => (row.kind === 'payment' ? paymentsOf(row, row.billed) : [])],
    ['probable', paidAtOpening],
  ];
}

export function judgeCardLines(
  lines: readonly Line<BilledRow>[],
  account: CardAccount,
  calendar: CutCalendar
): CardLine[] {
  // A purchase split after its cut is given back by its own record, and by the bank as a refund.
  const billing = billingOf(account.spends, calendar);
  const reversals = account.spends
    .flatMap((spend) => (spend.wholeCut ? billing.chargesOf(spend) : []))
    .filter(({ part }) => part === 'reversal');
  const isReversal = ({ billed, period, kind }: BilledRow) =>
    kind === 'refund' && reversals.some((each) => each.amount === billed && each.period === period);
  const checked = lines.map((line): Line<BilledRow> =>
    isReversal(line.row) ? { ...line, duplicate: 'recorded' } : line
  );
  const rows = lines.map(({ row }) => row);
  return judgeLines(checked, cardMatchers(rows, account, calendar));
}
