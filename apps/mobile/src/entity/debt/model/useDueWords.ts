import { daysBetween, type Day } from '@kesedar/core/calendar';
import { hasPassed, lastDayFor, type Due } from '@kesedar/core/debt';
import { waitsOnComputedFeast } from '@kesedar/core/regulation';
import { useMemo } from 'react';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { displayOf } from './table';

/** How a due date is worded, on screen and in a reminder alike. */
export function useDueWords() {
  const { t } = useTranslation('debts');
  const format = useFormat();
  return useMemo(() => {
    const name = (due: Due) => displayOf(due).nameOf(due);
    /** Between its own date and the last day the bank accepts, it counts to that day. */
    function when(due: Due, seenOn: Day) {
      if (hasPassed(due, seenOn)) return t('due.ago', { count: daysBetween(due.date, seenOn) });
      const days = daysBetween(seenOn, due.date < seenOn ? lastDayFor(due) : due.date);
      return t(`when.${(['today', 'tomorrow'] as const)[days] ?? 'later'}`, { days });
    }
    return {
      name,
      when,
      what: (due: Due) => displayOf(due).whatOf(due),
      reminder: (due: Due, ringsOn: Day) =>
        displayOf(due).reminderOf({ name: name(due), when: when(due, ringsOn) }, due),
      /** Only for a payment that falls on a weekend or a holiday. */
      grace(due: Due, seenOn: Day) {
        const lastDay = lastDayFor(due);
        if (due.incoming || lastDay === due.date || lastDay < seenOn) return undefined;
        return t(waitsOnComputedFeast(due.date) ? 'due.expectedUntil' : 'due.acceptedUntil', {
          day: format.weekday(lastDay),
        });
      },
    };
  }, [t, format]);
}

export type DueWords = ReturnType<typeof useDueWords>;
