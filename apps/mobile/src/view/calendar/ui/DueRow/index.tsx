import { daysBetween, type Day } from '@kesedar/core/calendar';
import { isOverdue, type Due } from '@kesedar/core/debt';
import { useTranslation } from 'react-i18next';
import { DebtTile, useDueWords } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { Row } from '~/shared/ui';

const SOON_DAYS = 7;

interface DueRowProps {
  due: Due;
  today: Day;
  onPress: () => unknown;
}

export function DueRow({ due, today, onPress }: DueRowProps) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const words = useDueWords();
  const overdue = isOverdue(due.date, today);
  const daysLeft = daysBetween(today, due.date);

  function urgency() {
    if (overdue) return t('due.late', { count: -daysLeft });
    if (daysLeft < 0) return words.grace(due);
    return daysLeft <= SOON_DAYS && words.when(due.date, today);
  }

  return (
    <Row
      leading={<DebtTile of={due} />}
      title={words.name(due)}
      subtitle={`${format.weekday(due.date)} · ${words.what(due)}`}
      value={format.kurus(due.amount)}
      note={urgency()}
      noteTone={overdue ? 'loss' : 'gold'}
      onPress={onPress}
    />
  );
}
