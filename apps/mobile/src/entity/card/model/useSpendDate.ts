import type { Day } from '@kesedar/core/calendar';
import { undatedSince, type CardLedger, type CardSpend } from '@kesedar/core/card';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';

/** A spend's day as `dayText` words it, or its first month where the day is not known. */
export function useSpendDate({ calendar }: CardLedger) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  return (spend: CardSpend, dayText: (day: Day) => string) => {
    const since = undatedSince(spend, calendar);
    return since ? t('lists.since', { month: format.month(since) }) : dayText(spend.date);
  };
}
