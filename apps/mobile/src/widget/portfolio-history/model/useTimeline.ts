import { rangesReaching } from '@kesedar/core/market';
import { positionsOf } from '@kesedar/core/portfolio';
import {
  instrumentsCharted,
  planSnapshot,
  portfolioTimeline,
  timelineDays,
  type TimelineRange,
} from '@kesedar/core/timeline';
import { dropWhile, noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useCloses, useQuotes } from '~/entity/quote';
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
  const { closes, current, loading, failed } = useCloses(
    instrumentsCharted(positions, from),
    rangesReaching(from, today)
  );
  const market = useMemo(() => ({ closes, quotes, today }), [closes, quotes, today]);

  useEffect(() => {
    // A snapshot that cannot be saved is planned again with the next prices.
    if (current && planSnapshot(book, market).length > 0)
      commit((latest) => planSnapshot(latest, market)).catch(noop);
  }, [book, market, current]);

  const points = useMemo(() => {
    // Each instrument's prices arrive on their own, and nothing is drawn before the last.
    if (loading) return [];
    const options = { days, currency, snapshots: book.PortfolioSnapshot };
    return dropWhile(portfolioTimeline(positions, market, options), ({ value }) => value === null);
  }, [loading, positions, market, days, currency, book.PortfolioSnapshot]);

  return { loading, failed, points, currency, startsToday: from === today };
}
