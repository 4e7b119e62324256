import dayjs from 'dayjs';
import { addDays, localDay, type Day } from '../calendar';
import { duesOf, type Debts, type Due } from '../debt';

export const REMINDER_TIME = '10:00';
export const MAX_LEAD_DAYS = 7;

/** iOS keeps 64 pending notifications for an app and silently drops the rest. */
const MAX_REMINDERS = 60;

export interface Reminder {
  due: Due;
  /** The day it rings, and 10:00 of that day on the device's clock in epoch milliseconds. */
  day: Day;
  at: number;
}

const ringTimeOn = (day: Day) => dayjs(`${day}T${REMINDER_TIME}`).valueOf();

/**
 * One reminder for each unpaid due date, nearest first: `leadDays` before it, or at the next
 * 10:00 when that has passed, but never after the date itself.
 */
export function planReminders(debts: Debts, leadDays: number, now: number): Reminder[] {
  const today = localDay(now);
  const firstDay = now < ringTimeOn(today) ? today : addDays(today, 1);
  return duesOf(debts, today, { carryOverdue: true })
    .filter((due) => due.date >= firstDay)
    .slice(0, MAX_REMINDERS)
    .map((due) => {
      const wanted = addDays(due.date, -leadDays);
      const day = wanted < firstDay ? firstDay : wanted;
      return { due, day, at: ringTimeOn(day) };
    });
}
