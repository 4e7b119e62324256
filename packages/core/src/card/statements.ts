import { type Day, type Month } from '../calendar';
import { percentOf, type Kurus } from '../money';
import { workingDayFrom } from '../regulation';
import type { CardAccount } from './account';
import { paymentPeriod, periodTotals } from './billing';
import { type CutCalendar, type Period } from './cut-calendar';
import { interestCarriedTo } from './interest';
import type { CardSpend, CardStatement } from './records';
import type { Billing } from './refunds';
import { minimumShare } from './terms';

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
  /** The printed debt less what the records give. */
  notItemised: Kurus;
  /** An estimate of the interest that the bank has billed by now and no record holds. */
  unrecordedInterest: Kurus;
  minimum: Kurus;
  /** The minimum without the share of that estimate. */
  sureMinimum: Kurus;
  minimumIsEstimate: boolean;
  /** Paid between this cut and the next. */
  paid: Kurus;
  /** What those payments, refunds and spends turned into parts leave of it. Negative if overpaid. */
  unpaid: Kurus;
}

export const isCutStatement = (statement: StatementSummary): statement is CutStatement =>
  'minimum' in statement;

/** A card's records with the means to read them, on a day. */
export interface DatedAccount extends CardAccount {
  today: Day;
  calendar: CutCalendar;
  billing: Billing;
}

function sumByPeriod({ spends, payments, calendar, billing, today }: DatedAccount, open: Period) {
  const charged = periodTotals();
  const interest = periodTotals();
  const credited = periodTotals();
  const reversed = periodTotals();
  const restructured = periodTotals();
  const paid = periodTotals();
  const runningPlans = new Set<CardSpend>();
  for (const spend of spends) {
    const charges = billing.chargesOf(spend);
    const last = charges[charges.length - 1];
    const isPlan = typeof last?.part === 'number' && last.part > 1;
    const isRestructured = isPlan && spend.kind === 'restructuring';
    for (const charge of charges) {
      const { period, amount, credit } = charge;
      charged.add(period, amount);
      if (charge.interest) interest.add(period, charge.interest);
      if (credit && spend.date <= today) credited.add(period, credit);
      if (charge.part === 'reversal') reversed.add(period, credit);
      else if (isRestructured) restructured.add(period, amount);
    }
    if (isPlan && last.period >= open && !billing.isReturned(spend)) runningPlans.add(spend);
  }
  for (const payment of payments) {
    if (payment.date <= today) paid.add(paymentPeriod(payment, calendar), payment.amount);
  }
  return { charged, interest, credited, reversed, restructured, paid, runningPlans };
}

export type Statements = ReturnType<typeof drawStatements>;

/** Sums a card's records by period in one pass, and draws its statements from the sums. */
export function drawStatements(account: DatedAccount) {
  const { card, currency, calendar, today } = account;
  const open = calendar.openOn(today);
  const sums = sumByPeriod(account, open);
  const { charged, interest, credited, reversed, restructured, paid } = sums;

  function summary(period: Period, broughtForward: Kurus, amount: Kurus): StatementSummary {
    const dueDate = calendar.dueDate(period);
    return {
      period,
      month: calendar.monthOf(period),
      cutDate: calendar.cutDate(period),
      dueDate,
      payBy: workingDayFrom(dueDate),
      broughtForward,
      amount,
    };
  }

  /** A restructured part, like a foreign balance, is due in full. */
  function estimatedMinimum({
    period,
    cutDate,
    amount,
  }: Pick<StatementSummary, 'period' | 'cutDate' | 'amount'>) {
    const debt = Math.max(0, amount);
    const inFull = currency ? debt : Math.min(debt, restructured.of(period));
    const { limit } = calendar.earlierTermsIn(period) ?? card;
    return inFull + percentOf(debt - inFull, minimumShare(limit, cutDate));
  }

  const interestDays = account.spends
    .filter(({ kind }) => kind === 'interest')
    .map(({ date }) => date);
  /** A statement's interest may be typed in on any day up to the next cut. */
  const hasInterestAfter = ({ period, payBy }: CutStatement) =>
    interestDays.some((day) => day > payBy && day < calendar.cutDate(period + 2));

  function cut(period: Period, before?: CutStatement): CutStatement {
    const broughtForward = before?.amount ?? 0;
    const printed = calendar.printed(period);
    const recorded = broughtForward + charged.of(period) - paid.of(period);
    const statement = summary(period, broughtForward, printed?.debt ?? recorded);
    const { cutDate, amount } = statement;
    const unrecordedInterest =
      printed || currency || !before || hasInterestAfter(before)
        ? 0
        : interestCarriedTo(cutDate, before);
    const sureMinimum = printed?.minPayment ?? estimatedMinimum(statement);
    return Object.assign(statement, {
      printed,
      notItemised: amount - recorded,
      unrecordedInterest,
      minimum: unrecordedInterest
        ? estimatedMinimum({ period, cutDate, amount: amount + unrecordedInterest })
        : sureMinimum,
      sureMinimum,
      minimumIsEstimate: printed?.minPayment === undefined && !currency,
      paid: paid.of(period + 1),
      unpaid: amount - paid.of(period + 1) - credited.of(period + 1),
    });
  }

  const printedPeriods = account.printed.map(({ cutDate }) => calendar.periodOfCut(cutDate));
  const earlier: CutStatement[] = [];
  let last = cut(Math.min(open - 1, ...charged.periods(), ...paid.periods(), ...printedPeriods));
  while (last.period < open - 1) {
    earlier.push(last);
    last = cut(last.period + 1, last);
  }

  const atCut = charged.of(open) + credited.of(open) + Math.min(last.unpaid, 0);
  const current = summary(open, Math.min(last.amount - last.paid, 0), Math.max(0, atCut));

  const later: StatementSummary[] = [];
  const end = Math.max(...charged.periods());
  let accumulated = 0;
  let unspent = Math.min(atCut, 0);
  for (let period = open + 1; period <= end; period += 1) {
    const balance = unspent + charged.of(period);
    later.push(summary(period, unspent, Math.max(0, balance)));
    accumulated += charged.of(period) - interest.of(period);
    unspent = Math.min(balance, 0);
  }

  // A plan's interest is owed once it is billed. Until then its parts count at their principal.
  const openNet = atCut - interest.of(open);
  return {
    closed: Math.max(0, last.unpaid),
    open: Math.max(0, openNet),
    accumulated,
    credit: Math.max(0, -openNet),
    /** The open period's spending less its refunds, whatever has been paid. */
    periodSpending: charged.of(open) + reversed.of(open) - interest.of(open),
    estimatedMinimum,
    /** The spends in parts that still have one on the open statement or a later one. */
    runningPlans: sums.runningPlans,
    closedStatement: last,
    openStatement: current,
    /** Oldest first, ending with the closed statement. */
    pastStatements: [...earlier, last],
    /** The open statement, then each one up to the last part of the longest plan. */
    comingStatements: [current, ...later],
  };
}
