import { useTranslation } from '~/shared/i18n';
import { Text, unbroken } from '~/shared/ui';
import { useCardFormat } from '../../model/useCardFormat';
import type { CardProps } from '../withRoutedCard';

const TONES = { overdue: 'loss', due: 'gold', coming: 'muted' } as const;

/** "₺18,420 due Mon 11 Jan": what a balance asks for next, as part of a caption. */
export function NextDue({ ledger }: CardProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'row' });
  const format = useCardFormat(ledger);
  const [due] = ledger.dues;
  if (!due) return t('clear', { day: format.shortDay(ledger.openStatement.cutDate) });
  const { status, dueDate, estimatedInterest } = due;
  const asEstimate = status === 'overdue' ? 'overdueEstimated' : 'estimated';
  return (
    <Text size="caption" tone={TONES[status]}>
      {t(estimatedInterest > 0 ? asEstimate : status, {
        amount: format.kurus(due.amount, { decimals: due.amount < 1_00 ? 2 : 0 }),
        day: unbroken((status === 'due' ? format.weekday : format.shortDay)(dueDate)),
      })}
    </Text>
  );
}
