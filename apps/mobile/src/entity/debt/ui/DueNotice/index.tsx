import { isOverdue, type Due } from '@kesedar/core/debt';
import { workingDayFrom } from '@kesedar/core/regulation';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { Notice } from '~/shared/ui';
import { useDueWords } from '../../model/useDueWords';

interface DueNoticeProps {
  due: Due;
  /** Whether to say which debt it is, or which of that debt's payments. */
  by: 'name' | 'what';
  onPress?: () => unknown;
}

export function DueNotice({ due, by, onPress }: DueNoticeProps) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const words = useDueWords();
  const today = useToday();
  const overdue = isOverdue(due.date, today);
  const amount = format.kurus(due.amount, { decimals: 0 });
  const when = words.when(due.date < today ? workingDayFrom(due.date) : due.date, today);
  const coming = due.kind === 'overdraft' ? 'due.interest' : 'due.coming';
  const lines = [`${words[by](due)} · ${format.weekday(due.date)}`, !overdue && words.grace(due)];
  return (
    <Notice
      icon={overdue ? 'alert-circle-outline' : 'alarm-outline'}
      tone={overdue ? 'loss' : 'gold'}
      title={t(overdue ? 'due.overdue' : coming, { amount, when })}
      message={compact(lines).join('\n')}
      onPress={onPress}
    />
  );
}
