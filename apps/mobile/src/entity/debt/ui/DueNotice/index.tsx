import type { Day } from '@kesedar/core/calendar';
import { hasPassed, isOverdue, type Due } from '@kesedar/core/debt';
import { compact } from 'es-toolkit';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { dotted, Notice, unbroken } from '~/shared/ui';
import { sumText } from '../../model/sumText';
import { useDueWords } from '../../model/useDueWords';

export const urgencyOf = (overdue: boolean) =>
  overdue
    ? ({ icon: 'alert-circle-outline', tone: 'loss' } as const)
    : ({ icon: 'alarm-outline', tone: 'gold' } as const);

function titleOf(due: Due, today: Day) {
  if (isOverdue(due, today)) return 'overdue';
  if (hasPassed(due, today)) return due.incoming ? 'awaited' : 'taken';
  if (due.incoming) return 'incoming';
  return due.estimated ? 'about' : 'coming';
}

interface DueNoticeProps {
  due: Due;
  /** Whether to say which debt it is, or which of that debt's payments. */
  by: 'name' | 'what';
  lastLine?: string;
  onPress?: () => unknown;
}

export function DueNotice({ due, by, lastLine, onPress }: DueNoticeProps) {
  const { t } = useTranslation(['debts', 'cards']);
  const format = useFormat();
  const words = useDueWords();
  const today = useToday();
  const brief = (amount: number) => sumText({ unit: due.unit, amount }, format, { decimals: 0 });
  const least =
    due.minimum > 0 && due.minimum < due.amount && t('due.least', { amount: brief(due.minimum) });
  const lines = [
    dotted(
      words[by](due),
      due.minimumPaid ? t('cards:due.minimumPaid') : least,
      unbroken(format.weekday(due.date))
    ),
    words.grace(due, today),
    lastLine,
  ];
  return (
    <Notice
      {...urgencyOf(isOverdue(due, today))}
      title={t(`due.${titleOf(due, today)}`, {
        amount: brief(due.amount),
        when: words.when(due, today),
      })}
      message={compact(lines).join('\n')}
      onPress={onPress}
    />
  );
}
