import dayjs from 'dayjs';
import { compact, sortBy } from 'es-toolkit';
import { addDays, localDay, type Day } from '../calendar';
import { dueKey, duesOf, hasPassed, lastDayFor, type Debts, type Due } from '../debt';

export const REMINDER_TIME = '10:00';
export const MAX_LEAD_DAYS = 7;

/** iOS keeps 64 pending notifications for an app and silently drops the rest. */
const MAX_REMINDERS = 60;

export interface Reminder {
  /** The same for the same reminder, so setting it again replaces it. */
  id: string;
  due: Due;
  /** The day it rings, and 10:00 of that day on the device's clock in epoch milliseconds. */
  day: Day;
  at: number;
}

const ringTimeOn = (day: Day) => dayjs(`${day}T${REMINDER_TIME}`).valueOf();

/**
 * A reminder for each due date, nearest first: `leadDays` before it, or at the next 10:00 when
 * that has passed. A date that rolls to a working day has another on that day, its last.
 */
export function planReminders({ accounts }: Debts, leadDays: number, now: number): Reminder[] {
  const today = localDay(now);
  const firstDay = now < ringTimeOn(today) ? today : addDays(today, 1);
  const reminders = duesOf(accounts, { today, carryOverdue: true })
    .filter((due) => !hasPassed(due, firstDay))
    .slice(0, MAX_REMINDERS)
    .flatMap((due) => {
      const id = dueKey(due);
      const wanted = addDays(due.date, -leadDays);
      const lastDay = lastDayFor(due);
      return compact([
        due.date >= firstDay && { id, due, day: wanted < firstDay ? firstDay : wanted },
        lastDay > due.date && { id: `${id}/last-day`, due, day: lastDay },
      ]);
    });
  return sortBy(reminders, ['day'])
    .slice(0, MAX_REMINDERS)
    .map((reminder) => ({ ...reminder, at: ringTimeOn(reminder.day) }));
}
