import { range, sortBy, sumBy } from 'es-toolkit';
import { monthAt, monthIndex } from '../calendar';
import { chargesOf, partPeriod, periodTotals, principalOf, type Charge } from './billing';
import type { CardLedger } from './ledger';
import type { CardSpend } from './records';

const total = (charges: Charge[]) => sumBy(charges, (charge) => charge.amount);

export const isRunningPlan = (spend: CardSpend, { runningPlans }: CardLedger) =>
  runningPlans.has(spend);

/** Money paid over the closed statement covers every statement that the plan has left. */
export function isPaidAhead(spend: CardSpend, ledger: CardLedger) {
  const { calendar, openStatement, comingStatements } = ledger;
  if (openStatement.broughtForward === 0) return false;
  const last = partPeriod(spend, spend.instalments, calendar);
  return comingStatements.every(({ period, amount }) => period > last || amount === 0);
}

/** How far a spend has come once the open statement is counted: part 4 of "4/9". */
export function planProgress(spend: CardSpend, { calendar, openStatement }: CardLedger) {
  const unbilled = chargesOf(spend, calendar).filter(
    ({ period, part }) => period >= openStatement.period && typeof part === 'number'
  );
  const later = unbilled.filter(({ period }) => period > openStatement.period);
  return {
    unbilled,
    part: spend.instalments - later.length,
    /** What its next statement takes, which is all that is left once it is closed early. */
    partAmount: total(unbilled.filter(({ period }) => period === unbilled[0]?.period)),
    toCome: total(later),
    left: total(unbilled),
    /** What `left` counts at in the card's debt. */
    principalLeft: sumBy(unbilled, principalOf),
  };
}

/** Running plans first, then the rest, each newest first. */
export function spendsInListOrder(ledger: CardLedger) {
  const keyed = ledger.spends.map((spend) => ({
    spend,
    key: `${Number(isRunningPlan(spend, ledger))}${spend.date}${spend.updatedAt}`,
  }));
  return keyed.sort((a, b) => (a.key < b.key ? 1 : -1)).map(({ spend }) => spend);
}

export type RunningPlan = ReturnType<typeof runningPlan>;

function runningPlan(spend: CardSpend, ledger: CardLedger) {
  const { calendar } = ledger;
  const lastPeriod = partPeriod(spend, spend.instalments, calendar);
  return {
    ledger,
    spend,
    lastMonth: calendar.monthOf(lastPeriod),
    lastDueDate: calendar.dueDate(lastPeriod),
    ...planProgress(spend, ledger),
  };
}

/** Every plan still to pay across cards, soonest to end first, and what they put on each month. */
export function instalmentOutlook(ledgers: readonly CardLedger[]) {
  const plans = sortBy(
    ledgers.flatMap((ledger) =>
      [...ledger.runningPlans]
        .filter((spend) => !isPaidAhead(spend, ledger))
        .map((spend) => runningPlan(spend, ledger))
    ),
    ['lastMonth', 'lastDueDate']
  );
  const load = periodTotals();
  for (const { unbilled, ledger } of plans) {
    for (const { period, amount } of unbilled) {
      load.add(monthIndex(ledger.calendar.usualCut(period)), amount);
    }
  }
  const periods = load.periods();
  const span = periods.length > 0 ? range(Math.min(...periods), Math.max(...periods) + 1) : [];
  return {
    plans,
    left: sumBy(plans, (plan) => plan.left),
    principalLeft: sumBy(plans, (plan) => plan.principalLeft),
    months: span.map((period) => ({ month: monthAt(period), amount: load.of(period) })),
    /** The day the last instalment falls due. A refund in parts keeps nobody in debt. */
    freeOn: plans
      .filter((plan) => plan.left > 0)
      .map((plan) => plan.lastDueDate)
      .sort()
      .pop(),
  };
}
