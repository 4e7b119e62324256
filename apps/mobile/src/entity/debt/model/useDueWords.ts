import { daysBetween, type Day } from '@kesedar/core/calendar';
import type { Due } from '@kesedar/core/debt';
import { workingDayFrom } from '@kesedar/core/regulation';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';
import { useLoanName } from './useLoanName';

/** How a due date is worded, on screen and in a reminder alike. */
export function useDueWords() {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const loanName = useLoanName();
  return useMemo(
    () => ({
      name(due: Due) {
        if (due.kind === 'loan') return loanName(due.debt);
        return due.kind === 'card' ? due.debt.name : due.debt.bank;
      },
      what(due: Due) {
        if (due.kind === 'overdraft') return t('due.estimate');
        if (due.kind === 'card') return t(due.closed ? 'due.statement' : 'due.comingStatement');
        return t('due.instalment', { no: due.row.no, term: due.debt.termMonths });
      },
      when(day: Day, seenOn: Day) {
        const days = daysBetween(seenOn, day);
        return t(`when.${(['today', 'tomorrow'] as const)[days] ?? 'later'}`, { days });
      },
      /** Only for a payment that falls on a weekend or a holiday. */
      grace({ kind, date }: Due) {
        const payBy = workingDayFrom(date);
        if (kind === 'overdraft' || payBy === date) return undefined;
        return t('due.acceptedUntil', { day: format.weekday(payBy) });
      },
    }),
    [t, format, loanName]
  );
}

export type DueWords = ReturnType<typeof useDueWords>;
