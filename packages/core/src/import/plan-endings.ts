// How a plan ends before its last part: billed in one row, given back, or for no printed reason.
import { groupBy, minBy, sortBy, sumBy } from 'es-toolkit';
import {
  billingOf,
  chargesOf,
  partPeriod,
  partsOf,
  principalOf,
  totalRefunded,
  type CardAccount,
  type CardSpend,
  type CutCalendar,
  type Period,
} from '../card';
import { put, remove, type Write } from '../record';
import type { BilledRow } from './card-rows';
import { merchantOf } from './fingerprint';
import { asked, type PlanAnswers, type PlanQuestion } from './questions';

type Billed = Pick<BilledRow, 'billed' | 'merchant' | 'period'>;

export const namesClosing = ({ merchant }: Billed) => /kapama|kapatma|erkenode/.test(merchant);

const REFUND_MARK = /^iade|iade$/;

/** Parts that no document has shown may each be off by the plan's remainder. */
const isTotalOf = (billed: number, total: number, parts: number, { instalments }: CardSpend) =>
  Math.abs(billed - total) <= parts * instalments;

const couldBeOf = ({ merchant }: Billed, { importBatchId, description }: CardSpend) =>
  !importBatchId || merchant.includes(merchantOf(description));

/** Whether a row is all that was left of a plan, with or without this period's own part. */
export function billsRestOf(row: Billed, plan: CardSpend, calendar: CutCalendar) {
  const billedBefore = row.period - partPeriod(plan, 1, calendar);
  const isNamed = namesClosing(row);
  if (row.billed <= 0 || plan.amount <= 0 || billedBefore < (isNamed ? 0 : 1)) return false;
  if (billedBefore >= plan.instalments - 1 || (!isNamed && !couldBeOf(row, plan))) return false;
  const [own, ...later] = partsOf(plan).slice(billedBefore);
  if (!own) return false;
  const rest = sumBy(later, principalOf);
  return (isNamed ? [own.amount, principalOf(own), 0] : [own.amount]).some(
    (due) =>
      isTotalOf(row.billed, rest + due, later.length + 1, plan) ||
      (isNamed && Math.abs(row.billed - rest - due) <= row.billed / 100)
  );
}

/** Whether a refund is all that a plan has billed up to and including a period. */
function givesBack(
  { billed }: Pick<Billed, 'billed'>,
  plan: CardSpend,
  through: Period,
  calendar: CutCalendar
) {
  const parts = partsOf(plan).slice(0, Math.max(0, through - partPeriod(plan, 1, calendar) + 1));
  return (
    billed < 0 &&
    parts.length > 0 &&
    isTotalOf(-billed, sumBy(parts, principalOf), parts.length, plan)
  );
}

/** Ties a merchant's refunds to its plan when only together they are all that it has billed. */
function returnedInSteps(plan: CardSpend, refunds: readonly CardSpend[], calendar: CutCalendar) {
  const own = sortBy(
    refunds.filter((refund) => partPeriod(refund, 1, calendar) >= partPeriod(plan, 1, calendar)),
    ['date']
  );
  const last = own[own.length - 1];
  const billed = -totalRefunded(own);
  if (
    !last ||
    own.length < 2 ||
    !givesBack({ billed }, plan, partPeriod(last, 1, calendar), calendar)
  )
    return undefined;
  return own.map((refund) => {
    const unbilled = refund === last ? plan.amount + billed : 0;
    return put('CardSpend', { ...refund, amount: refund.amount - unbilled, refundOf: plan.id });
  });
}

interface Listing {
  calendar: CutCalendar;
  period: Period;
  /** The merchant of each plan that the statement lists, and those that the card did not have. */
  listed: ReadonlyMap<string, string>;
  added: ReadonlySet<string>;
  answers?: PlanAnswers;
}

/**
 * Settles each plan that a statement should list and does not: this one, or for a plan that this
 * one adds, a later one. `account` holds the statement and its rows already.
 */
export function settleMissingPlans(account: CardAccount, listing: Listing) {
  const { calendar, period, listed, added, answers } = listing;
  const periodOf = ({ cutDate }: { cutDate: string }) => calendar.periodOfCut(cutDate);
  const newest = Math.max(...account.printed.map(periodOf));
  const laterImported = account.printed.filter((it) => it.importBatchId && periodOf(it) > period);
  const next = minBy(laterImported, periodOf);
  const billing = billingOf(account.spends, calendar);
  const untied = account.spends.filter(
    (spend) => spend.importBatchId && spend.instalments === 1 && !spend.refundOf
  );
  const refundsAt = new Map(
    Object.entries(
      groupBy(
        untied.filter(({ amount }) => amount < 0),
        ({ description }) => merchantOf(description).replace(REFUND_MARK, '')
      )
    )
  );
  const singles = untied
    .map((spend) => ({ spend, period: partPeriod(spend, 1, calendar) }))
    .filter((single) => single.period >= period)
    .map(({ spend, period }) => ({
      spend,
      period,
      billed: spend.amount,
      merchant: merchantOf(spend.description),
    }));

  const endedIn = (plan: CardSpend, last: Period) =>
    put('CardSpend', { ...plan, lastCut: calendar.cutDate(last) });

  function explained(plan: CardSpend, through: Period) {
    const merchant = listed.get(plan.id);
    const ending = singles.find((row) => {
      if (row.period > through) return false;
      if (merchant === undefined || row.period > period)
        return (
          billsRestOf(row, plan, calendar) ||
          (couldBeOf(row, plan) && givesBack(row, plan, row.period - 1, calendar))
        );
      return namesClosing(row)
        ? billsRestOf(row, plan, calendar)
        : row.merchant.includes(merchant) && givesBack(row, plan, period, calendar);
    });
    if (!ending) return undefined;
    singles.splice(singles.indexOf(ending), 1);
    return ending.billed > 0
      ? [endedIn(plan, ending.period), remove('CardSpend', ending.spend.id)]
      : [put('CardSpend', { ...ending.spend, amount: -plan.amount, refundOf: plan.id })];
  }

  const questions: PlanQuestion[] = [];
  function ask(plan: CardSpend, missingIn: Period): Write[] {
    const toCome = chargesOf(plan, calendar).filter((charge) => charge.period > newest);
    if (toCome.length === 0) return [];
    const amounts = { left: sumBy(toCome, ({ amount }) => amount) };
    const topic = {
      about: 'missingPlan',
      id: plan.id,
      subject: plan.description,
      amounts,
    } as const;
    const hasBegun = partPeriod(plan, 1, calendar) < missingIn;
    const question = asked(topic, hasBegun ? 'ended' : 'deferred', answers);
    questions.push(question);
    const firstCut = calendar.cutDate(partPeriod(plan, 1, calendar) + 1);
    if (question.answer === 'deferred') return [put('CardSpend', { ...plan, firstCut })];
    return question.answer === 'ended' ? [endedIn(plan, missingIn)] : [];
  }

  const writes = account.spends.flatMap((plan) => {
    if (plan.instalments === 1 || plan.lastCut || billing.isReturned(plan)) return [];
    const merchant = listed.get(plan.id);
    const returned = merchant && returnedInSteps(plan, refundsAt.get(merchant) ?? [], calendar);
    if (returned) {
      refundsAt.delete(merchant);
      return returned;
    }
    // A later statement has listed the plan, or has had it settled.
    if (next && !added.has(plan.id)) return [];
    const missingIn = listed.has(plan.id) ? added.has(plan.id) && next && periodOf(next) : period;
    const periods = billing.chargesOf(plan).map((charge) => charge.period);
    if (!periods.includes(period) || !periods.includes(period + 1)) return [];
    const isMissing = missingIn && periods.includes(missingIn);
    return explained(plan, missingIn || period) ?? (isMissing ? ask(plan, missingIn) : []);
  });
  return { writes, questions };
}
