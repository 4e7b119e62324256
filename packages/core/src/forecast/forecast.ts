import { groupBy, partition, range, sum, sumBy } from 'es-toolkit';
import type { Book } from '../book';
import { addDays, addMonths, dayInMonth, daysBetween, monthOf, type Day } from '../calendar';
import type { CardHabit } from '../card';
import type { DebtOverview } from '../debt';
import type { Kurus } from '../money';
import { flowsOf, type Flow } from './flows';
import { isInDoubt } from './in-hand';

const FORECAST_MONTHS = 12;
export const DAYS_AHEAD = 31;
/** Daily spending is not recorded, so money in hand counted longer ago than this is asked again. */
const FRESH_DAYS = 14;

type Dated = Pick<Flow, 'date' | 'amount'>;

const lastDayFrom = (today: Day) => dayInMonth(addMonths(today, FORECAST_MONTHS - 1), 31);

export interface ForecastLine<Moved extends Dated = Flow> {
  flow: Moved;
  balance: Kurus;
}

/** Within a day, what comes in is there for what goes out. */
function runningBalance<Moved extends Dated>(start: Kurus, flows: readonly Moved[]) {
  const byDate = groupBy(flows, ({ date }) => date);
  const lines: ForecastLine<Moved>[] = [];
  let balance = start;
  for (const date of Object.keys(byDate).sort()) {
    for (const flow of byDate[date]?.sort((a, b) => b.amount - a.amount) ?? []) {
      lines.push({ flow, balance: (balance += flow.amount) });
    }
  }
  return lines;
}

/** The lowest that any day ends on, from the opening day. */
function lowestOf(opening: { date: Day; balance: Kurus }, lines: readonly ForecastLine<Dated>[]) {
  return [opening, ...lines.map(({ flow: { date }, balance }) => ({ date, balance }))]
    .filter(({ date }, index, all) => date !== all[index + 1]?.date)
    .reduce((lowest, day) => (day.balance < lowest.balance ? day : lowest));
}

const interestIn = (lines: readonly ForecastLine[]) =>
  sumBy(lines, ({ flow }) => flow.interest ?? 0);

function monthsOf(start: Kurus, lines: readonly ForecastLine[], today: Day) {
  const byMonth = groupBy(lines, ({ flow }) => monthOf(flow.date));
  let end = start;
  return range(FORECAST_MONTHS).map((ahead) => {
    const month = addMonths(today, ahead);
    const own = byMonth[month] ?? [];
    const lowest = lowestOf(
      { date: ahead ? dayInMonth(month, 1) : today, balance: end },
      own
    ).balance;
    end = own.at(-1)?.balance ?? end;
    return { month, lowest, end };
  });
}

/** A running balance over twelve months. There is none without both income and money in hand. */
export function forecastOf(book: Book, debts: DebtOverview, habit: CardHabit) {
  const [hand] = book.MoneyInHand;
  if (!hand || !book.Regular.some(({ kind }) => kind === 'income')) return undefined;

  const { today } = debts;
  const { flows, moved, unpriced } = flowsOf(book, debts, hand, habit, lastDayFrom(today));
  const [past, coming] = partition(flows, ({ date }) => date < today);
  const start = hand.amount + sum(moved) + sumBy(past, ({ amount }) => amount);
  const lines = runningBalance(start, coming);

  const nextIncome = lines.find(
    ({ flow }) => flow.regular && flow.amount > 0 && flow.date > today
  )?.flow;
  const horizon = nextIncome?.date ?? addDays(today, DAYS_AHEAD + 1);
  const before = lines.filter(({ flow }) => flow.date < horizon);
  return {
    today,
    hand,
    /** It is to be asked again. Below zero, the money came from somewhere that no record shows. */
    isStale:
      daysBetween(hand.date, today) > FRESH_DAYS ||
      start < 0 ||
      isInDoubt(hand, book, debts.accounts.loan),
    /** Money in hand, brought up to today. */
    start,
    lines,
    months: monthsOf(start, lines, today),
    nextIncome,
    /** The day of the next income or, with none to come, a month on. */
    horizon,
    /** Before the next income. Above zero, it is what is free to spend. */
    lowest: lowestOf({ date: today, balance: start }, before),
    /** What the card debt left unpaid costs: that before the next income, and that of all months. */
    interest: { first: interestIn(before), all: interestIn(lines) },
    /** What it leaves out for want of a price. */
    unpriced,
  };
}

export type Forecast = NonNullable<ReturnType<typeof forecastOf>>;

/** The lines between two days, and the balance as each of those days ends. */
export function stretchOf({ start, lines }: Forecast, from: Day, to: Day) {
  const days = range(daysBetween(from, to) + 1).map((passed) => {
    const date = addDays(from, passed);
    return { date, balance: lines.findLast(({ flow }) => flow.date <= date)?.balance ?? start };
  });
  return {
    days,
    lines: lines.filter(({ flow }) => flow.date >= from && flow.date <= to),
    lowest: Math.min(...days.map(({ balance }) => balance)),
  };
}

/** The lowest point of the twelve months, were these payments made as well. */
export function lowestWith({ start, lines, today }: Forecast, payments: readonly Dated[]) {
  const more = payments
    .filter(({ date }) => date <= lastDayFrom(today))
    .map(({ date, amount }) => ({ date, amount: -amount }));
  return lowestOf(
    { date: today, balance: start },
    runningBalance(start, [...lines.map(({ flow }) => flow), ...more])
  );
}
