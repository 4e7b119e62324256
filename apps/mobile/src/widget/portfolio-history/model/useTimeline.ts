import { positionsOf } from '@kesedar/core/portfolio';
import {
  closesCharted,
  planSnapshot,
  portfolioTimeline,
  timelineDays,
  type TimelineRange,
} from '@kesedar/core/timeline';
import { dropWhile, noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useDailyCloses, useQuotes } from '~/entity/quote';
import { commit, useBook, useSetting } from '~/shared/db';
import { useToday } from '~/shared/lib';

export function useTimeline(range: TimelineRange) {
  const book = useBook();
  const currency = useSetting('displayCurrency');
  const today = useToday();
  const quotes = useQuotes();
  const positions = useMemo(() => positionsOf(book), [book]);
  const days = useMemo(() => timelineDays(positions, range, today), [positions, range, today]);
  const from = days[0] ?? today;
  const needs = useMemo(() => closesCharted(positions, from), [positions, from]);
  const { closes, ...arrival } = useDailyCloses(needs);
  const market = useMemo(() => ({ closes, quotes, today }), [closes, quotes, today]);
  const complete = arrival.missing.length === 0;

  useEffect(() => {
    // A snapshot that cannot be saved is planned again with the next prices.
    if (complete && planSnapshot(book, market).length > 0)
      commit((latest) => planSnapshot(latest, market)).catch(noop);
  }, [book, market, complete]);

  const points = useMemo(() => {
    if (market.closes.size === 0) return [];
    const options = { days, currency, snapshots: book.PortfolioSnapshot };
    const all = portfolioTimeline(positions, market, options);
    return dropWhile(all, ({ value, missing }) => value === null && !missing);
  }, [positions, market, days, currency, book.PortfolioSnapshot]);

  return { arrival, points, currency, startsToday: from === today };
}
