import { groupBy, range } from 'es-toolkit';
import { dayInMonth, monthAt, monthIndex, type Day, type Month } from '../calendar';
import type { Kurus } from '../money';
import { put, remove, repeatableId, type Records, type Write } from '../record';
import type { Regular } from './records';

export interface Occurrence {
  regular: Regular;
  date: Day;
  /** Zero in a month that is skipped. */
  amount: Kurus;
}

/** Each time that income or a bill comes round between two days, both included. */
export function occurrencesOf(book: Records<'Regular' | 'RegularChange'>, from: Day, to: Day) {
  const changes = groupBy(book.RegularChange, ({ regularId }) => regularId);
  const months = range(monthIndex(from), monthIndex(to) + 1).map(monthAt);
  const occurrences: Occurrence[] = [];
  for (const regular of book.Regular) {
    const { id, day, monthOfYear, until = to } = regular;
    for (const month of months) {
      if (monthOfYear && monthOfYear !== Number(month.slice(5))) continue;
      const date = dayInMonth(month, day);
      const { amount } = changes[id]?.find((change) => change.month === month) ?? regular;
      if (date >= from && date <= to && date <= until) occurrences.push({ regular, date, amount });
    }
  }
  return occurrences;
}

/** The usual amount takes the month's change away. */
export function planMonthChange(regular: Regular, month: Month, amount: Kurus): Write {
  const id = repeatableId('RegularChange', regular.id, month);
  return amount === regular.amount
    ? remove('RegularChange', id)
    : put('RegularChange', { id, regularId: regular.id, month, amount });
}
