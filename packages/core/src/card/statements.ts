import { monthAt, type Day, type Month } from '../calendar';
import { percentOf, type Kurus } from '../money';
import { MINIMUM_PAYMENT, ruleOn, workingDayFrom } from '../regulation';
import type { CardAccount } from './account';
import { chargesOf, paymentPeriod, periodTotals } from './billing';
import type { CutCalendar, Period } from './cut-calendar';
import type { CardStatement } from './records';

export interface StatementSummary {
  period: Period;
  month: Month;
  cutDate: Day;
  dueDate: Day;
  /** The working day on or after the due date. Nothing is late before it has passed. */
  payBy: Day;
  /** The balance it starts from. A statement not yet cut starts only from credit. */
  broughtForward: Kurus;
  amount: Kurus;
}

/** A statement that has been cut. Its amount is the whole balance on that day. */
export interface CutStatement extends StatementSummary {
  printed?: CardStatement;
  minimum: Kurus;
  minimumIsEstimate: boolean;
  /** Paid between this cut and the next. */
  paid: Kurus;
  /** What those payments, and spends split after the cut, leave of it. Negative if overpaid. */
  unpaid: Kurus;
}

export const isCutStatement = (statement: StatementSummary): statement is CutStatement =>
  'minimum' in statement;

function estimatedMinimum(debt: Kurus, limit: Kurus, cutDate: Day): Kurus {
  const { lowUpToLimit, low, high } = ruleOn(MINIMUM_PAYMENT, cutDate);
  return percentOf(Math.max(0, debt), limit <= lowUpToLimit ? low : high);
}

/** Sums a card's records by period in one pass, and draws its statements from the sums. */
export function drawStatements(account: CardAccount, calendar: CutCalendar, today: Day) {
  const open = calendar.openOn(today);
  const charged = periodTotals();
  const paid = periodTotals();
  const reversed = periodTotals();
  for (const spend of account.spends) {
    for (const { period, amount, part } of chargesOf(spend, calendar)) {
      charged.add(period, amount);
      if (part === 'reversal') reversed.add(period, -amount);
    }
  }
  for (const { date, amount } of account.payments) {
    if (date <= today) paid.add(paymentPeriod(date, calendar), amount);
  }

  function summary(period: Period, broughtForward: Kurus, amount: Kurus): StatementSummary {
    const dueDate = calendar.dueDate(period);
    const dates = { cutDate: calendar.cutDate(period), dueDate, payBy: workingDayFrom(dueDate) };
    return { period, month: monthAt(period), ...dates, broughtForward, amount };
  }

  function cut(period: Period, broughtForward: Kurus): CutStatement {
    const printed = calendar.printed(period);
    const amount = printed?.debt ?? broughtForward + charged.of(period) - paid.of(period);
    const statement = summary(period, broughtForward, amount);
    return {
      ...statement,
      printed,
      minimum:
        printed?.minPayment ?? estimatedMinimum(amount, account.card.limit, statement.cutDate),
      minimumIsEstimate: printed?.minPayment === undefined,
      paid: paid.of(period + 1),
      unpaid: amount - paid.of(period + 1) - reversed.of(period + 1),
    };
  }

  const printedPeriods = account.printed.map(({ cutDate }) => calendar.periodOfCut(cutDate));
  const earlier: CutStatement[] = [];
  let last = cut(Math.min(open - 1, ...charged.periods(), ...paid.periods(), ...printedPeriods), 0);
  while (last.period < open - 1) {
    earlier.push(last);
    last = cut(last.period + 1, last.amount);
  }

  const billed = last.unpaid;
  const openNet = charged.of(open) + reversed.of(open);
  const overpaid = Math.min(last.amount - last.paid, 0);
  const current = summary(open, overpaid, Math.max(0, openNet + Math.min(billed, 0)));

  const later: StatementSummary[] = [];
  const end = Math.max(...charged.periods());
  let accumulated = 0;
  let unspent = Math.min(billed + openNet, 0);
  for (let period = open + 1; period <= end; period += 1) {
    const balance = unspent + charged.of(period);
    later.push(summary(period, unspent, Math.max(0, balance)));
    accumulated += charged.of(period);
    unspent = Math.min(balance, 0);
  }

  return {
    closed: Math.max(0, billed + Math.min(openNet, 0)),
    open: current.amount,
    accumulated,
    credit: Math.max(0, -billed - openNet),
    /** The open period's spending less its refunds, whatever has been paid. */
    periodSpending: openNet,
    closedStatement: last,
    openStatement: current,
    /** Oldest first, ending with the closed statement. */
    pastStatements: [...earlier, last],
    /** The open statement, then each one up to the last part of the longest plan. */
    comingStatements: [current, ...later],
  };
}
