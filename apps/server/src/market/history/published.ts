import { DAY_MS, HOUR_MS, istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { mapValues, sortBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { SourceError, type SourceRequest, type Sources } from '../../outbound';
import { isListedId, marketOf } from '../instruments';
import { createKeeper } from '../keeper';
import { factorBetween, isPrice } from '../price';
import type { Board } from '../quotes/board';
import { isOpenAt } from '../quotes/markets';
import { dayEnd, workingDayBefore } from '../time';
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

/** Closes that reach the last working day last until midnight. Today's price is the live quote. */
function closesLastUntil(points: Point[], now: number) {
  const today = istanbulDay(now);
  const isWhole = istanbulDay(points.at(-1)?.at ?? 0) >= workingDayBefore(today);
  return Math.min(dayEnd(today) + 1000, isWhole ? Infinity : now + HOUR_MS);
}

const GRAINS = {
  intraday: {
    keepMs: 8 * DAY_MS,
    overlapMs: HOUR_MS,
    lastsUntil: (_points: Point[], now: number) => now + 5 * MINUTE_MS,
  },
  daily: { keepMs: RANGE_MS['5Y'], overlapMs: 3 * DAY_MS, lastsUntil: closesLastUntil },
};
const SPIKE = 1.3;
const OTHER_UNIT = 5;
const SAME_BANK = { lastPoints: 10, factor: 1.001 };

function isSpike({ price }: Point, index: number, points: Point[]) {
  const [before, after] = [points[index - 1]?.price, points[index + 1]?.price];
  if (!before || !after) return false;
  return price > Math.max(before, after) * SPIKE || price < Math.min(before, after) / SPIKE;
}

/** A source's codes for banks are known second-hand, so a series has to end at the bank's live ask. */
function dealingHoursOf(id: string, points: Point[], liveAsk?: number) {
  if (!liveAsk || points.length === 0) return [];
  const isLive = ({ price }: Point) => factorBetween(price, liveAsk) < SAME_BANK.factor;
  if (!points.slice(-SAME_BANK.lastPoints).some(isLive))
    throw new SourceError(`Not the history of ${id}`);
  return points.filter(({ at }) => isOpenAt(id, at));
}

/** History that sources publish: fetched when first asked for, then stored and topped up. */
export function createPublishedHistory(
  context: ServerContext,
  sources: Sources,
  historySources: HistorySource[],
  board: Board
) {
  const { db, now } = context;

  function checked(read: Point[], { id, to }: HistoryQuery) {
    const usable = read.filter(({ at, price }) => isPrice(price) && at > 0 && at <= to);
    const points = sortBy(usable, ['at']).filter((...point) => !isSpike(...point));
    const [latest, live] = [points.at(-1)?.price, board.quoteOf(id)?.ask];
    if (!isListedId(id) && latest && live && factorBetween(latest, live) > OTHER_UNIT) {
      throw new SourceError('History is in another unit');
    }
    const trusted = marketOf(id) === 'bank' ? dealingHoursOf(id, points, live) : points;
    return trusted.length > 0 ? trusted : null;
  }

  return mapValues(GRAINS, ({ keepMs, overlapMs, lastsUntil }, grain) =>
    createKeeper<Point>(context, sources, {
      name: `history ${grain}`,
      sourcesOf: (id) =>
        historySources
          .filter(({ covers }) => covers(id, grain))
          .map(({ name, read }) => ({
            name,
            async read(request, stored) {
              const from = Math.max(now() - keepMs, (stored.at(-1)?.at ?? 0) - overlapMs);
              const query = { id, grain, from, to: now() };
              return checked(await read(request, query), query);
            },
          })),
      async load(id) {
        const series = await loadSeries(db, id, grain);
        return series && { items: series.points, refreshAt: series.refreshAt };
      },
      async save(instrumentId, fetched, stored) {
        const kept = stored.filter(({ at }) => at < (fetched[0]?.at ?? Infinity));
        const points = thinByAge([...kept, ...fetched], keepMs);
        await saveSeries(db, {
          instrumentId,
          kind: grain,
          points,
          refreshAt: lastsUntil(points, now()),
        });
        return points;
      },
    })
  );
}

export type PublishedHistory = ReturnType<typeof createPublishedHistory>;
