import { MINUTE_MS } from '@kesedar/core/calendar';
import type { OfferBoard } from '@kesedar/core/offer';
import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { offerBoardQuery } from '~/entity/offer';
import { recallReply } from '~/shared/db';
import { newestTime } from '../model/offerTimes';

const WHILE_ARRIVING_MS = 5000;
/** A server that reads no sellers never has any offers. */
const MOST_TRIES_FOR_FIRST_OFFERS = 12;

/** While the server is part-way through a round, more offers are seconds away. */
const isArriving = (board: OfferBoard | undefined, tries: number) =>
  board &&
  (board.offers.length === 0
    ? tries < MOST_TRIES_FOR_FIRST_OFFERS
    : Math.abs(Date.now() - newestTime(board.offers)) < 2 * WHILE_ARRIVING_MS);

/** The last offers known. They are read from the device before the tab is first opened. */
export function useOfferBoard() {
  useEffect(() => void recallReply(offerBoardQuery.queryKey).catch(noop), []);
  return useQuery({ ...offerBoardQuery, enabled: false });
}

/** Asks for offers while its screen is in front. Apart, so that a change of tab redraws nothing. */
export function OfferRunner() {
  useQuery({
    ...offerBoardQuery,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      isArriving(state.data, state.dataUpdateCount) ? WHILE_ARRIVING_MS : MINUTE_MS,
  });
  return null;
}
