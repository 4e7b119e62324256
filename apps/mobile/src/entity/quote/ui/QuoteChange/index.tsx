import type { Quote } from '@kesedar/core/api';
import { istanbulDay } from '@kesedar/core/calendar';
import { changeOf, isWidenedQuote, trendOf } from '@kesedar/core/market';
import { Big } from '@kesedar/core/money';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { toneOfChange } from '~/shared/theme';
import { Span } from '~/shared/ui';
import { useIsStale } from '../../model/useQuotes';
import { arrowOf } from '../../model/appearance';

/** Goes inside a Text: "↑ 0.74%", with the day of an earlier close, or else why there is no change. */
export function QuoteChange({ quote }: { quote: Quote }) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const today = useToday();
  if (useIsStale(quote.at))
    return <Span tone="muted">{t('priceFrom', { time: format.moment(quote.at, today) })}</Span>;
  if (isWidenedQuote(quote)) return <Span tone="gold">{t('banks.outOfHours')}</Span>;

  const percent = format.percent(new Big(changeOf(quote).percent).abs(), { decimals: 2 });
  const day = istanbulDay(quote.asOf ?? quote.at);
  return (
    <Span tone={toneOfChange(trendOf(quote))}>
      {`${arrowOf(quote)} ${percent}`.trim()}
      {day < istanbulDay(quote.at) && <Span tone="muted"> · {format.shortDay(day)}</Span>}
    </Span>
  );
}
