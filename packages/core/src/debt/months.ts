import { groupBy, mapValues, partition, range } from 'es-toolkit';
import { addMonths, monthOf, type Day, type Month } from '../calendar';
import { isOverdue } from './dues';
import type { DebtOverview } from './overview';
import { isOutgoing, liraTotalOf, type LiraTotal } from './sums';
import { DEBT_SOURCES, type Due } from './table';

export type DueList = Pick<DebtOverview, 'dues' | 'today' | 'quotes'>;

/** Its total is what goes out. What comes in is listed, and not set against it. */
export interface DueGroup extends LiraTotal {
  /** Absent on the group of overdue payments. */
  month?: Month;
  dues: Due[];
}

/** Whatever was due in an earlier month is to be paid in this one. */
const byMonth = (dues: readonly Due[], today: Day) =>
  groupBy(dues, ({ date }) => monthOf(date < today ? today : date));

/** The payment calendar: what the user is late with, then each month that has a date. */
export function dueGroups({ dues, today, quotes }: DueList): DueGroup[] {
  const [overdue, coming] = partition(dues, (due) => isOverdue(due, today));
  const months = Object.entries(byMonth(coming, today)).map(([month, dues]) => ({ month, dues }));
  return [{ dues: overdue }, ...months]
    .filter((group) => group.dues.length > 0)
    .map((group) => ({ ...group, ...liraTotalOf(group.dues.filter(isOutgoing), quotes) }));
}

/** What there is to pay in this month and the ones after it, empty months included. */
export function comingMonths({ dues, today, quotes }: DueList, count: number) {
  const months = byMonth(dues.filter(isOutgoing), today);
  const totalOf = (dues: readonly Due[]) => liraTotalOf(dues, quotes).total;
  return range(count).map((ahead) => {
    const month = addMonths(monthOf(today), ahead);
    const dues = months[month] ?? [];
    const byKind = mapValues(DEBT_SOURCES, (_, kind) =>
      totalOf(dues.filter((due) => due.kind === kind))
    );
    return { month, amount: totalOf(dues), byKind };
  });
}
