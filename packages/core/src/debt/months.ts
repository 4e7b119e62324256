import { groupBy, partition, range, sumBy } from 'es-toolkit';
import { addMonths, monthOf, type Day, type Month } from '../calendar';
import type { Kurus } from '../money';
import { isOverdue, type Due } from './dues';

export interface DueGroup {
  /** Absent on the group of overdue payments. */
  month?: Month;
  total: Kurus;
  dues: Due[];
}

const totalOf = (dues: readonly Due[] = []) => sumBy(dues, (due) => due.amount);

/** Whatever was due in an earlier month is to be paid in this one. */
const byMonth = (dues: readonly Due[], today: Day) =>
  groupBy(dues, ({ date }) => monthOf(date < today ? today : date));

/** The payment calendar: what is overdue, then each month that has something to pay. */
export function dueGroups(dues: readonly Due[], today: Day): DueGroup[] {
  const [overdue, coming] = partition(dues, (due) => isOverdue(due.date, today));
  const months = Object.entries(byMonth(coming, today)).map(([month, dues]) => ({ month, dues }));
  return [{ dues: overdue }, ...months]
    .filter((group) => group.dues.length > 0)
    .map((group) => ({ ...group, total: totalOf(group.dues) }));
}

/** What there is to pay in this month and the ones after it, empty months included. */
export function comingMonths(dues: readonly Due[], today: Day, count: number) {
  const months = byMonth(dues, today);
  return range(count)
    .map((ahead) => addMonths(monthOf(today), ahead))
    .map((month) => ({ month, amount: totalOf(months[month]) }));
}
