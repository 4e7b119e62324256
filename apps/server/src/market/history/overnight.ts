import { HOUR_MS } from '@kesedar/core/calendar';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { ALWAYS_QUOTED_IDS } from '../instruments';
import { REMEMBERED_FOR_MS, type WantedStocks } from '../quotes/wanted';
import { priceSeries } from '../tables';
import type { PublishedHistory } from './published';
import { dayNumber } from './ranges';

/** By then New York has closed, and the day has ended in UTC too. */
const AFTER_MIDNIGHT_MS = 4 * HOUR_MS;

/**
 * Returns a task to call often. Each night it tops up the closes in use, which takes seconds an
 * instrument, so that the morning's first request finds them ready.
 */
export function createOvernightTopUp(
  { db, now }: ServerContext,
  wanted: WantedStocks,
  published: PublishedHistory
) {
  const night = () => dayNumber(now() - AFTER_MIDNIGHT_MS);
  let lastNight = night();

  return async function topUpWhenDue() {
    if (night() === lastNight) return;
    lastNight = night();
    const inUse = [...ALWAYS_QUOTED_IDS, ...(await wanted.list(REMEMBERED_FOR_MS))];
    const charted = await db
      .select({ id: priceSeries.instrumentId })
      .from(priceSeries)
      .where(and(eq(priceSeries.kind, 'daily'), inArray(priceSeries.instrumentId, inUse)));
    await published.daily.many(charted.map(({ id }) => id));
  };
}
