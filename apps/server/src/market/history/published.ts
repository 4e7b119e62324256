import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kesedar/core/calendar';
import { sortBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/errors';
import { createLeases, SourceError, type SourceRequest, type Sources } from '../../outbound';
import { isListedId } from '../instruments';
import { factorBetween, isPrice } from '../price';
import type { PriceLookup } from '../quotes/units';
import { ifInTime, singleFlight } from '../waiting';
import { RANGE_MS, thinByAge, type Point } from './ranges';
import { loadSeries, saveSeries } from './series-store';

export type Grain = 'intraday' | 'daily';

export interface HistoryQuery {
  id: string;
  grain: Grain;
  from: number;
  to: number;
}

export interface HistorySource {
  name: string;
  /** An instrument it surely has, for `npm run sources:check`. */
  probeId: string;
  covers(id: string, grain: Grain): boolean;
  /** Empty when the source works but has nothing trustworthy on this instrument. */
  read(request: SourceRequest, query: HistoryQuery): Promise<Point[]>;
}

const GRAINS = {
  intraday: { keepMs: 8 * DAY_MS, freshMs: 5 * MINUTE_MS, overlapMs: HOUR_MS },
  daily: { keepMs: RANGE_MS['5Y'], freshMs: 6 * HOUR_MS, overlapMs: 3 * DAY_MS },
};
const RETRY_AFTER_MS = 2 * MINUTE_MS;
const FILL_LEASE_MS = MINUTE_MS;
const LEASE_CHECK_MS = 200;
const SPIKE = 1.3;
const OTHER_UNIT = 5;

function isSpike({ price }: Point, index: number, points: Point[]) {
  const [before, after] = [points[index - 1]?.price, points[index + 1]?.price];
  if (!before || !after) return false;
  return price > Math.max(before, after) * SPIKE || price < Math.min(before, after) / SPIKE;
}

/** History that sources publish: fetched when first asked for, then stored and topped up. */
export function createPublishedHistory(
  context: ServerContext,
  sources: Sources,
  historySources: HistorySource[],
  livePriceOf: PriceLookup
) {
  const { db, now } = context;
  const leases = createLeases(context);
  const shared = singleFlight<Point[]>();

  function checked(read: Point[], { id, to }: HistoryQuery) {
    const usable = read.filter(({ at, price }) => isPrice(price) && at > 0 && at <= to);
    const points = sortBy(usable, ['at']).filter((...point) => !isSpike(...point));
    const [latest, live] = [points.at(-1)?.price, livePriceOf(id)];
    if (!isListedId(id) && latest && live && factorBetween(latest, live) > OTHER_UNIT) {
      throw new SourceError('History is in another unit');
    }
    return points;
  }

  async function fetchPoints(query: HistoryQuery) {
    for (const { name, covers, read } of historySources) {
      if (!covers(query.id, query.grain)) continue;
      const points = await sources.onDemand(name, async (request) =>
        checked(await read(request, query), query)
      );
      if (points?.length) return points;
    }
    return [];
  }

  async function topUp(id: string, grain: Grain) {
    const { points: old = [], refreshAt = 0 } = (await loadSeries(db, id, grain)) ?? {};
    if (refreshAt > now()) return old;
    const { keepMs, freshMs, overlapMs } = GRAINS[grain];
    const from = Math.max(now() - keepMs, (old.at(-1)?.at ?? 0) - overlapMs);
    const fetched = await fetchPoints({ id, grain, from, to: now() });
    const kept = old.filter(({ at }) => at < (fetched[0]?.at ?? Infinity));
    const points = thinByAge([...kept, ...fetched], keepMs);
    const waitMs = fetched.length > 0 ? freshMs : RETRY_AFTER_MS;
    await saveSeries(db, { instrumentId: id, kind: grain, points, refreshAt: now() + waitMs });
    return points;
  }

  /** Instances take turns, so the second finds the series fresh and asks nobody. */
  async function topUpInTurn(lease: string, id: string, grain: Grain) {
    while (!(await leases.take(lease, FILL_LEASE_MS))) await sleep(LEASE_CHECK_MS);
    return topUp(id, grain).finally(() => leases.release(lease));
  }

  return async function published(id: string, grain: Grain) {
    if (!historySources.some(({ covers }) => covers(id, grain))) return [];
    const stored = await loadSeries(db, id, grain);
    if (stored && stored.refreshAt > now()) return stored.points;
    const key = `history ${id} ${grain}`;
    const points =
      (await ifInTime(shared(key, () => topUpInTurn(key, id, grain)))) ?? stored?.points;
    if (points) return points;
    throw new HttpError(503, 'busy', 'This history is still being fetched. Try again shortly.');
  };
}

export type PublishedHistory = ReturnType<typeof createPublishedHistory>;
