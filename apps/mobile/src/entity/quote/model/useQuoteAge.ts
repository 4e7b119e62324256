import type { Quote } from '@kesedar/core/api';
import { istanbulDay } from '@kesedar/core/calendar';
import { priceNatureOf } from '@kesedar/core/market';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { useIsStale, usePriceStatus } from './useQuotes';

/** What kind of price it is and of when: live, delayed, a close, a fund's daily one, or kept. */
export function useQuoteAge(quote: Quote | undefined) {
  const { t } = useTranslation('markets');
  const format = useFormat();
  const today = useToday();
  const { live } = usePriceStatus();
  const stale = useIsStale(quote?.at);
  if (!quote) return undefined;
  const { at, asOf = at, delayMinutes: minutes } = quote;
  if (stale || !live)
    return { live: false, text: t('priceFrom', { time: format.moment(at, today) }) };
  const nature = priceNatureOf(quote);
  const when = {
    time: format.moment(asOf, today),
    day: format.shortDay(istanbulDay(asOf)),
    minutes,
  };
  return { live: nature === 'live', text: t(`instrument.natures.${nature}`, when) };
}
