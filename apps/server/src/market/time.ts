import { addDays, istanbulDay, weekdayOf, type Day } from '@kesedar/core/calendar';
import { isWorkingDay } from '@kesedar/core/regulation';

/** Reads `2026-10-29 16:54:19` or `29.10.2026 16:54:19`, with or without the time. */
export function istanbulTime(text: string) {
  const [date = '', time = '00:00'] = text.trim().split(' ');
  return Date.parse(`${date.replace(/^(\d\d)\D(\d\d)\D(\d{4})$/, '$3-$2-$1')}T${time}+03:00`);
}

/** Where a day's closing price stands on a chart. */
export const closingTime = (date: string) => istanbulTime(`${date} 18:00`);

/** The last second of the day. */
export const dayEnd = (day: Day) => istanbulTime(`${day} 23:59:59`);

export const dayFirst = (day: Day, separator: string) => day.split('-').reverse().join(separator);

export const isoTime = (at: number) => new Date(at).toISOString();

export const isWeekend = (day: Day) => weekdayOf(day) % 6 === 0;

export function workingDayBefore(day: Day, count = 1): Day {
  if (count === 0) return day;
  const earlier = addDays(day, -1);
  return workingDayBefore(earlier, count - Number(isWorkingDay(earlier)));
}

export function lastClosingTime(now: number) {
  const today = istanbulDay(now);
  return closingTime(
    isWorkingDay(today) && now >= closingTime(today) ? today : workingDayBefore(today)
  );
}

/** World markets rest at the weekend, so a price stamped then dates from Friday night. */
export function lastWeekdayTime(at: number): number {
  if (Number.isNaN(at) || !isWeekend(istanbulDay(at))) return at;
  return lastWeekdayTime(istanbulTime(istanbulDay(at)) - 1000);
}
