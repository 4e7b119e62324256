import { DAY_MS, istanbulDay } from '@kesedar/core/calendar';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';

/** Names a chart's points, given as days or instants, as finely as the time between its ends asks. */
export function useDateAxis(times: readonly string[]) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const today = useToday();
  const [first = '', last = first] = [times[0], times.at(-1)];
  const days = (Date.parse(last) - Date.parse(first)) / DAY_MS;
  return (index: number) => {
    const time = times[index] ?? last;
    const day = istanbulDay(time);
    const isLast = index === times.length - 1;
    if (days <= 1.25 && time !== day)
      return index === 0 || isLast ? format.moment(time, today) : format.time(time);
    if (day === today) return t('chart.today');
    if (days < 150 || isLast) return format.shortDay(day);
    return index === 0 || days > 400 ? format.month(day) : format.shortMonth(day);
  };
}
