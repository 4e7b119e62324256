import { daysBetween, type Day } from '@kesedar/core/calendar';
import { isOverdue, SOON_DAYS, type Due } from '@kesedar/core/debt';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Row } from '~/shared/ui';
import { sumText } from '../../model/sumText';
import { useDueWords } from '../../model/useDueWords';
import { DebtTile } from '../DebtTile';

interface DueRowProps {
  due: Due;
  today: Day;
  onPress: () => unknown;
}

export function DueRow({ due, today, onPress }: DueRowProps) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const words = useDueWords();
  const overdue = isOverdue(due, today);
  const daysLeft = daysBetween(today, due.date);

  function urgency() {
    if (overdue) return t('due.late', { count: -daysLeft });
    if (daysLeft < 0) return words.grace(due, today) ?? words.when(due, today);
    return daysLeft <= SOON_DAYS && words.when(due, today);
  }

  return (
    <Row
      leading={<DebtTile of={due} />}
      title={words.name(due)}
      subtitle={`${format.weekday(due.date)} · ${words.what(due)}`}
      value={`${due.incoming ? '+' : ''}${sumText(due, format)}`}
      valueTone={due.incoming ? 'gain' : 'ink'}
      note={urgency()}
      noteTone={overdue ? 'loss' : 'gold'}
      onPress={onPress}
    />
  );
}
