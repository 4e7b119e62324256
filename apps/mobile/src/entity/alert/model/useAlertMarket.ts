import { watchedBy, type AlertMarket } from '@kesedar/core/alert';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { offerBoardQuery } from '~/entity/offer';
import { stockActionsQuery, useQuotes } from '~/entity/quote';
import { useRecords } from '~/shared/db';
import { useServerNow } from '~/shared/lib';

/** The prices last heard. The stocks and funds in `ids` are kept fresh. */
export function useAlertMarket(ids?: readonly string[]): AlertMarket {
  const quotes = useQuotes(ids);
  const offers = useQuery({ ...offerBoardQuery, enabled: false }).data?.offers;
  const stocks = useQuery({
    ...stockActionsQuery(watchedBy(useRecords('PriceAlert')).stocks),
    placeholderData: keepPreviousData,
  }).data;
  const now = useServerNow();
  return useMemo(
    () => ({ quotes, offers: offers ?? [], stocks: stocks ?? [], now }),
    [quotes, offers, stocks, now]
  );
}
