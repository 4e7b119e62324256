import { flatMap } from 'es-toolkit';
import type { Book } from '../book';
import type { Day } from '../calendar';
import { workingDayFrom } from '../regulation';
import type { DueOptions } from './source';
import {
  DUE_KINDS,
  DUE_SOURCES,
  type AccountOf,
  type Due,
  type DueKind,
  type DueOf,
} from './table';

export type Accounts = { [Kind in DueKind]: readonly AccountOf[Kind][] };

type Dated = Pick<Due, 'kind' | 'date' | 'incoming'>;

/** The last day on which it is still in time. */
export const lastDayFor = ({ kind, date }: Dated): Day =>
  DUE_SOURCES[kind].rollsToWorkingDay ? workingDayFrom(date) : date;

export const hasPassed = (due: Dated, today: Day) => due.date < today && lastDayFor(due) < today;

/** Whether the user is late with it. */
export const isOverdue = (due: Dated, today: Day) =>
  hasPassed(due, today) && !due.incoming && !DUE_SOURCES[due.kind].movedByBank;

export const dueKey = ({ kind, debt, key }: Due) => `${kind}/${debt.id}/${key}`;

/** Everything still to pay or receive, earliest first. Every screen and reminder reads this list. */
export function duesOf(accounts: Accounts, options: DueOptions): Due[] {
  const byDate = new Map<Day, Due[]>();
  function file(due: Due) {
    if (due.amount <= 0) return;
    const sameDay = byDate.get(due.date);
    if (sameDay) sameDay.push(due);
    else byDate.set(due.date, [due]);
  }
  const fileKind = <Kind extends DueKind>(kind: Kind) =>
    accounts[kind].forEach((account) => DUE_SOURCES[kind].duesOf(account, options).forEach(file));
  DUE_KINDS.forEach(fileKind);
  return flatMap([...byDate.keys()].sort(), (date) => byDate.get(date) ?? []);
}

/** The payments that one tap can record for a due. */
export const waysToPay = <Kind extends DueKind>(
  due: DueOf[Kind] & { kind: Kind },
  book: Book,
  today: Day
) => {
  const kind: Kind = due.kind;
  return DUE_SOURCES[kind].waysToPay(due, book, today);
};
