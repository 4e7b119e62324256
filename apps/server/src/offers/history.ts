import type { HistoryRange } from '@kesedar/core/api';
import { DAY_MS, HOUR_MS } from '@kesedar/core/calendar';
import { OFFER_INTERVAL_MS, parseOfferSeriesId, seriesPrices } from '@kesedar/core/offer';
import PQueue from 'p-queue';
import type { ServerContext } from '../context';
import {
  FINEST_STEP_MS,
  lastPerStep,
  RANGE_MS,
  thinByAge,
  type Point,
} from '../market/history/ranges';
import { loadSeries, saveSeries } from '../market/history/series-store';
import { loadOffers } from './store';

/** Charts draw points at equal distances, so a line takes the step of its oldest part. */
function evenlySpaced(points: Point[]) {
  const spanMs = (points.at(-1)?.at ?? 0) - (points[0]?.at ?? 0);
  if (spanMs <= RANGE_MS['1D']) return points;
  return lastPerStep(points, () => (spanMs <= RANGE_MS['1W'] ? HOUR_MS : DAY_MS));
}

export function createOfferHistory({ db, now }: ServerContext) {
  // Every seller's visit rewrites the series of the cheapest, so they take turns.
  const writes = new PQueue({ concurrency: 1 });
  const pointsOf = async (id: string) => (await loadSeries(db, id, 'recorded'))?.points ?? [];

  async function append(instrumentId: string, price: number) {
    const points = await pointsOf(instrumentId);
    const last = points.at(-1);
    // The cheapest falls as a round's sellers answer one by one. Only the outcome is history.
    if (last && now() - last.at < FINEST_STEP_MS) last.price = price;
    else points.push({ at: now(), price });
    await saveSeries(db, {
      instrumentId,
      kind: 'recorded',
      points: thinByAge(points, RANGE_MS['1Y']),
      refreshAt: now() + OFFER_INTERVAL_MS,
    });
  }

  return {
    /** Notes a seller's prices, and the cheapest price of each product that it sells. */
    record: (sellerId: string) =>
      writes.add(async () => {
        const offers = await loadOffers(db, now());
        for (const { id, price } of seriesPrices(offers, sellerId, now())) await append(id, price);
      }),

    async historyOf(instrumentId: string, range: HistoryRange) {
      const id = parseOfferSeriesId(instrumentId);
      if (!id) return undefined;
      const points = (await pointsOf(id)).filter(({ at }) => at >= now() - RANGE_MS[range]);
      return evenlySpaced(points).map(({ at, price }) => ({
        instrumentId,
        at: new Date(at).toISOString(),
        price,
      }));
    },
  };
}
