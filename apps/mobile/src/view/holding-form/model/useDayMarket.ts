import type { Day } from '@kesedar/core/calendar';
import { toDecimal } from '@kesedar/core/money';
import { quoteOfHolding, type DayMarket, type HoldingKey } from '@kesedar/core/portfolio';
import { digitsOf, useDayRates, useIsStale, usePriceOn, useQuotes } from '~/entity/quote';
import { useToday } from '~/shared/lib';

export function useDayMarket(holding: HoldingKey, date: Day): DayMarket & { quoted: boolean } {
  const { instrumentId } = holding;
  const quote = quoteOfHolding(holding, useQuotes([instrumentId]));
  const live = useIsStale(quote?.at) ? undefined : quote;
  const close = usePriceOn(quote?.instrumentId ?? instrumentId, date);
  const known = { quoted: quote !== undefined, rates: useDayRates(date) };

  if (date === useToday())
    return { ...known, bid: live && toDecimal(live.bid), ask: live && toDecimal(live.ask) };
  const price = close && toDecimal(close, digitsOf(instrumentId).decimals);
  return { ...known, bid: price, ask: price };
}
