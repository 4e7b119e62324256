import { sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { addDays, addMonths, dayInMonth, dayOfMonth, type Day } from '../calendar';
import { kurusField, optionalField } from '../form';
import type { Kurus } from '../money';
import type { Paid, PayoffDebt, Repaying } from './debt';

export const MOST_PAYOFF_YEARS = 30;

const ROUND_SUM: Kurus = 500_00;

export const PAYOFF_ORDERS = ['dearest', 'smallest'] as const;
export type PayoffOrder = (typeof PAYOFF_ORDERS)[number];

export const EXTRA_TIMES = ['monthly', 'once'] as const;

export const extraForm = z.object({
  amount: optionalField(kurusField({ allowZero: true })).transform((amount = 0) => amount),
  times: z.enum(EXTRA_TIMES),
});
type Extra = z.output<typeof extraForm>;

export interface PlannedPayment extends Paid {
  debt: PayoffDebt;
  date: Day;
  /** The share of `amount` above what the bank asks for. */
  extra: Kurus;
}

/** A month counted from today's date, so that each debt falls due once in it. */
export interface PlannedMonth {
  from: Day;
  to: Day;
  payments: PlannedPayment[];
  total: Kurus;
}

function payAsked(debt: PayoffDebt, run: Repaying, from: Day, to: Day) {
  const payments: PlannedPayment[] = [];
  for (let date = run.nextDate(); date && date <= to; date = run.nextDate()) {
    payments.push({ debt, date: date < from ? from : date, extra: 0, ...run.payNext() });
  }
  return payments;
}

/** Pays what is asked, then whatever the month's budget leaves, to the debts in their order. */
function repay(debts: readonly PayoffDebt[], today: Day, budgetIn: (month: number) => Kurus) {
  const monthStart = (ahead: number) => dayInMonth(addMonths(today, ahead), dayOfMonth(today));
  const months: PlannedMonth[] = [];
  const runOf = (id: string): Repaying | undefined =>
    running.find(({ debt }) => debt.id === id)?.run;
  let running = debts.map((debt) => ({ debt, run: debt.start(runOf) }));
  let spare = 0;
  while (running.length > 0 && months.length < MOST_PAYOFF_YEARS * 12) {
    const [from, to] = [monthStart(months.length), addDays(monthStart(months.length + 1), -1)];
    const asked = running.map(({ debt, run }) => ({ run, own: payAsked(debt, run, from, to) }));
    const payments = asked.flatMap(({ own }) => own);
    const total = () => sumBy(payments, ({ amount }) => amount);
    spare = Math.max(0, spare + budgetIn(months.length) - total());
    for (const { run, own } of asked) {
      const last = own.at(-1);
      if (!last || spare === 0) continue;
      const { amount, cost } = run.payMore(spare);
      Object.assign(last, { amount: last.amount + amount, cost: last.cost + cost, extra: amount });
      spare -= amount;
    }
    months.push({
      from,
      to,
      total: total(),
      payments: sortBy(
        payments.filter(({ amount }) => amount > 0),
        ['date']
      ),
    });
    running = running.filter(({ run }) => run.nextDate());
  }
  const payments = months.flatMap((month) => month.payments);
  return {
    months,
    payments,
    /** The debts that these payments never end. */
    endless: running.map(({ debt }) => debt),
    freeOn: running.length === 0 ? payments.at(-1)?.date : undefined,
    cost: sumBy(payments, ({ cost }) => cost),
  };
}

/** Paying only what the banks ask for. The debts come dearest first. */
export const presentCourse = (debts: readonly PayoffDebt[], today: Day) => ({
  debts,
  today,
  ...repay(debts, today, () => 0),
});

export type PresentCourse = ReturnType<typeof presentCourse>;

/** A round figure to start from: about a tenth of the first month's payments. */
export const modestExtra = ({ months }: PresentCourse): Kurus =>
  Math.max(1, Math.round((months[0]?.total ?? 0) / 10 / ROUND_SUM)) * ROUND_SUM;

/**
 * A course that never ends has no total cost. Every plan is then held against it over the same
 * months: the whole years that its other debts take, or one year.
 */
function monthsCompared({ months, endless }: PresentCourse) {
  if (endless.length === 0) return undefined;
  const last = months.findLastIndex(({ payments }) =>
    payments.some(({ debt }) => !endless.includes(debt))
  );
  return Math.max(1, Math.ceil((last + 1) / 12)) * 12;
}

/** Each month pays what the present course would and the extra, so an ended debt's share moves on. */
export function payoffPlan(present: PresentCourse, { amount, times }: Extra, order: PayoffOrder) {
  const plan = repay(
    order === 'dearest' ? present.debts : sortBy(present.debts, ['balance']),
    present.today,
    (month) =>
      (present.months[month]?.total ?? 0) + (times === 'monthly' || month === 0 ? amount : 0)
  );
  const savedOver = monthsCompared(present);
  const costOf = ({ months }: Course) =>
    sumBy(months.slice(0, savedOver), ({ payments }) => sumBy(payments, ({ cost }) => cost));
  return { ...plan, order, saved: costOf(present) - costOf(plan), savedOver };
}

export type PayoffPlan = ReturnType<typeof payoffPlan>;
export type Course = ReturnType<typeof repay>;

/** What is owed today and after each month, without interest that is yet to be billed. */
export function fallingDebt({ months, payments, endless }: Course): Kurus[] {
  const repaid = (paid: readonly Paid[]) =>
    sumBy(paid, ({ amount, cost, bills = 0 }) => amount - cost - bills);
  let owed =
    repaid(payments.filter(({ debt }) => !endless.includes(debt))) +
    sumBy(endless, ({ balance }) => balance);
  return [owed, ...months.map((month) => (owed -= repaid(month.payments)))];
}
