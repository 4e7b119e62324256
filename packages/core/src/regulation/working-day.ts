import { range } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import { addDays, weekdayOf, type Day } from '../calendar';
import { ruleOn } from './dated-rule';
import { FEASTS } from './feasts';
import { NATIONAL_HOLIDAYS } from './tables';

const feastsByDay = memoizeOne(
  (feasts: typeof FEASTS.entries) =>
    new Map(
      feasts.flatMap((feast) =>
        range(feast.days).map((nth) => [addDays(feast.from, nth), feast] as const)
      )
    )
);

export const feastOn = (day: Day) => feastsByDay(FEASTS.entries).get(day);

export const isWorkingDay = (day: Day) =>
  weekdayOf(day) % 6 !== 0 &&
  !ruleOn(NATIONAL_HOLIDAYS, day).days.includes(day.slice(5)) &&
  !feastOn(day);

/** The day itself when banks are open, else the first open day after it. */
export const workingDayFrom = (day: Day): Day =>
  isWorkingDay(day) ? day : workingDayFrom(addDays(day, 1));

/** Whether `workingDayFrom` passes over a feast whose date is computed, and so may be a day off. */
export const waitsOnComputedFeast = (day: Day): boolean =>
  !isWorkingDay(day) && (feastOn(day)?.computed || waitsOnComputedFeast(addDays(day, 1)));
