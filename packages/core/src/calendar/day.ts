import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';

/** A calendar day as YYYY-MM-DD, so days compare and sort as text. */
export type Day = string;

/** A calendar month as YYYY-MM. */
export type Month = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Türkiye keeps UTC+3 all year. */
export const ISTANBUL_OFFSET_MS = 3 * HOUR_MS;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `toISOString` takes several times as long, so it is left the odd years and invalid dates. */
function utcDay(ms: number): Day {
  const date = new Date(ms);
  const year = date.getUTCFullYear();
  return year >= 1000 && year <= 9999
    ? `${year}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`
    : date.toISOString().slice(0, 10);
}

/** The day on the device's own calendar. */
export const localDay = (instant: Date | number): Day => dayjs(instant).format('YYYY-MM-DD');

/** The market day. */
export const istanbulDay = (instant: Date | number | string): Day =>
  utcDay(new Date(instant).getTime() + ISTANBUL_OFFSET_MS);

export const addDays = (day: Day, days: number): Day => utcDay(Date.parse(day) + days * DAY_MS);

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

export const dayOfMonth = (day: Day) => Number(day.slice(8, 10));

export const monthOf = (day: Day): Month => day.slice(0, 7);

/** Months since year 0: lets long loops step through months without building dates. */
export const monthIndex = (dayOrMonth: Day | Month) =>
  Number(dayOrMonth.slice(0, 4)) * 12 + Number(dayOrMonth.slice(5, 7)) - 1;

export const monthAt: (index: number) => Month = memoize(
  (index: number) => `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`
);

export const addMonths = (month: Month, months: number) => monthAt(monthIndex(month) + months);

const daysInMonth = memoize((month: Month) =>
  daysBetween(`${month}-01`, `${addMonths(month, 1)}-01`)
);

/** The given day of a month, or its last day when the month is shorter. */
export const dayInMonth = (month: Month, date: number): Day =>
  `${month}-${twoDigits(date <= 28 ? date : Math.min(date, daysInMonth(month)))}`;

export const earlierDay = (one: Day, other: Day) => (one < other ? one : other);
export const laterDay = (one: Day, other: Day) => (one > other ? one : other);
