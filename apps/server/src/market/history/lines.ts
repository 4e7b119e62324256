// Joins published history, the server's own record and the live quote into one line.
import { DAY_MS, HOUR_MS, istanbulDay } from '@kesedar/core/calendar';
import { once, sortBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import type { Board } from '../quotes/board';
import { istanbulTime } from '../time';
import { keepRecords, type KeptRecord } from './kept-records';
import type { Grain } from './published';
import { dayNumber, fillGaps, lastPerStep, within, type Point } from './ranges';
import { endingWith, guideOf, premiumNow } from './recorded';

const ESTIMATE_DIGITS = 6;

/** By arithmetic, since `toPrecision` is slow for years of points. */
function roundedEstimate(price: number) {
  const scale = 10 ** Math.max(0, ESTIMATE_DIGITS - Math.ceil(Math.log10(price)));
  return Math.round(price * scale) / scale;
}

const scaled = (points: Point[], premium: number) =>
  points.map(({ at, price }) => ({ at, price: roundedEstimate(price * premium), estimated: true }));

/** One point a day: the main series' last, or on a day that it lacks, the filler's. */
function fillDays(main: Point[], filler: Point[]) {
  const days = once(() => new Set(main.map(({ at }) => dayNumber(at))));
  const missing = filler.filter(({ at }) => !days().has(dayNumber(at)));
  return lastPerStep(
    missing.length > 0 ? main.concat(missing).sort((one, other) => one.at - other.at) : main,
    () => DAY_MS
  );
}

/** The last day's points and one more, which shows whether the day begins in a gap. */
function latest(points: Point[]) {
  const start = (points.at(-1)?.at ?? 0) - DAY_MS;
  return points.slice(
    Math.max(
      0,
      points.findLastIndex(({ at }) => at < start)
    )
  );
}

/** The instrument whose published history an instrument's line is drawn from. */
export const publishedIdOf = (id: string) => guideOf(id) ?? id;

/** Each line takes `market`, the published history of `publishedIdOf(id)`. */
export function createLines(context: ServerContext, board: Board) {
  const recordsOf = keepRecords(context);

  function seriesOf(id: string, market: Point[], grain: Grain, record: KeptRecord) {
    const guide = guideOf(id);
    const own = grain === 'daily' ? record.closes() : record.points;
    if (!guide) return { main: market, filler: own };

    // The last days go by the premium of now. Past years keep the first seen, so that they stay put.
    const premium =
      (grain === 'daily' ? record.premium : undefined) ??
      premiumNow(board, id) ??
      record.premium ??
      (guide === id ? 1 : undefined);
    return { main: own, filler: premium ? scaled(market, premium) : [] };
  }

  function lineOf(
    id: string,
    market: Point[],
    grain: Grain,
    record: KeptRecord,
    atBank: Point[] = []
  ) {
    const { main, filler } = seriesOf(id, market, grain, record);
    const known = atBank.length > 0 ? sortBy([...main, ...atBank], ['at']) : main;
    const live = endingWith(board.quoteOf(id), known);
    const end = live.at(-1)?.at ?? Infinity;
    const earlier = filler.filter(({ at }) => at < end);
    return grain === 'daily' ? fillDays(live, earlier) : fillGaps(live, earlier, HOUR_MS);
  }

  return {
    /** `atBank` is what is published of a bank's own prices. */
    upToNow: async (id: string, market: Point[], grain: Grain, atBank?: Point[]) =>
      lineOf(id, market, grain, (await recordsOf([id]))(id), atBank),

    /** Of the last day of trading. */
    async lastDay(ids: string[]) {
      const recordOf = await recordsOf(ids);
      return (id: string, market: Point[]) => {
        const record = { ...recordOf(id), points: latest(recordOf(id).points) };
        return within('1D', lineOf(id, latest(market), 'intraday', record));
      };
    },

    /** Of days that have ended. A price from such a day that still stands today was its close. */
    async closes(ids: string[]) {
      const midnight = istanbulTime(istanbulDay(context.now()));
      const recordOf = await recordsOf(ids);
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
