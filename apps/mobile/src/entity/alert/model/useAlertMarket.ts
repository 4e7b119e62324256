import type { AlertMarket } from '@kesedar/core/alert';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { offerBoardQuery } from '~/entity/offer';
import { useQuotes } from '~/entity/quote';
import { useNow } from '~/shared/lib';

/** The prices last heard. The stocks and funds in `ids` are kept fresh. */
export function useAlertMarket(ids?: readonly string[]): AlertMarket {
  const quotes = useQuotes(ids);
  const offers = useQuery({ ...offerBoardQuery, enabled: false }).data?.offers;
  const now = useNow();
  return useMemo(() => ({ quotes, offers: offers ?? [], now }), [quotes, offers, now]);
}
