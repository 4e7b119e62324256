import { dayField } from '@kesedar/core/form';
import { toDecimal } from '@kesedar/core/money';
import {
  isQuoted,
  quoteOfHolding,
  TRANSACTION_RULES,
  type DayMarket,
  type Holding,
  type TransactionFormValues,
} from '@kesedar/core/portfolio';
import { useDayValues } from '~/entity/holding';
import { useDayRates, useIsStale, useQuotes } from '~/entity/quote';
import { useToday } from '~/shared/lib';

/** The market on the form's date, for its holding and kind. */
export function useDayMarket(
  values: TransactionFormValues,
  stored: Holding | undefined
): DayMarket {
  const today = useToday();
  const holding = { ...values, manualPrice: stored?.manualPrice };
  // A year is typed digit by digit, and the years on the way are not worth a request.
  const day = dayField({ notAfter: today }).safeParse(values.date).data;
  const quote = quoteOfHolding(holding, useQuotes([values.instrumentId]));
  const live = useIsStale(quote?.at) ? undefined : quote;
  const { closeOf, valueOn } = useDayValues(day && isQuoted(holding) ? [{ holding, day }] : []);
  const isValued = TRANSACTION_RULES[values.kind].price === 'dayValue';
  const value = day && isValued ? valueOn(holding, day) : undefined;
  const known = { value, rates: useDayRates(value?.day ?? day ?? '') };

  if (day === today)
    return { ...known, bid: live && toDecimal(live.bid), ask: live && toDecimal(live.ask) };
  const close = day && closeOf(holding, day);
  return { ...known, bid: close, ask: close };
}
