import { addDays, weekdayOf, type Day } from '../calendar';
import { FEAST_DAYS, NATIONAL_HOLIDAYS } from './tables';

export const isWorkingDay = (day: Day) =>
  weekdayOf(day) % 6 !== 0 && !NATIONAL_HOLIDAYS.has(day.slice(5)) && !FEAST_DAYS.has(day);

/** The day itself when banks are open, else the first open day after it. */
export const workingDayFrom = (day: Day): Day =>
  isWorkingDay(day) ? day : workingDayFrom(addDays(day, 1));
