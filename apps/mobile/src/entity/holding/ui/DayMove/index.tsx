import type { Quote } from '@kesedar/core/api';
import { istanbulDay } from '@kesedar/core/calendar';
import { changeOf, trendOf } from '@kesedar/core/market';
import { arrowOf, useIsStale } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { toneOfChange } from '~/shared/theme';
import { Span, unbroken } from '~/shared/ui';

interface DayMoveProps {
  quote: Quote | undefined;
  /** Says which day moved, where the arrow could be taken for the holding's own profit. */
  dated?: boolean;
}

/** Goes inside a Text, after a price: " ↑ 0.7%". Absent when the price has not moved. */
export function DayMove({ quote, dated }: DayMoveProps) {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const today = useToday();
  const stale = useIsStale(quote?.at);
  if (!quote || trendOf(quote) === 0) return null;
  const size = Math.abs(Number(changeOf(quote).percent));
  const move = `${arrowOf(quote)}\u00a0${format.percent(size, { maxDecimals: size < 0.1 ? 2 : 1 })}`;
  const day = istanbulDay(quote.asOf ?? quote.at);
  const when = day < today ? `(${format.shortDay(day)})` : t('movedToday');
  return (
    <Span tone={stale ? 'muted' : toneOfChange(trendOf(quote))}>
      {dated ? ` ${move}\u00a0${unbroken(when)}` : ` ${move}`}
    </Span>
  );
}
