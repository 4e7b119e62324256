// Joins published history, the server's own record and the live quote into one line.
import { DAY_MS, HOUR_MS, istanbulDay } from '@kesedar/core/calendar';
import { sortBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { withoutFloatNoise } from '../price';
import type { Board } from '../quotes/board';
import { isOpenAt } from '../quotes/markets';
import { istanbulTime } from '../time';
import type { Grain } from './published';
import { dayNumber, fillGaps, lastPerStep, type Point } from './ranges';
import {
  endingWith,
  guideOf,
  loadRecord,
  loadRecords,
  premiumNow,
  type PriceRecord,
} from './recorded';

const ESTIMATE_DIGITS = 6;

const scaled = (points: Point[], premium: number) =>
  points.map(({ at, price }) => ({
    at,
    price: withoutFloatNoise(price * premium, ESTIMATE_DIGITS),
    estimated: true,
  }));

/** One point a day: the main series' last, or on a day that it lacks, the filler's. */
function fillDays(main: Point[], filler: Point[]) {
  const days = new Set(main.map(({ at }) => dayNumber(at)));
  const missing = filler.filter(({ at }) => !days.has(dayNumber(at)));
  return lastPerStep(
    missing.length > 0 ? sortBy([...main, ...missing], ['at']) : main,
    () => DAY_MS
  );
}

/** The instrument whose published history an instrument's line is drawn from. */
export const publishedIdOf = (id: string) => guideOf(id) ?? id;

/** Each line takes `market`, the published history of `publishedIdOf(id)`. */
export function createLines({ db, now }: ServerContext, board: Board) {
  function seriesOf(id: string, market: Point[], grain: Grain, record: PriceRecord) {
    const guide = guideOf(id);
    if (!guide) return { main: market, filler: record.points };

    // The last days go by the premium of now. Past years keep the first seen, so that they stay put.
    const premium =
      (grain === 'daily' ? record.premium : undefined) ??
      premiumNow(board, id) ??
      record.premium ??
      (guide === id ? 1 : undefined);
    const isClosing = ({ at }: Point) => !isOpenAt(id, at + HOUR_MS);
    return {
      main: grain === 'daily' ? record.points.filter(isClosing) : record.points,
      filler: premium ? scaled(market, premium) : [],
    };
  }

  return {
    /** `atBank` is what is published of a bank's own prices. */
    async upToNow(id: string, market: Point[], grain: Grain, atBank: Point[] = []) {
      const { main, filler } = seriesOf(id, market, grain, await loadRecord(db, id));
      const live = endingWith(board.quoteOf(id), sortBy([...main, ...atBank], ['at']));
      const end = live.at(-1)?.at ?? Infinity;
      const earlier = filler.filter(({ at }) => at < end);
      return grain === 'daily' ? fillDays(live, earlier) : fillGaps(live, earlier, HOUR_MS);
    },

    /** Of days that have ended. A price from such a day that still stands today was its close. */
    async closes(ids: string[]) {
      const midnight = istanbulTime(istanbulDay(now()));
      const recordOf = await loadRecords(db, ids);
      return (id: string, market: Point[]) => {
        const { main, filler } = seriesOf(id, market, 'daily', recordOf(id));
        const quote = board.quoteOf(id);
        const stillStands = quote && Date.parse(quote.at) >= midnight;
        return fillDays(main, stillStands ? endingWith(quote, filler) : filler).filter(
          ({ at }) => at < midnight
        );
      };
    },
  };
}

export type Lines = ReturnType<typeof createLines>;
