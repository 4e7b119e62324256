import { localDay, type Day } from '@kesedar/core/calendar';
import type { Language } from '@kesedar/core/text';
import dayjs from 'dayjs';
import turkish from 'dayjs/locale/tr';

// Calendars and banks write Pzt and Cmt where dayjs has Pts and Cts.
dayjs.locale(
  { ...turkish, weekdaysShort: 'Paz Pzt Sal Çar Per Cum Cmt'.split(' ') },
  undefined,
  true
);

type Instant = string | number;

export function dateFormats(language: Language) {
  const as = (pattern: string) => (when: Instant) => dayjs(when).locale(language).format(pattern);
  const formats = {
    /** 7 Jan 2027 */
    day: as('D MMM YYYY'),
    /** 7 Jan */
    shortDay: as('D MMM'),
    /** Thu 7 Jan, or 7 Oca Per */
    weekday: as(language === 'tr' ? 'D MMM ddd' : 'ddd D MMM'),
    /** Jan */
    shortMonth: as('MMM'),
    /** January */
    monthName: as('MMMM'),
    /** Jan 2027 */
    month: as('MMM YYYY'),
    /** January 2027 */
    longMonth: as('MMMM YYYY'),
    /** 14:32 */
    time: as('HH:mm'),
  };
  return {
    ...formats,
    /** The year only when it is not this one. */
    nearDay: (day: Day, today: Day) =>
      (day.slice(0, 4) === today.slice(0, 4) ? formats.shortDay : formats.day)(day),
    /** The time, with its day when that is not today. */
    moment: (instant: Instant, today: Day) =>
      (localDay(new Date(instant)) === today ? formats.time : as('D MMM HH:mm'))(instant),
  };
}
